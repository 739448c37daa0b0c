import type { Shape, TextShape } from '@/types/shape';

export const GRID_TYPES = ['tian', 'mi'] as const;
export type GridType = (typeof GRID_TYPES)[number];

/** About 11 mm: one row fits a four-character idiom, or two words and a gap. */
export const CELL_SIZE = 86;
export const CELLS_PER_ROW = 4;
/** Keeps a cell's border, which is centred on its outline, inside the drawing. */
export const GRID_INSET = 1;
export const PINYIN_HEIGHT = 32;

const GUIDE_DASH: [number, number] = [3, 6];

/** A square with dashed centre lines (tian), and also dashed diagonals (mi). */
export function createCellShapes(x: number, y: number, gridType: GridType): Shape[] {
  const [x2, y2] = [x + CELL_SIZE, y + CELL_SIZE];
  const centerLines = `M ${x} ${y + CELL_SIZE / 2} H ${x2} M ${x + CELL_SIZE / 2} ${y} V ${y2}`;
  const diagonals = `M ${x} ${y} L ${x2} ${y2} M ${x2} ${y} L ${x} ${y2}`;
  return [
    {
      type: 'path',
      data: gridType === 'mi' ? `${centerLines} ${diagonals}` : centerLines,
      dash: GUIDE_DASH,
    },
    { type: 'rect', x, y, width: CELL_SIZE, height: CELL_SIZE },
  ];
}

export function createPinyinShape(
  pinyin: string,
  x: number,
  y: number,
  cellWidth = CELL_SIZE,
): TextShape {
  return {
    type: 'text',
    text: pinyin,
    x: x + 2,
    y,
    width: cellWidth - 4,
    height: PINYIN_HEIGHT,
    font: 'kai',
    size: 26,
    align: 'center',
  };
}
