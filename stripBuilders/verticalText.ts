import type { TextShape } from '@/types/shape';
import type { StripBlock } from '@/types/strip';
import type { TextRun } from '@/types/styledText';
import { chunkItems } from '@/utils/chunkItems';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

const CELL_SIZE_EM = 1.2;
/** As many columns as fit at 25 dots a character. */
const MAX_COLUMN_COUNT = 12;

/** A flag, or a character with its accents, skin tone and joined emoji. Hermes has no Segmenter. */
const GRAPHEME_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;

const HORIZONTAL_FORMS = '，。、（）《》「」『』“”‘’【】—ー…()';
const VERTICAL_FORMS = '︐︒︑︵︶︽︾﹁﹂﹃﹄﹃﹄﹁﹂︻︼︱︱︙︵︶';

function getVerticalForm(character: string): string {
  const index = HORIZONTAL_FORMS.indexOf(character);
  return index === -1 ? character : VERTICAL_FORMS[index];
}

/**
 * Sets each line as a column of upright characters, the first at the right. Characters shrink from
 * `size` until the columns fit side by side; columns beyond twelve continue below.
 */
export function buildVerticalTextBlocks({
  text,
  size,
  ...style
}: TextRun & { size: number }): StripBlock[] {
  const allColumns = text
    .split(/\r?\n/)
    .map((line): string[] => line.match(GRAPHEME_PATTERN) ?? []);
  const columnCount = Math.min(allColumns.length, MAX_COLUMN_COUNT);
  const cellSize = Math.floor(Math.min(size * CELL_SIZE_EM, CONTENT_WIDTH_DOTS / columnCount));
  const right = (CONTENT_WIDTH_DOTS + columnCount * cellSize) / 2;

  function buildCell(character: string | undefined, columnIndex: number): TextShape[] {
    if (character === undefined) return [];
    const box = {
      x: right - (columnIndex + 1) * cellSize,
      y: 0,
      width: cellSize,
      height: cellSize,
    };
    return [
      {
        type: 'text',
        text: getVerticalForm(character),
        size: Math.round(cellSize / CELL_SIZE_EM),
        align: 'center',
        ...style,
        ...box,
      },
    ];
  }

  function buildRows(columns: string[][]): StripBlock[] {
    const rowCount = Math.max(...columns.map((column) => column.length));
    return Array.from({ length: rowCount }, (_, rowIndex) => ({
      type: 'drawing',
      height: cellSize,
      shapes: columns.flatMap((column, columnIndex) => buildCell(column.at(rowIndex), columnIndex)),
    }));
  }

  const spacer: StripBlock = { type: 'spacer', height: cellSize };
  return chunkItems(allColumns, MAX_COLUMN_COUNT)
    .flatMap((columns) => [spacer, ...buildRows(columns)])
    .slice(1);
}
