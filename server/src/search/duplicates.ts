import { alignTexts, measureWidth, prepareQuery, prepareText } from './alignment.js';
import type { Candidate } from './findCandidates.js';
import { normalizeText } from './normalizeText.js';
import { listQuantities } from './quantities.js';

const MAX_DIFFERENCE_RATIO = 0.15;
const MAX_DIFFERENCE_WIDTH = 12;
// Answers that only point to the analysis.
const PLACEHOLDER_ANSWERS = new Set(['见解析', '略']);

function haveSameAnswer(left: Candidate, right: Candidate): boolean {
  const answer = normalizeText(left.answer);
  return answer === normalizeText(right.answer) && !PLACEHOLDER_ANSWERS.has(answer);
}

function haveEquivalentWording(left: Candidate, right: Candidate): boolean {
  const needsFigure = [left, right].some(
    (question) => question.hasFigure || question.figureIsMissing,
  );
  const isSameText = left.searchText.replaceAll(' ', '') === right.searchText.replaceAll(' ', '');
  if (isSameText && !needsFigure) return true;
  // Another figure, or one word such as "largest" for "smallest", can make another question.
  if (!haveSameAnswer(left, right)) return false;

  const leftText = prepareText(left.searchText);
  const rightText = prepareText(right.searchText);
  if (Math.abs(measureWidth(leftText) - measureWidth(rightText)) > MAX_DIFFERENCE_WIDTH)
    return false;

  const width = Math.max(measureWidth(leftText), measureWidth(rightText));
  const differenceWidth = width - alignTexts(prepareQuery(left.searchText), rightText).score;
  return differenceWidth <= Math.min(MAX_DIFFERENCE_RATIO * width, MAX_DIFFERENCE_WIDTH);
}

/** Tells whether two rows are one question: nearly equal, with identical numbers and operators. */
export function areDuplicates(left: Candidate, right: Candidate): boolean {
  return (
    haveEquivalentWording(left, right) &&
    listQuantities(left.stem).join() === listQuantities(right.stem).join()
  );
}
