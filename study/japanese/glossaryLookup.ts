import { listEnglishBaseForms, listJapaneseBaseForms } from './baseForms';
import { loadGlossary, loadPhrases, type GlossaryEntry } from './content';
import type { Inflection } from './inflectionRules';
import { convertPhraseToEntry } from './phrases';

export const DIRECTIONS = ['toJapanese', 'fromJapanese'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface GlossaryMatch {
  /** `reading` is a word that matched in kana although its headword has kanji. */
  kind: 'phrase' | 'functionWord' | 'word' | 'reading';
  /** The most common entry is first. */
  entries: GlossaryEntry[];
  inflections: Inflection[];
}

type EntryMap = Map<string, GlossaryEntry[]>;

interface GlossaryIndex {
  phrases: EntryMap;
  words: EntryMap;
  readings: EntryMap;
}

const UNNORMALIZED_PATTERN = /[A-Z’\u3099\u309a\uff10-\uff9f]/;
const SEPARATOR_PATTERN = /[\s.,!?;:'"“”…。、，！？；：「」-]/g;

/** Folds letter case, character width and typographic apostrophes. */
export function normalizeText(text: string): string {
  // On Android, Hermes calls into Java for both conversions, and few glossary keys need them.
  if (!UNNORMALIZED_PATTERN.test(text)) return text;
  return text.normalize('NFKC').toLowerCase().replace(/’/g, "'");
}

function getPhraseKey(text: string): string {
  return normalizeText(text).replace(SEPARATOR_PATTERN, '');
}

function addEntry(entryMap: EntryMap, key: string, entry: GlossaryEntry): void {
  const entries = entryMap.get(key);
  if (!entries) entryMap.set(key, [entry]);
  else if (!entries.includes(entry)) entries.push(entry);
}

function buildIndex(direction: Direction): GlossaryIndex {
  const index: GlossaryIndex = { phrases: new Map(), words: new Map(), readings: new Map() };
  for (const phrase of loadPhrases()) {
    const entry = convertPhraseToEntry(phrase);
    const texts = direction === 'toJapanese' ? [phrase.zh, phrase.en] : [phrase.ja, phrase.reading];
    for (const text of texts) addEntry(index.phrases, getPhraseKey(text), entry);
  }
  for (const entry of loadGlossary()) {
    if (direction === 'toJapanese') {
      for (const gloss of entry.zh.concat(entry.en))
        addEntry(index.words, normalizeText(gloss), entry);
    } else {
      addEntry(index.words, normalizeText(entry.term), entry);
      if (entry.kanji) addEntry(index.words, entry.kanji, entry);
      // Almost every single kana is the reading of some noun.
      if (entry.reading.length > 1) addEntry(index.readings, entry.reading, entry);
    }
  }
  return index;
}

const indexCache: Partial<Record<Direction, GlossaryIndex>> = {};

function getIndex(direction: Direction): GlossaryIndex {
  return (indexCache[direction] ??= buildIndex(direction));
}

/** Builds the index that the first lookup in `direction` would otherwise wait for. */
export function prepareIndex(direction: Direction): void {
  getIndex(direction);
}

function findJapaneseForm(
  word: string,
  entryMap: EntryMap,
  kind: GlossaryMatch['kind'],
): GlossaryMatch | undefined {
  const exactEntries = entryMap.get(word);
  if (exactEntries) {
    return {
      kind: exactEntries[0].isFunctionWord ? 'functionWord' : kind,
      entries: exactEntries,
      inflections: [],
    };
  }
  const candidates = listJapaneseBaseForms(word).flatMap(({ text, inflections }) =>
    (entryMap.get(text) ?? [])
      // A headword that inflects ends in kana, which excludes nouns such as 椅子 (いす).
      .filter(({ term }) => term.endsWith(text.slice(-1)))
      .map((entry) => ({ entry, inflections })),
  );
  if (candidates.length === 0) return undefined;
  const { inflections } = candidates[0];
  const entries = candidates
    .filter((candidate) => candidate.inflections.join() === inflections.join())
    .map(({ entry }) => entry);
  return { kind, entries: [...new Set(entries)], inflections };
}

/** Looks up a normalized `word`, as written or through its dictionary form. */
export function findWord(word: string, direction: Direction): GlossaryMatch | undefined {
  const { words, readings } = getIndex(direction);
  if (direction === 'fromJapanese') {
    return findJapaneseForm(word, words, 'word') ?? findJapaneseForm(word, readings, 'reading');
  }
  const entries =
    words.get(word) ??
    listEnglishBaseForms(word)
      .map((form) => words.get(form))
      .find(Boolean);
  return entries && { kind: 'word', entries, inflections: [] };
}

/** Looks up `text` in the phrase list, ignoring spaces and punctuation. */
export function findPhrase(text: string, direction: Direction): GlossaryMatch | undefined {
  const entries = getIndex(direction).phrases.get(getPhraseKey(text));
  return entries && { kind: 'phrase', entries, inflections: [] };
}
