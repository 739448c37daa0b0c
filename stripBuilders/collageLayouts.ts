import type { Box } from '@/types/shape';
import { STRIP_MARGIN_DOTS, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

export const COLLAGE_PHOTO_COUNT_RANGE = { min: 2, max: 6 };

/** Cells in dots from the strip's top left corner, in the order of the photos. */
export interface CollageLayout {
  height: number;
  cells: Box[];
}

const GAP = 8;
const INSET = STRIP_MARGIN_DOTS - GAP / 2;
const GRID_WIDTH = STRIP_WIDTH_DOTS - 2 * INSET;

/**
 * Grids by photo count, written like CSS `grid-template-areas`: each word is a row and each digit
 * a photo. The number after a grid is its height over its width.
 */
const TEMPLATES: Partial<Record<number, Record<string, number>>> = {
  2: { '1 2': 1.5, '12 12': 0.75, '1 1 2': 1.5, '112 112': 0.75 },
  3: { '11 23': 1.2, '12 13': 1, '12 33': 1.2, '1 2 3': 2.25 },
  4: { '12 34': 1, '111 111 234': 1.1, '112 113 114': 1, '1 2 3 4': 3 },
  5: { '11 23 45': 1.6, '111222 334455': 1, '12 33 45': 1.6, '1 2 3 4 5': 3.75 },
  6: { '12 34 56': 1.5, '112 113 456': 1, '123 456': 0.9, '1 2 3 4 5 6': 4.5 },
};

function createLayout(template: string, heightRatio: number, photoCount: number): CollageLayout {
  const rows = template.split(' ');
  const areas = rows.join('');
  const columnCount = rows[0].length;
  const getX = (column: number) => INSET + Math.round((column * GRID_WIDTH) / columnCount);
  const getY = (row: number) => INSET + Math.round((row * GRID_WIDTH * heightRatio) / rows.length);

  const cells = Array.from({ length: photoCount }, (_, photoIndex): Box => {
    const firstIndex = areas.indexOf(String(photoIndex + 1));
    const lastIndex = areas.lastIndexOf(String(photoIndex + 1));
    const left = getX(firstIndex % columnCount);
    const top = getY(Math.floor(firstIndex / columnCount));
    return {
      x: left + GAP / 2,
      y: top + GAP / 2,
      width: getX((lastIndex % columnCount) + 1) - left - GAP,
      height: getY(Math.floor(lastIndex / columnCount) + 1) - top - GAP,
    };
  });
  return { height: getY(rows.length) + INSET, cells };
}

/** Returns no layouts when `photoCount` is outside `COLLAGE_PHOTO_COUNT_RANGE`. */
export function listCollageLayouts(photoCount: number): CollageLayout[] {
  return Object.entries(TEMPLATES[photoCount] ?? {}).map(([template, heightRatio]) =>
    createLayout(template, heightRatio, photoCount),
  );
}
