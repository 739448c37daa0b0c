import { expect, it } from 'vitest';
import { extractTerms } from './terms.js';

it('gives a typed x the terms of a multiplication sign', () => {
  expect(extractTerms('6 x 7=')).toEqual(extractTerms('6×7='));
});

it('distinguishes sums that differ only in their operator', () => {
  expect(extractTerms('8+3')).not.toEqual(extractTerms('8-3'));
});

it('ignores spaces between Chinese characters', () => {
  expect(extractTerms('三 角 形')).toEqual(extractTerms('三角形'));
});
