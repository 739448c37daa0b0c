import type { PinyinEntry } from './content';
import { loadStrokePaths } from './strokeOrder';

export const MAX_TYPED_LENGTH = 100;

export interface PracticeCharacter {
  character: string;
  pinyin: string;
  /** When empty, the character is set in the Kai font and has no stroke order. */
  strokePaths: string[];
}

const HAN_RUN_PATTERN = /\p{Script=Han}+/gu;

export function splitSyllables([text, pinyin]: PinyinEntry): PinyinEntry[] {
  const syllables = pinyin.split(' ');
  return Array.from(text, (character, index) => [character, syllables[index]]);
}

/** Splits `entries` into single characters, keeping each pair of character and reading once. */
export function getPracticeCharacters(entries: PinyinEntry[]): PracticeCharacter[] {
  const characters = entries.flatMap(splitSyllables);
  const distinctCharacters = new Map(characters.map((entry) => [entry.join(), entry]));
  return Array.from(distinctCharacters.values(), ([character, pinyin]) => ({
    character,
    pinyin,
    strokePaths: loadStrokePaths(character),
  }));
}

/** Returns the Han characters of `text`, each with its reading in that context. */
export function parseTypedCharacters(text: string): PinyinEntry[] {
  // pinyin-pro builds its word index when it is evaluated.
  const { pinyin } = require('pinyin-pro') as typeof import('pinyin-pro');
  return (text.match(HAN_RUN_PATTERN) ?? [])
    .flatMap((run) => pinyin(run, { type: 'all', toneSandhi: false }))
    .map((result): PinyinEntry => [result.origin, result.pinyin]);
}
