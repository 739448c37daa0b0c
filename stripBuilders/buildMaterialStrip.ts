import { getPoemSections } from '@/journal/poems';
import type { MaterialContent } from '@/types/material';
import type { Shape } from '@/types/shape';
import type { StripBlock, StripDocument } from '@/types/strip';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

/** Leaves room to cut between neighbouring stickers. */
const STICKER_TO_CELL_RATIO = 0.7;

const POEM_GAP: StripBlock = { type: 'spacer', height: 8 };

export interface StickerGrid {
  columnCount: number;
  rowCount: number;
}

function buildStickerRows(emoji: string, { columnCount, rowCount }: StickerGrid): StripBlock[] {
  const cellSize = Math.floor(CONTENT_WIDTH_DOTS / columnCount);
  const shapes = Array.from({ length: columnCount }, (_, columnIndex): Shape => ({
    type: 'text',
    text: emoji,
    size: Math.round(cellSize * STICKER_TO_CELL_RATIO),
    align: 'center',
    x: columnIndex * cellSize,
    y: 0,
    width: cellSize,
    height: cellSize,
  }));
  return Array.from({ length: rowCount }, () => ({ type: 'drawing', height: cellSize, shapes }));
}

export function buildMaterialStrip(
  content: MaterialContent,
  stickerGrid: StickerGrid,
  getUri: (path: string) => string,
): StripDocument {
  switch (content.kind) {
    case 'image':
      // Without a margin, a saved strip prints again dot for dot.
      return {
        margin: 0,
        blocks: [{ type: 'image', binarizationMode: 'dither', uri: getUri(content.path) }],
      };
    case 'emoji':
      return { blocks: buildStickerRows(content.text, stickerGrid) };
    case 'poem':
      return {
        blocks: getPoemSections(content)
          .flatMap((section) => [POEM_GAP, section])
          .slice(1),
      };
  }
}
