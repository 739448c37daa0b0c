export interface Word {
  term: string;
  /** IPA, without slashes. */
  reading?: string;
  meaning: string;
}

export interface WordBook {
  id: string;
  level: 'primary' | 'middle' | 'high' | 'university' | 'testPrep';
  name: string;
  englishName: string;
  /** In study order. */
  terms: string[];
}

// Each file is evaluated by its first require() call, not at start-up.

export function loadWordBooks(): WordBook[] {
  return require('@/assets/content/english/books.json') as WordBook[];
}

export function loadDictionary(): Word[] {
  return require('@/assets/content/english/dictionary.json') as Word[];
}

export function getWordBook(bookId: string): WordBook {
  const book = loadWordBooks().find(({ id }) => id === bookId);
  if (!book) throw new Error(`No word book has bookId ${bookId}`);
  return book;
}

/** Returns the dictionary entries of `terms`, in the same order. */
export function findWords(terms: string[]): Word[] {
  const termSet = new Set(terms);
  return loadDictionary()
    .filter(({ term }) => termSet.has(term))
    .sort((first, second) => terms.indexOf(first.term) - terms.indexOf(second.term));
}
