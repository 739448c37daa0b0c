import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Candidate } from './findCandidates.js';
import { normalizeText } from './normalizeText.js';
import { MIN_CONFIDENT_SCORE, rankCandidates } from './rankCandidates.js';

const PREAMBLE = '果园里有苹果树36棵，梨树的棵数是苹果树的4倍，桃树比梨树少15棵。';
const STEM = `${PREAMBLE}桃树有多少棵？`;

function rankQuestions(questions: (string | Partial<Candidate>)[], text: string, grade?: number) {
  const candidates = questions.map((question, index): Candidate => {
    const overrides = typeof question === 'string' ? { stem: question } : question;
    return {
      id: String(index),
      subject: 'math',
      grade: 3,
      stem: STEM,
      answer: 'A',
      analysis: '',
      hasFigure: false,
      figureIsMissing: false,
      searchText: normalizeText(overrides.stem ?? STEM),
      termCoverage: 1,
      ...overrides,
    };
  });
  return rankCandidates(candidates, text, grade);
}

describe('order', () => {
  it('prefers the question with the same numbers', () => {
    expect(rankQuestions([STEM.replace('36', '38'), STEM], STEM)[0]?.stem).toBe(STEM);
  });

  it('sees through confusable characters', () => {
    const stems = ['解方程z-2=19', '解方程$3x+2=x-9$'];

    expect(rankQuestions(stems, '解方程3z十2二z一9')[0]?.id).toBe('1');
  });

  it('prefers a cropped question to a shorter one on the same passage', () => {
    const longStem = `${PREAMBLE}如果每棵桃树收桃子50千克，每千克卖4元，这些桃子一共能卖多少元？`;

    expect(rankQuestions([STEM, longStem], `${PREAMBLE}如果每棵桃树收`)[0]?.stem).toBe(longStem);
  });

  it.each([
    ['above', `${PREAMBLE}\n7. 计算125×8的积`],
    ['below', `7. 计算125×8的积\n8. ${PREAMBLE}`],
  ])('disregards a longer line from the question %s', (_, text) => {
    expect(rankQuestions([STEM, '计算125×8的积'], text)[0]?.stem).toBe('计算125×8的积');
  });

  it('uses a numbered last line that belongs to the question', () => {
    const stems = [`${PREAMBLE}\n1) 求梨树`, `${PREAMBLE}\n2) 求三种树的总数`];

    expect(rankQuestions(stems, `5. ${stems[1] ?? ''}`)[0]?.id).toBe('1');
  });

  it('orders equal matches by grade', () => {
    expect(rankQuestions([{ grade: 2 }, { grade: 5 }], STEM, 6)[0]?.grade).toBe(5);
  });

  it('never lets grade outrank a better match', () => {
    const questions = [{ grade: 6, stem: STEM.replace('36', '38') }, { grade: 1 }];

    expect(rankQuestions(questions, STEM, 6)[0]?.grade).toBe(1);
  });
});

describe('confidence', () => {
  it.each([
    ['misread characters', STEM.replace('果园', '果圆').replace('棵数', '裸数')],
    ['a cropped ending', PREAMBLE],
    ['spaces between characters', STEM.replace(/\p{Script=Han}/gu, '$& ')],
  ])('is high despite %s', (_, text) => {
    expect(rankQuestions([STEM], text)[0]?.score).toBeGreaterThanOrEqual(MIN_CONFIDENT_SCORE);
  });

  it.each([
    ['another number', STEM, STEM.replace('15', '16')],
    ['another operator', '计算 368+127 的结果', '计算 368-127 的结果'],
    ['another final clause', STEM, `${PREAMBLE}三种树平均每种几棵？`],
    ['a short fragment', STEM, '桃树有多少棵'],
  ])('is low for %s', (_, stem, text) => {
    expect(rankQuestions([stem], text)[0]?.score).toBeLessThan(MIN_CONFIDENT_SCORE);
  });

  it('returns a related question for practice', () => {
    expect(rankQuestions(['公园里有柳树20棵，杨树的棵数是柳树的3倍。'], STEM)).toHaveLength(1);
  });

  it('omits an unrelated question', () => {
    expect(rankQuestions(['下列句子中，哪一句用了比喻？'], STEM)).toEqual([]);
  });

  it('keeps scores between 0 and 1 and in descending order', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...Array.from('ab12+ 三角\n.')),
      size: 'medium',
    });

    fc.assert(
      fc.property(fc.array(textArbitrary), textArbitrary, (stems, text) => {
        const scores = [1, ...rankQuestions([text, ...stems], text).map(({ score }) => score), 0];
        expect(scores).toEqual(scores.toSorted((left, right) => right - left));
      }),
      { seed: 1 },
    );
  });
});

describe('near-duplicates', () => {
  it.each([
    ['punctuation', STEM, STEM.replaceAll('，', ', ')],
    ['a question number', STEM, `12.（5分）${STEM}`],
    ['a word', STEM, STEM.replace('果园里', '果园中')],
    ['markup', '化简$x^{2}\\times(x+1)$=（　）', '化简 x²×（x＋1）=____'],
  ])('collapses stems that differ in %s', (_, left, right) => {
    expect(rankQuestions([left, right], left)).toHaveLength(1);
  });

  it.each([
    ['36', '63'],
    ['1.5', '15'],
    ['三', '五'],
    [' three ', ' four '],
    ['8+2', '8-2'],
    ['$8\\times2$', '$8\\div2$'],
    ['$2^3$', '23'],
    ['$\\sqrt{9}$', '9'],
    ['$A\\cap B$', '$A\\cup B$'],
    ['(1+2)×3', '1+2×3'],
  ])('keeps a stem with %s apart from one with %s', (left, right) => {
    expect(rankQuestions([STEM + left, STEM + right], STEM)).toHaveLength(2);
  });

  it('keeps reworded stems apart when their answers differ', () => {
    const questions = [{ answer: '129' }, { answer: '159', stem: STEM.replace('少15', '多15') }];

    expect(rankQuestions(questions, STEM)).toHaveLength(2);
  });

  it('keeps equal stems apart when their figures lead to different answers', () => {
    const questions = ['6', '8'].map((answer) => ({ answer, hasFigure: true }));

    expect(rankQuestions(questions, STEM)).toHaveLength(2);
  });
});
