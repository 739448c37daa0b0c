import fc from 'fast-check';

import { loadGlossary, loadPhrases } from './content';
import { DIRECTIONS, type Direction } from './glossaryLookup';
import { detectDirection, translateText } from './translateText';

/** Returns the first headword of each segment, or `null` for an unmatched one. */
function getHeadwords(text: string, direction: Direction): (string | null)[] {
  return translateText(text, direction).map(({ match }) => match?.entries[0].term ?? null);
}

describe('translateText from Japanese', () => {
  it.each([
    ['食べました', '食べる', ['polite', 'past']],
    ['たべません', '食べる', ['polite', 'negative']],
    ['飲みたくなかった', '飲む', ['desiderative', 'negative', 'past']],
    ['読んでいます', '読む', ['progressive', 'polite']],
    ['話せます', '話す', ['potential', 'polite']],
    ['泳いで', '泳ぐ', ['teForm']],
    ['買わない', '買う', ['negative']],
    ['行った', '行く', ['past']],
    ['来ない', '来る', ['negative']],
    ['しましょう', 'する', ['polite', 'volitional']],
    ['愛しています', '愛する', ['progressive', 'polite']],
    ['高かった', '高い', ['past']],
    ['よくない', '良い', ['negative']],
  ])('resolves %s to %s', (text, expectedTerm, expectedInflections) => {
    const segments = translateText(text, 'fromJapanese');

    expect(segments.map(({ match }) => [match?.entries[0].term, match?.inflections])).toEqual([
      [expectedTerm, expectedInflections],
    ]);
  });

  it.each([
    [
      '私は昨日友達と寿司を食べました。',
      ['私', 'は', '昨日', '友達', 'と', '寿司', 'を', '食べる'],
    ],
    ['猫はいます', ['猫', 'は', 'いる']],
    ['あしたきます', ['明日', '来る']],
    ['わたしはがくせいです', ['私', 'は', '学生', 'です']],
    ['ﾊﾟﾝとｺｰﾋｰ', ['パン', 'と', 'コーヒー']],
  ])('segments %s', (text, expected) => {
    expect(getHeadwords(text, 'fromJapanese')).toEqual(expected);
  });

  it('lists each verb that an ambiguous form can belong to', () => {
    const [{ match }] = translateText('おきます', 'fromJapanese');

    expect(match?.entries.map(({ term }) => term)).toEqual(
      expect.arrayContaining(['置く', '起きる']),
    );
  });

  it('finds every headword that has kanji as one segment', () => {
    const terms = loadGlossary()
      .map(({ term }) => term)
      .filter((term) => /\p{Script=Han}/u.test(term));

    expect(
      terms.filter((term) => getHeadwords(term, 'fromJapanese').map(Boolean).join() !== 'true'),
    ).toEqual([]);
  });
});

describe('translateText to Japanese', () => {
  it.each([
    ['where is the station', ['駅はどこですか。']],
    ['你好，我喜欢吃苹果', ['こんにちは。', '私', '好き', '食べる', 'りんご']],
    ['图书馆', ['図書館']],
    ['Cats  ate\tbananas', ['猫', '食べる', 'バナナ']],
    ['I’m swimming every day', ['私', '水泳', '毎日']],
    ['constructor', [null]],
    [' 。！ ', []],
  ])('translates %j', (text, expected) => {
    expect(getHeadwords(text, 'toJapanese')).toEqual(expected);
  });

  it('keeps adjacent unmatched words as typed, in one segment', () => {
    expect(translateText('cat Pikachu 3.5', 'toJapanese')[1]).toEqual({ source: 'Pikachu 3.5' });
  });

  it('finds every phrase from its Chinese and its English', () => {
    const missingTexts = loadPhrases().flatMap(({ ja, zh, en }) =>
      [zh, en].filter(
        (text) =>
          !translateText(text, 'toJapanese')[0].match?.entries.some(({ term }) => term === ja),
      ),
    );

    expect(missingTexts).toEqual([]);
  });
});

it('keeps every letter and digit of the input, in order', () => {
  const getLetters = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '');
  const fragment = fc.oneof(
    fc.constantFrom('食べ', 'ました', '你好', 'cat', '。', ', '),
    fc.string({ unit: 'grapheme' }),
  );

  fc.assert(
    fc.property(fc.array(fragment), fc.constantFrom(...DIRECTIONS), (fragments, direction) => {
      const sources = translateText(fragments.join(''), direction).map(({ source }) => source);
      expect(getLetters(sources.join(''))).toBe(getLetters(fragments.join('')));
    }),
    { seed: 1 },
  );
});

it.each([
  ['猫が好き', 'fromJapanese'],
  ['cat', 'toJapanese'],
  ['学生', null],
])('detects the direction of %s as %s', (text, expected) => {
  expect(detectDirection(text)).toBe(expected);
});
