import { loadClassicalTexts, loadIdioms, type ClassicalText, type Idiom } from './content';

/** Each pinyin vowel as it is typed, and the letters that it matches. */
const VOWEL_PATTERNS: Partial<Record<string, string>> = {
  a: '[aāáǎà]',
  e: '[eēéěè]',
  i: '[iīíǐì]',
  o: '[oōóǒò]',
  u: '[uūúǔùüǖǘǚǜ]',
  ü: '[üǖǘǚǜ]',
  v: '[üǖǘǚǜ]',
};

const SEPARATOR_PATTERN = '[\\s，。？！；：、“”‘’]*';

/** Compiles `query` to a pattern that ignores spaces, punctuation and omitted tone marks. */
function compileQuery(query: string): RegExp {
  const characters = query.toLowerCase().match(/[\p{L}\p{N}]/gu) ?? [];
  return new RegExp(
    characters.map((character) => VOWEL_PATTERNS[character] ?? character).join(SEPARATOR_PATTERN),
  );
}

/** Returns the items that match `query`, ordered by the first of `fieldGetters` that matches. */
function searchItems<Item>(
  items: Item[],
  query: string,
  fieldGetters: ((item: Item) => string)[],
): Item[] {
  const pattern = compileQuery(query);
  return [
    ...new Set(
      fieldGetters.flatMap((getField) => items.filter((item) => pattern.test(getField(item)))),
    ),
  ];
}

export function searchIdioms(query: string): Idiom[] {
  return searchItems(loadIdioms(), query, [
    ({ term }) => term,
    ({ pinyin }) => pinyin,
    ({ meaning }) => meaning,
  ]);
}

export function searchClassicalTexts(query: string): ClassicalText[] {
  return searchItems(loadClassicalTexts(), query, [
    ({ title }) => title,
    ({ dynasty, author }) => dynasty + author,
    ({ paragraphs }) => paragraphs.join(''),
  ]);
}
