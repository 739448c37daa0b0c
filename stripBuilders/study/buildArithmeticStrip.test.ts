import type { Problem } from '@/study/arithmetic/generateDrill';
import { listStripTexts } from '@/test/listStripTexts';

import { buildArithmeticStrip } from './buildArithmeticStrip';

const LABELS = { title: 'Title', time: 'Time', score: 'Score', answers: 'Answers' };
const DIVISION: Problem = {
  operation: 'division',
  left: 56,
  right: 7,
  result: 8,
  unknownTerm: 'result',
};
const ADDITION: Problem = {
  operation: 'addition',
  left: 36,
  right: 27,
  result: 63,
  unknownTerm: 'result',
};

describe('buildArithmeticStrip', () => {
  it('prints the problems without their results', () => {
    const strip = buildArithmeticStrip(
      [DIVISION, ADDITION],
      { form: 'standard', includesAnswers: false },
      LABELS,
    );

    expect(listStripTexts(strip)).toEqual([
      'Title',
      '(1) 56 ÷ 7 =',
      '(2) 36 + 27 =',
      'Time _______',
      'Score _____ / 2',
    ]);
  });

  it('prints the answers after a tear line', () => {
    const strip = buildArithmeticStrip(
      [DIVISION, ADDITION],
      { form: 'standard', includesAnswers: true },
      LABELS,
    );

    expect(listStripTexts(strip).slice(-4)).toEqual(['<tear>', 'Answers', '(1) 8', '(2) 63']);
  });

  it('answers a missing-operand problem with the operand', () => {
    const strip = buildArithmeticStrip(
      [{ ...ADDITION, unknownTerm: 'left' }],
      { form: 'missingOperand', includesAnswers: true },
      LABELS,
    );

    expect(listStripTexts(strip).filter((text) => text.startsWith('(1)'))).toEqual([
      '(1) + 27 = 63',
      '(1) 36',
    ]);
  });

  it('numbers the answers of reordered column problems in print order', () => {
    const strip = buildArithmeticStrip(
      [DIVISION, ADDITION],
      { form: 'column', includesAnswers: true },
      LABELS,
    );

    expect(listStripTexts(strip).filter((text) => text.startsWith('('))).toEqual([
      '(1) 3 6 + 2 7 (2) 7 5 6',
      '(1) 63',
      '(2) 8',
    ]);
  });
});
