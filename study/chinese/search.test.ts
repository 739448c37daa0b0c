import { loadIdioms } from './content';
import { searchClassicalTexts, searchIdioms } from './search';

describe('searchIdioms', () => {
  it.each(['脱颖', 'tuoying', ' Tuo Ying ', "tuo'ying", 'tuō yǐng', '才能在众人中'])(
    'finds 脱颖而出 from %j',
    (query) => {
      expect(searchIdioms(query)[0].term).toBe('脱颖而出');
    },
  );

  it('ranks matches in the term before matches in the meaning', () => {
    const termMatches = searchIdioms('马').map(({ term }) => term.includes('马'));

    expect(termMatches.lastIndexOf(true)).toBeLessThan(termMatches.indexOf(false));
  });

  it('returns every idiom for an empty query', () => {
    expect(searchIdioms('')).toEqual(loadIdioms());
  });

  it('ignores regular expression syntax', () => {
    expect(searchIdioms('(脱颖[*\\')).toEqual(searchIdioms('脱颖'));
  });
});

describe('searchClassicalTexts', () => {
  it.each(['《静夜思》', '李白', '床前明月光,疑是地上霜'])('finds 静夜思 from %j', (query) => {
    expect(searchClassicalTexts(query).map(({ title }) => title)).toContain('静夜思');
  });
});
