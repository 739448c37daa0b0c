import { OPERATOR_SYMBOLS } from '@/study/arithmetic/drillSettings';
import type { Problem } from '@/study/arithmetic/generateDrill';
import type { Shape, TextShape } from '@/types/shape';
import type { DrawingBlock } from '@/types/strip';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import { createHorizontalLine } from './commonBlocks';

const ROW_HEIGHT = 54;
const LABEL_WIDTH = 42;
const OPERATOR_WIDTH = 30;
const FONT_SIZE = 30;
const DIGIT_WIDTH = 17;
const TERM_PADDING = 10;
const TERMS_WIDTH = CONTENT_WIDTH_DOTS - LABEL_WIDTH - 2 * OPERATOR_WIDTH;
const MAX_OPERAND_WIDTH = TERMS_WIDTH / 3;

function createText(text: string, x: number, width: number): TextShape {
  return {
    type: 'text',
    text,
    x,
    y: 0,
    width,
    height: ROW_HEIGHT,
    size: FONT_SIZE,
    align: 'center',
  };
}

function createTerm(
  problem: Problem,
  term: Problem['unknownTerm'],
  x: number,
  width: number,
): Shape {
  if (term !== problem.unknownTerm) return createText(formatInteger(problem[term]), x, width);
  if (term === 'result') return createHorizontalLine(x + 4, x + width, ROW_HEIGHT - 7);
  return {
    type: 'rect',
    x: x + 6,
    y: 5,
    width: width - 12,
    height: ROW_HEIGHT - 8,
    cornerRadius: 6,
  };
}

/** Uses a minus sign, which is wider than a hyphen and so harder to overlook on paper. */
export function formatInteger(value: number): string {
  return String(value).replace('-', OPERATOR_SYMBOLS.subtraction);
}

function getOperandWidth(problems: Problem[]): number {
  if (problems.some(({ unknownTerm }) => unknownTerm !== 'result')) return MAX_OPERAND_WIDTH;
  const maxOperand = Math.max(...problems.flatMap(({ left, right }) => [left, right]));
  return Math.min(MAX_OPERAND_WIDTH, String(maxOperand).length * DIGIT_WIDTH + TERM_PADDING);
}

/** One numbered problem per row, with the operators and equals signs aligned. */
export function buildInlineProblemBlocks(problems: Problem[]): DrawingBlock[] {
  const operandWidth = getOperandWidth(problems);
  const rightX = LABEL_WIDTH + operandWidth + OPERATOR_WIDTH;
  const resultX = rightX + operandWidth + OPERATOR_WIDTH;
  return problems.map((problem, index) => ({
    type: 'drawing',
    height: ROW_HEIGHT,
    shapes: [
      { ...createText(`(${index + 1})`, 0, LABEL_WIDTH), size: 16, align: 'left' },
      createTerm(problem, 'left', LABEL_WIDTH, operandWidth),
      createText(OPERATOR_SYMBOLS[problem.operation], rightX - OPERATOR_WIDTH, OPERATOR_WIDTH),
      createTerm(problem, 'right', rightX, operandWidth),
      createText('=', resultX - OPERATOR_WIDTH, OPERATOR_WIDTH),
      createTerm(problem, 'result', resultX, CONTENT_WIDTH_DOTS - resultX),
    ],
  }));
}
