import { parseCode, parseEmail } from './credentials';

test.each([
  [' Lin@Example.com ', 'lin@example.com'],
  ['１２３＠qq。com', '123@qq.com'],
  ['lin@', null],
  ['', null],
])('parseEmail(%p) returns %p', (text, expectedEmail) => {
  expect(parseEmail(text)).toBe(expectedEmail);
});

test.each([
  ['12', '12'],
  ['012 345', '012345'],
  ['０１２３４５', '012345'],
  ['Valid for 10 minutes: 012345.', '012345'],
])('parseCode(%p) returns %p', (text, expectedCode) => {
  expect(parseCode(text)).toBe(expectedCode);
});
