import {
  findPhrase,
  findWord,
  normalizeText,
  type Direction,
  type GlossaryMatch,
} from './glossaryLookup';

export const MAX_TRANSLATION_LENGTH = 200;

export interface TranslationSegment {
  source: string;
  /** Absent when the glossary has no entry for `source`. */
  match?: GlossaryMatch;
}

/** The characters from `start` up to, but excluding, `end`. */
interface Span {
  start: number;
  end: number;
  match?: GlossaryMatch;
}

const KANA_PATTERN = /[ぁ-ゖァ-ヺｦ-ﾝ]/;
const HIRAGANA_WORD_PATTERN = /^[ぁ-ゖ]+$/;
const HAN_PATTERN = /\p{Script=Han}/u;
/** A Latin word, a number, or any other single letter with its voicing mark. */
const TOKEN_PATTERN =
  /\p{Script=Latin}+(?:['’]\p{Script=Latin}+)*|\p{Nd}+(?:[.,:]\p{Nd}+)*|[\p{L}\p{N}][\u3099\u309aﾞﾟ]?/gu;
/** Sentence boundaries, then clause boundaries. A separator inside a number is neither. */
const BOUNDARY_PATTERNS = [/[!?。！？\n]|\.(?!\d)/, /[;、，；：]|[,:](?!\d)/];

const MAX_WORD_TOKEN_COUNT = 14;

/** Each segment has a cost, so the longest matches win; the kind decides between equal counts. */
const SEGMENT_COSTS = { functionWord: 8, word: 10, phrase: 10, reading: 14, unmatched: 30 };
const COST_PER_JLPT_LEVEL = 3;
const BEGINNER_JLPT_LEVEL = 5;

/** Returns the direction that the script of `text` implies, or `null` for Han without kana. */
export function detectDirection(text: string): Direction | null {
  if (KANA_PATTERN.test(text)) return 'fromJapanese';
  return HAN_PATTERN.test(text) ? null : 'toJapanese';
}

function getSegmentCost(word: string, match: GlossaryMatch | undefined): number {
  if (!match) return SEGMENT_COSTS.unmatched;
  // A run of hiragana often spells a rare word by coincidence.
  const { jlptLevel = BEGINNER_JLPT_LEVEL } = match.entries[0];
  const levelCount = HIRAGANA_WORD_PATTERN.test(word) ? BEGINNER_JLPT_LEVEL - jlptLevel : 0;
  return SEGMENT_COSTS[match.kind] + levelCount * COST_PER_JLPT_LEVEL;
}

/** Finds the segmentation of least cost. A greedy scan would read 私はいます as 私, はい, ます. */
function segmentClause(clause: string, direction: Direction): Span[] {
  const tokens = Array.from(clause.matchAll(TOKEN_PATTERN), (token) => ({
    start: token.index,
    end: token.index + token[0].length,
  }));
  // solutions[count] is the best segmentation of the first `count` tokens.
  const solutions = [{ cost: 0, spans: [] as Span[] }];
  tokens.forEach(({ end }, lastIndex) => {
    let best = { cost: Infinity, spans: [] as Span[] };
    const minIndex = Math.max(0, lastIndex - MAX_WORD_TOKEN_COUNT + 1);
    for (let firstIndex = lastIndex; firstIndex >= minIndex; firstIndex--) {
      const { start } = tokens[firstIndex];
      const word = normalizeText(clause.slice(start, end));
      const match = findWord(word, direction);
      if (!match && firstIndex < lastIndex) continue;
      const cost = solutions[firstIndex].cost + getSegmentCost(word, match);
      if (cost < best.cost)
        best = { cost, spans: [...solutions[firstIndex].spans, { start, end, match }] };
    }
    solutions.push(best);
  });
  return solutions[tokens.length].spans;
}

function mergeUnmatchedSpans(spans: Span[]): Span[] {
  const mergedSpans: Span[] = [];
  for (const span of spans) {
    const lastIndex = mergedSpans.length - 1;
    if (lastIndex >= 0 && !mergedSpans[lastIndex].match && !span.match)
      mergedSpans[lastIndex].end = span.end;
    else mergedSpans.push({ ...span });
  }
  return mergedSpans;
}

function translatePassage(
  text: string,
  direction: Direction,
  boundaryPatterns: RegExp[],
): TranslationSegment[] {
  const phraseMatch = findPhrase(text, direction);
  if (phraseMatch) return [{ source: text.trim(), match: phraseMatch }];
  if (boundaryPatterns.length > 0) {
    return text
      .split(boundaryPatterns[0])
      .flatMap((part) => translatePassage(part, direction, boundaryPatterns.slice(1)));
  }
  const clause = text.replace(/\s+/g, ' ');
  return mergeUnmatchedSpans(segmentClause(clause, direction)).map(({ start, end, match }) => ({
    source: clause.slice(start, end),
    match,
  }));
}

/** Looks up the whole text, then each sentence and clause, as a phrase, and the rest by word. */
export function translateText(text: string, direction: Direction): TranslationSegment[] {
  return translatePassage(text, direction, BOUNDARY_PATTERNS);
}
