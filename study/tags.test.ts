import { applySuggestion, parseTags, suggestTags } from './tags';

test('splits tags at Latin and Chinese separators, but not at spaces', () => {
  expect(parseTags('past tense, 分式，期中、函数；a;b')).toEqual([
    'past tense',
    '分式',
    '期中',
    '函数',
    'a',
    'b',
  ]);
});

test('drops empty and repeated tags', () => {
  expect(parseTags(' 分式 ,, 分式, ')).toEqual(['分式']);
});

test('suggests completions first, and no tag that is already present', () => {
  expect(suggestTags('Midterm, fr', ['Midterm', 'Units', 'Fractions'])).toEqual([
    'Fractions',
    'Units',
  ]);
});

test('a suggestion replaces the unfinished tag that it completes', () => {
  expect(applySuggestion('Midterm, fr', 'Fractions')).toBe('Midterm, Fractions, ');
});

test('a suggestion keeps an unrelated typed tag', () => {
  expect(applySuggestion('Midterm', 'Fractions')).toBe('Midterm, Fractions, ');
});
