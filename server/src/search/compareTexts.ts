import {
  alignTexts,
  measureWidth,
  type AlignableQuery,
  type AlignableText,
  type Run,
} from './alignment.js';
import { hasQuantityConflict } from './quantities.js';
import { splitTokens } from './terms.js';

const MIN_STEM_EXPONENT = 0.03;
const UNMATCHED_QUERY_EXPONENT = 0.4;

const MAX_CONFIDENT_GAP_WIDTH = 30;
// The end of a question says what is asked, so less of it may differ.
const ENDING_WIDTH = 24;
const MAX_CONFIDENT_ENDING_GAP_WIDTH = 10;
const MAX_CROP_NOISE_WIDTH = 3;
const MIN_CONFIDENT_FRAGMENT_TOKEN_COUNT = 12;
const WHOLE_STEM_COVERAGE = 0.9;

export interface Comparison {
  query: AlignableText;
  stem: AlignableText;
  runs: Run[];
  stemCoverage: number;
  /** From 0 to 1, where 1 means equal texts. */
  similarity: number;
}

export function compareTexts(query: AlignableQuery, stem: AlignableText): Comparison {
  const { score, runs } = alignTexts(query, stem);
  const queryCoverage = score / Math.max(1, measureWidth(query));
  const stemCoverage = score / Math.max(1, measureWidth(stem));
  // When the whole query matches, the rest of the stem was probably cropped off and costs little.
  // The more of the query is unmatched, the likelier it is that the stem is another question.
  const stemExponent = MIN_STEM_EXPONENT + UNMATCHED_QUERY_EXPONENT * (1 - queryCoverage);
  const similarity = queryCoverage * stemCoverage ** stemExponent;
  return { query, stem, runs, stemCoverage, similarity };
}

/** Detects a clause that differs, as between two questions about the same passage. */
function hasUnmatchedClause({ query, stem, runs }: Comparison): boolean {
  let endingGapWidth = 0;
  for (const [index, run] of runs.entries()) {
    const nextRun = runs[index + 1];
    const queryGap = measureWidth(query, run.queryIndex + run.length, nextRun?.queryIndex);
    const stemGap = measureWidth(stem, run.stemIndex + run.length, nextRun?.stemIndex);
    const isCropped = !nextRun && queryGap <= MAX_CROP_NOISE_WIDTH;
    const gapWidth = isCropped ? queryGap : Math.max(queryGap, stemGap);
    if (gapWidth > MAX_CONFIDENT_GAP_WIDTH) return true;
    if (!nextRun || measureWidth(query, nextRun.queryIndex) < ENDING_WIDTH) {
      endingGapWidth += gapWidth;
    }
  }
  return endingGapWidth > MAX_CONFIDENT_ENDING_GAP_WIDTH;
}

function isShortFragment({ query, stemCoverage }: Comparison): boolean {
  const tokenCount = splitTokens(query.normalizedText).length;
  return tokenCount < MIN_CONFIDENT_FRAGMENT_TOKEN_COUNT && stemCoverage < WHOLE_STEM_COVERAGE;
}

/** Tells whether two similar texts show signs of being different questions. */
export function isDoubtful(comparison: Comparison): boolean {
  return (
    hasUnmatchedClause(comparison) ||
    isShortFragment(comparison) ||
    hasQuantityConflict(comparison.query.normalizedText, comparison.stem.normalizedText)
  );
}
