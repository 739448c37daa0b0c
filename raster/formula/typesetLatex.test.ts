import { countBlackDots, getInkBounds } from '@/test/bitmapInspection';
import { renderBlocks } from '@/test/renderBlocks';
import { STRIP_MARGIN_DOTS, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { typesetLatex } from './typesetLatex';

const LINE_WIDTH_EM = 15;
const LONG_SUM = Array.from({ length: 20 }, (_, index) => `a_{${index}}`).join('+');

/** Returns literal text as it is, and each formula piece's reading in square brackets. */
function describeContents(text: string): string[] {
  return typesetLatex(text, LINE_WIDTH_EM).map((content) =>
    typeof content === 'string' ? content : `[${content.plainText}]`,
  );
}

function renderLatex(text: string, size?: number) {
  return renderBlocks({ type: 'text', text, size, isLatex: true });
}

test.each(['$x=1$', '$$x=1$$', '\\(x=1\\)', '\\[x=1\\]'])('%s is one formula piece', (formula) => {
  expect(describeContents(`若${formula}则`)).toEqual(['若', '[x=1]', '则']);
});

test('an escaped dollar sign opens no formula', () => {
  expect(describeContents('\\$5 for $n$ and \\$8')).toEqual(['$5 for ', '[n]', ' and $8']);
});

test('closing punctuation stays with its formula', () => {
  expect(describeContents('$x$，求')).toEqual(['[x，]', '求']);
});

test('a long formula can wrap before its operators', () => {
  expect(describeContents('$1000+2000+3000=6000$')).toEqual([
    '[1000]',
    '[+2000]',
    '[+3000]',
    '[=6000]',
  ]);
});

test('an invalid formula becomes its source and leaves the others typeset', () => {
  expect(describeContents('$\\frac{1$, $y$')).toEqual(['\\frac{1,', ' ', '[y]']);
});

test('fractions, powers and roots have a linear reading', () => {
  expect(describeContents('$\\frac{x+1}{y^2}\\sqrt{2}$')).toEqual(['[(x+1)/y^2√2]']);
});

test.each([
  '\\ce{2H2 + O2 ->[点燃] 2H2O}',
  'A\\xlongequal{高温}B',
  '\\begin{cases}x,&x>0\\\\0,&\\text{其他}\\end{cases}',
  '\\begin{array}{|c|c|}\\hline 1&2\\\\\\hline\\end{array}',
  '\\begin{align}x&=1\\\\y&=2\\end{align}',
  '\\boxed{\\overrightarrow{AB}}\\in\\mathbb{R}',
  '\\textcircled{1}30\\degree',
])('%s is typeset', (source) => {
  const contents = typesetLatex(`$${source}$`, LINE_WIDTH_EM);
  expect(contents.filter((content) => typeof content === 'string')).toEqual([]);
});

test.each([
  ['sum', LONG_SUM],
  ['bracket', `\\left(${LONG_SUM}\\right)^2`],
  ['radical', `\\sqrt{${LONG_SUM}}`],
  ['number', '1234567890'.repeat(4)],
  ['matrix', `\\begin{matrix}${'100&'.repeat(9)}1\\end{matrix}`],
])('a wide %s stays within the margins', async (_name, source) => {
  const { right } = getInkBounds(await renderLatex(`求$${source}$。`));
  expect(right).toBeGreaterThan(STRIP_WIDTH_DOTS / 2);
  expect(right).toBeLessThanOrEqual(STRIP_WIDTH_DOTS - STRIP_MARGIN_DOTS);
});

test.each([16, 17, 18, 19, 20, 22, 24])(
  'a minus sign in an exponent survives at %i dots',
  async (size) => {
    const withMinus = await renderLatex('$e^{-x}$', size);
    const withoutMinus = await renderLatex('$e^{\\phantom{-}x}$', size);
    expect(countBlackDots(withMinus) - countBlackDots(withoutMinus)).toBeGreaterThanOrEqual(5);
  },
);
