// Local alignment by seeding and chaining: find the runs of text that two strings share, then the
// best sequence of runs that are in the same order in both. Lengths are measured in width: a Latin
// letter counts 1, and a Chinese character, digit or operator, which says more, counts 2.

const SEED_WIDTH = 4;
const MAX_RUN_COUNT = 50;
// Recognition misreads characters more often than it adds or drops them.
const SUBSTITUTION_COST = 0.1;
const INSERTION_COST = 0.25;

/** Characters that recognition confuses with each other. */
const HOMOGLYPHS: Record<string, string> = {
  '×': 'x',
  z: 'x',
  十: '+',
  一: '-',
  二: '=',
  '≤': '<',
  '≥': '>',
};
const HOMOGLYPH_PATTERN = new RegExp(Object.keys(HOMOGLYPHS).join('|'), 'g');

export interface AlignableText {
  normalizedText: string;
  /** `normalizedText` with homoglyphs folded, and without spaces, which recognition misplaces. */
  characters: string;
  /** Element i is the width of the first i characters. */
  cumulativeWidths: number[];
}

export interface AlignableQuery extends AlignableText {
  indexesBySeed: Map<number, number[]>;
}

/** Characters that are equal in the query and the stem. */
export interface Run {
  queryIndex: number;
  stemIndex: number;
  length: number;
}

export interface Alignment {
  /** The width of the runs, less the cost of the gaps between them. */
  score: number;
  runs: Run[];
}

interface Chain {
  score: number;
  lastRun: Run;
  previous?: Chain;
}

function getCharacterWidth(characterCode: number): number {
  return characterCode >= 0x61 && characterCode <= 0x7a ? 1 : 2;
}

export function measureWidth(text: AlignableText, start = 0, end = text.characters.length): number {
  return (text.cumulativeWidths[end] ?? 0) - (text.cumulativeWidths[start] ?? 0);
}

/** Hashes the shortest substring at `start` that is at least SEED_WIDTH wide. */
function hashSeed(characters: string, start: number): number {
  let hash = 0;
  for (let index = start, width = 0; width < SEED_WIDTH && index < characters.length; index++) {
    const characterCode = characters.charCodeAt(index);
    hash = (Math.imul(hash, 65_599) + characterCode) & 0x3fffffff;
    width += getCharacterWidth(characterCode);
  }
  return hash;
}

export function prepareText(normalizedText: string): AlignableText {
  const characters = normalizedText
    .replaceAll(' ', '')
    .replace(HOMOGLYPH_PATTERN, (character) => HOMOGLYPHS[character] ?? character);
  const cumulativeWidths = [0];
  for (let index = 0, width = 0; index < characters.length; index++) {
    width += getCharacterWidth(characters.charCodeAt(index));
    cumulativeWidths.push(width);
  }
  return { normalizedText, characters, cumulativeWidths };
}

export function prepareQuery(normalizedText: string): AlignableQuery {
  const text = prepareText(normalizedText);
  const indexesBySeed = new Map<number, number[]>();
  for (let index = 0; index < text.characters.length; index++) {
    const seed = hashSeed(text.characters, index);
    const indexes = indexesBySeed.get(seed) ?? [];
    indexes.push(index);
    indexesBySeed.set(seed, indexes);
  }
  return { ...text, indexesBySeed };
}

/** Finds the longest maximal runs, in stem order. */
function findRuns(query: AlignableQuery, stem: AlignableText): Run[] {
  // Out of range, charCodeAt returns NaN, which equals nothing.
  const isEqualAt = (queryIndex: number, stemIndex: number) =>
    query.characters.charCodeAt(queryIndex) === stem.characters.charCodeAt(stemIndex);

  const runs: Run[] = [];
  for (let stemIndex = 0; stemIndex < stem.characters.length; stemIndex++) {
    const queryIndexes = query.indexesBySeed.get(hashSeed(stem.characters, stemIndex));
    if (!queryIndexes) continue;
    for (const queryIndex of queryIndexes) {
      if (isEqualAt(queryIndex - 1, stemIndex - 1)) continue;
      let length = 0;
      while (isEqualAt(queryIndex + length, stemIndex + length)) length++;
      if (length > 0) runs.push({ queryIndex, stemIndex, length });
    }
  }
  if (runs.length <= MAX_RUN_COUNT) return runs;
  return runs
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_RUN_COUNT)
    .sort((left, right) => left.stemIndex - right.stemIndex);
}

/** Appends the part of `run` that lies after `chain` in both texts, if there is one. */
function extendChain(query: AlignableText, stem: AlignableText, chain: Chain, run: Run) {
  const queryEnd = chain.lastRun.queryIndex + chain.lastRun.length;
  const stemEnd = chain.lastRun.stemIndex + chain.lastRun.length;
  const overlap = Math.max(0, queryEnd - run.queryIndex, stemEnd - run.stemIndex);
  if (overlap >= run.length) return undefined;

  const queryIndex = run.queryIndex + overlap;
  const stemIndex = run.stemIndex + overlap;
  const length = run.length - overlap;
  const queryGap = measureWidth(query, queryEnd, queryIndex);
  const stemGap = measureWidth(stem, stemEnd, stemIndex);
  const gapCost =
    SUBSTITUTION_COST * Math.min(queryGap, stemGap) + INSERTION_COST * Math.abs(queryGap - stemGap);
  const score = chain.score + measureWidth(stem, stemIndex, stemIndex + length) - gapCost;
  return { score, lastRun: { queryIndex, stemIndex, length }, previous: chain };
}

export function alignTexts(query: AlignableQuery, stem: AlignableText): Alignment {
  const chains: Chain[] = [];
  let bestChain: Chain | undefined;
  for (const run of findRuns(query, stem)) {
    const runWidth = measureWidth(stem, run.stemIndex, run.stemIndex + run.length);
    let chain: Chain = { score: runWidth, lastRun: run };
    for (const previousChain of chains) {
      const extendedChain = extendChain(query, stem, previousChain, run);
      if (extendedChain && extendedChain.score > chain.score) chain = extendedChain;
    }
    chains.push(chain);
    if (chain.score > (bestChain?.score ?? 0)) bestChain = chain;
  }

  const runs: Run[] = [];
  for (let chain = bestChain; chain; chain = chain.previous) runs.unshift(chain.lastRun);
  return { score: bestChain?.score ?? 0, runs };
}
