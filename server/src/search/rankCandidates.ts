import { prepareQuery, prepareText } from './alignment.js';
import { compareTexts, isDoubtful, type Comparison } from './compareTexts.js';
import { areDuplicates } from './duplicates.js';
import type { Candidate } from './findCandidates.js';
import { removeNeighborLines } from './neighborLines.js';
import { normalizeText } from './normalizeText.js';

export const MIN_CONFIDENT_SCORE = 0.6;
const MAX_SIMILAR_SCORE = 0.59;
const MIN_SIMILARITY = 0.015;
// Maps similarities from MIN_SIMILARITY to 1 onto scores from about 0.2 to MAX_SIMILAR_SCORE.
const SIMILAR_SCORE_EXPONENT = 0.25;

const MAX_MATCH_COUNT = 5;
const TERM_COVERAGE_EXPONENT = 0.2;
// Below 1, so that the removed lines still break ties when they do belong to the question.
const TRIMMED_QUERY_WEIGHT = 0.85;

export interface ScoredCandidate extends Candidate {
  score: number;
}

interface Match {
  candidate: Candidate;
  comparison: Comparison;
  similarity: number;
}

/** Compares each candidate with the whole text, and with the text less its neighbors' lines. */
function matchCandidates(candidates: Candidate[], text: string): Match[] {
  const wholeQuery = prepareQuery(normalizeText(text));
  const trimmedText = normalizeText(removeNeighborLines(text));
  const trimmedQuery = trimmedText === wholeQuery.normalizedText ? null : prepareQuery(trimmedText);

  return candidates.map((candidate) => {
    const stem = prepareText(candidate.searchText);
    const whole = compareTexts(wholeQuery, stem);
    const trimmed = trimmedQuery ? compareTexts(trimmedQuery, stem) : whole;
    const trimmingGain = Math.max(0, trimmed.similarity - whole.similarity);
    const textSimilarity = whole.similarity + TRIMMED_QUERY_WEIGHT * trimmingGain;
    return {
      candidate,
      comparison: trimmingGain > 0 ? trimmed : whole,
      similarity: textSimilarity * candidate.termCoverage ** TERM_COVERAGE_EXPONENT,
    };
  });
}

function selectDistinctMatches(sortedMatches: Match[]): Match[] {
  const distinctMatches: Match[] = [];
  for (const match of sortedMatches) {
    if (distinctMatches.length === MAX_MATCH_COUNT || match.similarity < MIN_SIMILARITY) break;
    if (!distinctMatches.some(({ candidate }) => areDuplicates(candidate, match.candidate))) {
      distinctMatches.push(match);
    }
  }
  return distinctMatches;
}

function roundScore(score: number): number {
  return Math.round(score * 10_000) / 10_000;
}

/** Returns the best candidates by descending score. `grade` only orders equal matches. */
export function rankCandidates(
  candidates: Candidate[],
  text: string,
  grade: number | undefined,
): ScoredCandidate[] {
  const getGradeDistance = ({ candidate }: Match) =>
    grade ? Math.abs(candidate.grade - grade) : 0;
  const sortedMatches = matchCandidates(candidates, text).sort(
    (left, right) =>
      roundScore(right.similarity) - roundScore(left.similarity) ||
      getGradeDistance(left) - getGradeDistance(right) ||
      left.candidate.id.localeCompare(right.candidate.id),
  );

  // A match is confident only if every better match is, which keeps the scores in order.
  let isConfident = true;
  return selectDistinctMatches(sortedMatches).map(({ candidate, comparison, similarity }) => {
    isConfident &&= similarity >= MIN_CONFIDENT_SCORE && !isDoubtful(comparison);
    const score = isConfident
      ? similarity
      : MAX_SIMILAR_SCORE * similarity ** SIMILAR_SCORE_EXPONENT;
    return { ...candidate, score: roundScore(score) };
  });
}
