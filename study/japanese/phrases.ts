import { countDaysBetween } from '@/utils/localDate';

import { createRandomGenerator, shuffleItems } from '../random';
import { loadPhrases, type GlossaryEntry, type Phrase, type PhraseCategory } from './content';

const DAILY_PHRASE_COUNT = 5;
const DAILY_ORDER_SEED = 1;
const FIRST_CYCLE_DATE = '2000-01-01';

export function convertPhraseToEntry({ ja, reading, zh, en }: Phrase): GlossaryEntry {
  return { term: ja, reading, zh: [zh], en: [en] };
}

/** Returns the phrases for the local `date` (yyyy-MM-dd). None repeats until all have been used. */
export function getDailyPhrases(date: string): GlossaryEntry[] {
  const phrases = shuffleItems(loadPhrases(), createRandomGenerator(DAILY_ORDER_SEED));
  const dayIndex = Math.abs(countDaysBetween(FIRST_CYCLE_DATE, date));
  const startIndex = (dayIndex * DAILY_PHRASE_COUNT) % phrases.length;
  return phrases.slice(startIndex, startIndex + DAILY_PHRASE_COUNT).map(convertPhraseToEntry);
}

export function getCategoryPhrases(category: PhraseCategory): GlossaryEntry[] {
  return loadPhrases()
    .filter((phrase) => phrase.category === category)
    .map(convertPhraseToEntry);
}
