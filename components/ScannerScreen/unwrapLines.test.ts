import { unwrapLines } from './unwrapLines';

it('joins wrapped English lines with a space', () => {
  expect(unwrapLines('The library opens at nine and closes\nat five.')).toBe(
    'The library opens at nine and closes at five.',
  );
});

it('joins wrapped Chinese lines without a space', () => {
  expect(unwrapLines('学校图书馆每天上午九点开门，下午五点\n关门。')).toBe(
    '学校图书馆每天上午九点开门，下午五点关门。',
  );
});

it.each([
  ['after a short line', 'Opening hours\nThe library opens at nine and closes at five.'],
  ['before a numbered item', '1. Read the passage and answer it.\n2. Write a short letter.'],
  ['in a poem', '床前明月光，\n疑是地上霜。'],
  ['before a blank line', 'The library opens at nine every day.\n\nWelcome!'],
])('keeps the line break %s', (_, text) => {
  expect(unwrapLines(text)).toBe(text);
});
