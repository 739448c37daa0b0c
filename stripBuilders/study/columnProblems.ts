import { OPERATOR_SYMBOLS } from '@/study/arithmetic/drillSettings';
import type { Problem } from '@/study/arithmetic/generateDrill';
import type { Shape, TextShape } from '@/types/shape';
import type { DrawingBlock } from '@/types/strip';
import { chunkItems } from '@/utils/chunkItems';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import { createHorizontalLine } from './commonBlocks';

const COLUMN_COUNT = 2;
const COLUMN_WIDTH = CONTENT_WIDTH_DOTS / COLUMN_COUNT;
const RIGHT_PADDING = 14;
const DIGIT_WIDTH = 23;
const LINE_HEIGHT = 36;
const HANDWRITING_LINE_HEIGHT = 40;
const ROW_GAP = 22;
const BRACKET_WIDTH = 14;

function createCharacter(text: string, x: number, y: number, width = DIGIT_WIDTH): TextShape {
  return { type: 'text', text, x, y, width, height: LINE_HEIGHT, size: 30, align: 'center' };
}

/** Gives each digit its own box, so that place values align. */
function createDigits(value: number, endX: number, y: number): TextShape[] {
  return Array.from(String(value), (digit, index) =>
    createCharacter(digit, endX - getNumberWidth(value) + index * DIGIT_WIDTH, y),
  );
}

function getNumberWidth(value: number): number {
  return String(value).length * DIGIT_WIDTH;
}

function createStackedShapes({ operation, left, right }: Problem, endX: number): Shape[] {
  const operatorWidth = 32;
  const startX = endX - getNumberWidth(Math.max(left, right)) - operatorWidth;
  return [
    ...createDigits(left, endX, 0),
    createCharacter(OPERATOR_SYMBOLS[operation], startX, LINE_HEIGHT, operatorWidth),
    ...createDigits(right, endX, LINE_HEIGHT),
    createHorizontalLine(startX, endX + 4, 2 * LINE_HEIGHT + 3),
  ];
}

function createLongDivisionShapes({ left, right }: Problem, endX: number): Shape[] {
  const bracketX = endX - getNumberWidth(left) - 2;
  const y = HANDWRITING_LINE_HEIGHT;
  return [
    ...createDigits(right, bracketX - BRACKET_WIDTH + 4, y),
    { type: 'path', data: `M ${endX + 4} ${y} H ${bracketX} q 0 26 -10 ${LINE_HEIGHT + 2}` },
    ...createDigits(left, endX, y),
  ];
}

/** The number of handwritten lines below the printed operands. */
function countWorkingLines({ operation, right, result }: Problem): number {
  if (operation === 'division') return 2 * String(result).length;
  const hasPartialProducts = operation === 'multiplication' && right > 9;
  return hasPartialProducts ? 3 : 1;
}

/** Puts problems that need equal working space side by side, which saves paper. */
export function sortByWorkingSpace(problems: Problem[]): Problem[] {
  return [...problems].sort(
    (first, second) => countWorkingLines(first) - countWorkingLines(second),
  );
}

/** Two numbered problems per row in vertical form, with space for the working. */
export function buildColumnProblemBlocks(problems: Problem[]): DrawingBlock[] {
  return chunkItems(problems, COLUMN_COUNT).map((row, rowIndex) => ({
    type: 'drawing',
    height:
      2 * LINE_HEIGHT + Math.max(...row.map(countWorkingLines)) * HANDWRITING_LINE_HEIGHT + ROW_GAP,
    shapes: row.flatMap((problem, columnIndex): Shape[] => {
      const x = columnIndex * COLUMN_WIDTH;
      const label = `(${rowIndex * COLUMN_COUNT + columnIndex + 1})`;
      const createShapes =
        problem.operation === 'division' ? createLongDivisionShapes : createStackedShapes;
      return [
        { type: 'text', text: label, x: x + 4, y: 0, width: 44, height: 24, size: 16 },
        ...createShapes(problem, x + COLUMN_WIDTH - RIGHT_PADDING),
      ];
    }),
  }));
}
