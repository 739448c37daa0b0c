export interface GlossaryEntry {
  term: string;
  reading: string;
  /** The kanji spelling of a `term` that is usually written in kana. */
  kanji?: string;
  /** From 5 (beginner) to 1. Absent in the supplement, whose words are all common. */
  jlptLevel?: number;
  zh: string[];
  en: string[];
  /** Set on particles and forms of the copula. */
  isFunctionWord?: boolean;
}

export const PHRASE_CATEGORIES = [
  'greetings',
  'courtesy',
  'introductions',
  'conversation',
  'school',
  'dining',
  'shopping',
  'travel',
  'health',
  'time',
  'home',
] as const;
export type PhraseCategory = (typeof PHRASE_CATEGORIES)[number];

export interface Phrase {
  category: PhraseCategory;
  ja: string;
  /** Kana, with a space between words. */
  reading: string;
  zh: string;
  en: string;
}

// Each file is evaluated by its first require() call, not at start-up.

/** Returns the entries in lookup priority: the supplement, then JLPT N5 to N1. */
export function loadGlossary(): GlossaryEntry[] {
  const supplement = require('@/assets/content/japanese/supplement.json') as GlossaryEntry[];
  return supplement.concat(require('@/assets/content/japanese/glossary.json') as GlossaryEntry[]);
}

export function loadPhrases(): Phrase[] {
  return require('@/assets/content/japanese/phrases.json') as Phrase[];
}
