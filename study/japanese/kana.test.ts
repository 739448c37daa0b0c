import { loadGlossary, loadPhrases } from './content';
import { getKanaRows, romanizeReading } from './kana';
import { convertPhraseToEntry } from './phrases';

describe('getKanaRows', () => {
  it.each([
    ['basic', 46],
    ['voiced', 25],
    ['contracted', 33],
  ] as const)('lists the %s chart with %i syllables', (group, expectedCount) => {
    expect(getKanaRows(group, 'hiragana').flat().filter(Boolean)).toHaveLength(expectedCount);
  });

  it.each([
    ['hiragana', 'しゃ'],
    ['katakana', 'シャ'],
    ['both', 'しゃ シャ'],
  ] as const)('writes "sha" in %s as %s', (script, kana) => {
    expect(getKanaRows('contracted', script)[1][0]).toEqual({ kana, romaji: 'sha' });
  });
});

describe('romanizeReading', () => {
  it.each([
    ['こんにちは', 'konnichiwa'],
    ['はは は へや へ', 'haha wa heya e'],
    ['ほん を よむ', 'hon o yomu'],
    ['パーティー', 'paatii'],
    ['フォーク', 'fooku'],
  ])('romanizes %s as %s', (reading, expected) => {
    expect(romanizeReading({ term: reading, reading })).toBe(expected);
  });

  it('does not take the noun 歯 for the topic particle', () => {
    expect(romanizeReading({ term: '歯', reading: 'は' })).toBe('ha');
  });

  it('leaves no kana in any bundled reading', () => {
    const romanizations = [...loadGlossary(), ...loadPhrases().map(convertPhraseToEntry)].map(
      romanizeReading,
    );

    expect(romanizations.filter((romaji) => /[^a-z' ]/.test(romaji))).toEqual([]);
  });
});
