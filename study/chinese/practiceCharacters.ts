import type { PinyinEntry } from './content';

export const MAX_PRACTICE_CHARACTER_COUNT = 100;

const HAN_RUN_PATTERN = /\p{Script=Han}+/gu;

export function splitSyllables([text, pinyin]: PinyinEntry): PinyinEntry[] {
  const syllables = pinyin.split(' ');
  return Array.from(text, (character, index) => [character, syllables[index]]);
}

/** Splits `entries` into single characters, keeping each pair of character and reading once. */
export function getDistinctCharacters(entries: PinyinEntry[]): PinyinEntry[] {
  const characters = entries.flatMap(splitSyllables);
  return [...new Map(characters.map((entry) => [entry.join(), entry])).values()];
}

/** Returns the distinct Han characters of `text`, each with its reading in that context. */
export function parseTypedCharacters(text: string): PinyinEntry[] {
  // pinyin-pro builds its word index when it is evaluated.
  const { pinyin } = require('pinyin-pro') as typeof import('pinyin-pro');
  const characters = (text.match(HAN_RUN_PATTERN) ?? [])
    .flatMap((run) => pinyin(run, { type: 'all', toneSandhi: false }))
    .map((result): PinyinEntry => [result.origin, result.pinyin]);
  return getDistinctCharacters(characters);
}
