/** Text and its pinyin, with one space-separated syllable per character. */
export type PinyinEntry = [text: string, pinyin: string];

export interface Edition {
  id: string;
  name: string;
  grades: number[];
}

export interface Lesson {
  id: string;
  unit: string | null;
  number: number | null;
  title: string;
  writingCharacters: PinyinEntry[];
  readingCharacters: PinyinEntry[];
  words: PinyinEntry[];
  textIds: string[];
}

export interface Volume {
  id: string;
  editionId: string;
  grade: number;
  term: number;
  name: string;
  wordSource: 'vocabularyTable' | 'footnotes' | null;
  lessons: Lesson[];
}

export interface ClassicalText {
  id: string;
  kind: 'poem' | 'prose';
  title: string;
  author: string;
  dynasty: string;
  paragraphs: string[];
}

export interface Idiom {
  term: string;
  pinyin: string;
  meaning: string;
}

// Each file is evaluated by its first require() call, not at start-up.

export function loadEditions(): Edition[] {
  return require('@/assets/content/chinese/editions.json') as Edition[];
}

export function loadVolumes(): Volume[] {
  return require('@/assets/content/chinese/volumes.json') as Volume[];
}

export function loadClassicalTexts(): ClassicalText[] {
  return require('@/assets/content/chinese/texts.json') as ClassicalText[];
}

export function loadIdioms(): Idiom[] {
  return require('@/assets/content/chinese/idioms.json') as Idiom[];
}
