import type { Shape } from '@/types/shape';
import type { DrawingBlock, StripBlock, TableBlock } from '@/types/strip';
import { clampNumber } from '@/utils/clampNumber';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import { createTextShape } from './blocks';
import { estimateTextWidth, estimateWordWidth, MIN_TEXT_SIZE } from './textSize';

/** The padding and border that a table block adds to each column. */
const COLUMN_OVERHEAD = 10;
const ROW_HEIGHT = 48;
/** In em. Leaves room for handwriting in an empty column, and for short lines of Chinese. */
const MIN_COLUMN_WIDTH = 2.1;
const MAX_UNWRAPPED_WIDTH = 5;
const SIDEWAYS_TEXT_SIZE = 22;
const SIDEWAYS_LINE_HEIGHT = 26;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the text size at which columns of `columnWidths` em fill the paper's width. */
function getFittingSize(columnWidths: number[]): number {
  const textWidth = CONTENT_WIDTH_DOTS - columnWidths.length * COLUMN_OVERHEAD - 2;
  return Math.floor(textWidth / sumValues(columnWidths));
}

function buildUprightTable(
  rows: string[][],
  columnWidths: number[],
  hasHeader: boolean,
): TableBlock {
  const size = clampNumber(getFittingSize(columnWidths), MIN_TEXT_SIZE, 24);
  return {
    type: 'table',
    hasBorders: true,
    minRowHeight: ROW_HEIGHT,
    columnWeights: columnWidths.map((width) => width * size + COLUMN_OVERHEAD),
    rows: rows.map((cells, rowIndex) =>
      cells.map((text) => ({
        text,
        size,
        lineHeight: 1.25,
        align: 'center',
        isInverted: hasHeader && rowIndex === 0,
      })),
    ),
  };
}

/** Draws a table turned 90° clockwise, so that its columns can be as wide as their words. */
function buildSidewaysTable(
  rows: string[][],
  columns: string[][],
  hasHeader: boolean,
): DrawingBlock {
  const width = Math.min(
    Math.floor((CONTENT_WIDTH_DOTS - 2) / rows.length),
    3 * SIDEWAYS_LINE_HEIGHT,
  );
  const lineCount = Math.floor(width / SIDEWAYS_LINE_HEIGHT);
  const right = Math.floor((CONTENT_WIDTH_DOTS + rows.length * width) / 2);
  const columnLengths = columns.map((cells) => {
    // A line break may leave the width of one word unused.
    const widths = cells.map((cell) =>
      Math.min(
        estimateTextWidth(cell),
        estimateTextWidth(cell) / lineCount + estimateWordWidth(cell),
      ),
    );
    return Math.ceil(Math.max(MIN_COLUMN_WIDTH, ...widths) * SIDEWAYS_TEXT_SIZE) + COLUMN_OVERHEAD;
  });
  const shapes = rows.flatMap((cells, rowIndex) =>
    cells.flatMap((text, columnIndex): Shape[] => {
      const y = 1 + sumValues(columnLengths.slice(0, columnIndex));
      const box = {
        x: right - (rowIndex + 1) * width,
        y,
        width,
        height: columnLengths[columnIndex],
      };
      const isHeader = hasHeader && rowIndex === 0;
      return [
        { type: 'rect', ...box, strokeWidth: 2, fill: isHeader ? 'black' : undefined },
        createTextShape(text, box, {
          size: SIDEWAYS_TEXT_SIZE,
          isSideways: true,
          isWrapped: true,
          isBold: isHeader,
          ink: isHeader ? 'white' : 'black',
        }),
      ];
    }),
  );
  return { type: 'drawing', height: sumValues(columnLengths) + 2, shapes };
}

/** Returns the width in em that a column should have, which is at least that of its widest word. */
function estimateColumnWidth(cells: string[], maxUnwrappedWidth: number): number {
  if (!cells.some(Boolean)) return MIN_COLUMN_WIDTH;
  return Math.max(
    ...cells.map((cell) =>
      Math.max(estimateWordWidth(cell), Math.min(estimateTextWidth(cell), maxUnwrappedWidth)),
    ),
  );
}

/**
 * Sizes each column for its texts in `columns`. The table turns sideways when upright columns would
 * break a word or number, provided that its rows fit across the paper.
 */
export function buildTable(rows: string[][], columns: string[][], hasHeader: boolean): StripBlock {
  const [wideWidths, narrowWidths] = [MAX_UNWRAPPED_WIDTH, MIN_COLUMN_WIDTH].map(
    (maxUnwrappedWidth) => columns.map((cells) => estimateColumnWidth(cells, maxUnwrappedWidth)),
  );
  if (getFittingSize(wideWidths) >= MIN_TEXT_SIZE)
    return buildUprightTable(rows, wideWidths, hasHeader);
  const canTurn = rows.length * SIDEWAYS_LINE_HEIGHT <= CONTENT_WIDTH_DOTS;
  return canTurn && getFittingSize(narrowWidths) < MIN_TEXT_SIZE
    ? buildSidewaysTable(rows, columns, hasHeader)
    : buildUprightTable(rows, narrowWidths, hasHeader);
}
