import { toKatakana, toRomaji } from 'wanakana';

import type { GlossaryEntry } from './content';

export const KANA_GROUPS = ['basic', 'voiced', 'contracted'] as const;
export type KanaGroup = (typeof KANA_GROUPS)[number];

export const KANA_SCRIPTS = ['hiragana', 'katakana', 'both'] as const;
export type KanaScript = (typeof KANA_SCRIPTS)[number];

export interface KanaCell {
  kana: string;
  romaji: string;
}

/** The rows of one chart. A position without a syllable is `null`. */
export type KanaRows = (KanaCell | null)[][];

const EMPTY_CELL = '・';

const HIRAGANA_ROWS: Record<KanaGroup, string[][]> = {
  basic: [
    'あいうえお',
    'かきくけこ',
    'さしすせそ',
    'たちつてと',
    'なにぬねの',
    'はひふへほ',
    'まみむめも',
    'や・ゆ・よ',
    'らりるれろ',
    'わ・・・を',
    'ん・・・・',
  ].map((row) => Array.from(row)),
  voiced: ['がぎぐげご', 'ざじずぜぞ', 'だぢづでど', 'ばびぶべぼ', 'ぱぴぷぺぽ'].map((row) =>
    Array.from(row),
  ),
  contracted: Array.from('きしちにひみりぎじびぴ', (kana) => [
    `${kana}ゃ`,
    `${kana}ゅ`,
    `${kana}ょ`,
  ]),
};

export function getKanaRows(group: KanaGroup, script: KanaScript): KanaRows {
  return HIRAGANA_ROWS[group].map((row) =>
    row.map((hiragana) => {
      if (hiragana === EMPTY_CELL) return null;
      const katakana = toKatakana(hiragana);
      const kana = { hiragana, katakana, both: `${hiragana} ${katakana}` }[script];
      return { kana, romaji: toRomaji(hiragana) };
    }),
  );
}

/** Hepburn spellings that wanakana lacks: the object particle and the loanword syllables. */
const ROMAJI_OPTIONS = {
  customRomajiMapping: {
    を: 'o',
    うぇ: 'we',
    てぃ: 'ti',
    でぃ: 'di',
    ふぁ: 'fa',
    ふぃ: 'fi',
    ふぇ: 'fe',
    ふぉ: 'fo',
  },
};

/** Words whose final は is the topic particle, which is pronounced "wa". */
const TOPIC_PARTICLE_PATTERN = /^(|で|それで|また|じつ|あるい|ひいて|もしく|こんにち|こんばん)は$/;

/** wanakana expands the long vowel mark only in katakana. */
function romanizeKana(kana: string): string {
  return toRomaji(toKatakana(kana), ROMAJI_OPTIONS);
}

/** Romanizes a kana `reading` as it is pronounced. Particles must be separated by spaces. */
export function romanizeReading({
  term,
  reading,
}: Pick<GlossaryEntry, 'term' | 'reading'>): string {
  // A particle is written in kana, which distinguishes it from a noun such as 歯 (は).
  if (!/[はへ]/.test(term)) return romanizeKana(reading);
  const words = reading
    .split(' ')
    .map((word) => (word === 'へ' ? 'え' : word.replace(TOPIC_PARTICLE_PATTERN, '$1わ')));
  return romanizeKana(words.join(' '));
}
