import { compareNumbers } from './compareNumbers';

test.each([
  ['a question label', '已知 $x+\\frac{1}{x}=3$，求 $x^2$', '12. 已知x+1/x=3，求x2'],
  ['a label directly before a number', '5只小兔拿1根萝卜', '3.5只小兔拿1根萝卜'],
  ['a leading decimal', '1.5千克苹果6元', '1.5千克苹果6元'],
  ['a score', '小明有8元', '(本题5分)小明有8元'],
  ['full-width digits', '$36+27$', '３６＋２７'],
  ['a flattened exponent', '$10^{3}$ 米', '103米'],
  ['stacked fractions read row by row', '$\\frac12+\\frac{3}{4}$', '1 3\n2+4'],
  ['a handwritten answer', '$7\\times8=$', '7×8=54'],
])('%s is no difference', (_description, stem, text) => {
  expect(compareNumbers(stem, text)).toEqual({ isDifferent: false, differingNumbers: [] });
});

test.each([
  ['a changed number', '速度20 m/s，行驶5分钟', '速度30 m/s，行驶5分钟', ['20']],
  ['a changed decimal', '$2.5+1$', '25+1', ['2.5']],
  ['swapped numbers', '$8-3+1$', '3-8+1', ['8', '3']],
  ['a repeated number', '$3+3$', '3+5', ['3']],
  ['a further operand in the text', '$3+4=$', '3+4+5=', []],
])('%s is a difference', (_description, stem, text, differingNumbers) => {
  expect(compareNumbers(stem, text)).toEqual({ isDifferent: true, differingNumbers });
});
