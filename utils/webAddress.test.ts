import { parseWebAddress } from './webAddress';

it.each([
  ['example.com', 'https://example.com/'],
  [' example.com/a?b=1#c\n', 'https://example.com/a?b=1#c'],
  ['example.com:8080/a', 'https://example.com:8080/a'],
  ['HTTP://example.com', 'http://example.com/'],
  ['https：／／www。example。com', 'https://www.example.com/'],
  ['【菜谱】https://example.com/a，快来看', 'https://example.com/a'],
  ['https://example.com/a，快来看', 'https://example.com/a'],
  ['example.com/?next=https://example.org', 'https://example.com/?next=https://example.org'],
])('parses %j', (input, expectedUrl) => {
  expect(parseWebAddress(input)).toBe(expectedUrl);
});

it.each([
  '',
  'recipes',
  'two words.com',
  'https://',
  'ftp://example.com',
  'file:///notes.txt',
  'javascript:void(0)',
  'data:text/html,a.b',
  'mailto:a@example.com',
])('rejects %j', (input) => {
  expect(parseWebAddress(input)).toBeNull();
});
