import type { GlossaryEntry } from './content';
import { romanizeReading } from './kana';

/** The texts that a screen row or a strip shows for one entry. An absent text is empty. */
export interface GlossaryLine {
  /** What was looked up, and in which form. */
  note: string;
  term: string;
  kana: string;
  romaji: string;
  meaning: string;
  /** True when `term` is source text that the glossary lacks. */
  isUnmatched?: boolean;
}

export type GlossLanguage = 'zh' | 'en';

const GLOSS_SEPARATORS = { zh: '，', en: ', ' };
const KANA_ONLY_PATTERN = /^[ぁ-ー。、！？]+$/;

export function formatGlossaryLine(
  entry: GlossaryEntry,
  languages: GlossLanguage[],
  note = '',
): GlossaryLine {
  return {
    note,
    term: entry.term,
    kana: KANA_ONLY_PATTERN.test(entry.term) ? '' : entry.reading,
    romaji: romanizeReading(entry),
    meaning: languages
      .map((language) => entry[language].join(GLOSS_SEPARATORS[language]))
      .join(' / '),
  };
}
