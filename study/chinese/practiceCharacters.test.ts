import { getPracticeCharacters, parseTypedCharacters } from './practiceCharacters';

describe('parseTypedCharacters', () => {
  it('reads a polyphone in its context', () => {
    expect(parseTypedCharacters('银行，行走').map(([, pinyin]) => pinyin)).toEqual([
      'yín',
      'háng',
      'xíng',
      'zǒu',
    ]);
  });

  it('omits everything except Han characters', () => {
    expect(parseTypedCharacters('天 abc 1😀\n𪩘。').map(([character]) => character)).toEqual([
      '天',
      '𪩘',
    ]);
  });
});

it('practises a repeated character once per reading', () => {
  const characters = getPracticeCharacters([
    ['长长', 'cháng cháng'],
    ['长大', 'zhǎng dà'],
  ]);

  expect(characters.map(({ pinyin }) => pinyin)).toEqual(['cháng', 'zhǎng', 'dà']);
});
