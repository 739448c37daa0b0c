import { parseTypedCharacters } from './practiceCharacters';

describe('parseTypedCharacters', () => {
  it('reads a polyphone in its context', () => {
    expect(parseTypedCharacters('银行，行走').map(([, pinyin]) => pinyin)).toEqual([
      'yín',
      'háng',
      'xíng',
      'zǒu',
    ]);
  });

  it('omits duplicates and everything except Han characters', () => {
    expect(parseTypedCharacters('天天 abc 1😀\n𪩘。').map(([character]) => character)).toEqual([
      '天',
      '𪩘',
    ]);
  });
});
