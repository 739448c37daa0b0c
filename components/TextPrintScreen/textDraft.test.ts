import { parseLengthMm } from './textDraft';

test.each([
  ['20', 20],
  ['500', 500],
  [' 100 ', 100],
  ['１００', 100],
])('the typed length "%s" is %i mm', (lengthText, expected) => {
  expect(parseLengthMm(lengthText)).toBe(expected);
});

test.each(['', '19', '501', '50.5', 'ten'])('the typed length "%s" is refused', (lengthText) => {
  expect(parseLengthMm(lengthText)).toBeNull();
});
