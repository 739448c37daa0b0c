import { expect, it } from 'vitest';
import { normalizeText } from './normalizeText.js';

it.each([
  ['full-width characters', '３＋Ｘ＝５', '3+x=5'],
  ['a question number and score', '12、（本小题满分5分）解方程', '解方程'],
  ['a misread score', '7 (未小是满分8分) 解方程', '解方程'],
  ['an English number and score', 'Q3. [2 pts] Find x.', 'find x'],
  ['a leading decimal', '1.25的倒数', '1.25的倒数'],
  ['a leading list of numbers', '3、5、7的和', '3 5 7的和'],
  ['a fraction', '$\\frac{3}{4}\\times\\pi$', '3/4×π'],
  ['a spaced formula', '$\\triangle A B C$', 'abc'],
  ['a power in LaTeX and in Unicode', '$10^{8}$ 10⁸', '108 108'],
  ['a function name and a unit', '$\\sin\\theta\\,\\mathrm{cm}$', 'sinθ cm'],
  ['currency', 'pays \\$5 and $8 more', 'pays 5 and 8 more'],
])('normalizes %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
