import fc from 'fast-check';

import { formatPageRange, listPageNumbers, parsePageRange } from './pageRange';

test.each(['1-3, 5', '1-3，5', '１～３、５', '1——3；5。', '1至3 5', ' 1 – 3 ,, 5 ', '5,1-2,2-3'])(
  'reads "%s" as pages 1 to 3 and 5',
  (text) => {
    expect(parsePageRange(text, 9)).toEqual([1, 2, 3, 5]);
  },
);

test('runs an open range to the last page', () => {
  expect(parsePageRange('9-', 11)).toEqual([9, 10, 11]);
});

test('selects no page for blank text', () => {
  expect(parsePageRange(' ', 9)).toEqual([]);
});

test.each(['0', '10', '1-10', '3-1', '-2', '1-2-3', '1.5', 'abc', '1-99999999999999'])(
  'refuses "%s" for 9 pages',
  (text) => {
    expect(parsePageRange(text, 9)).toBeNull();
  },
);

test('joins consecutive pages', () => {
  expect(formatPageRange([1, 2, 3, 5, 7, 8])).toBe('1-3, 5, 7-8');
});

test('parses every selection that it formats', () => {
  fc.assert(
    fc.property(fc.subarray(listPageNumbers(50)), (pageNumbers) => {
      expect(parsePageRange(formatPageRange(pageNumbers), 50)).toEqual(pageNumbers);
    }),
    { seed: 1 },
  );
});
