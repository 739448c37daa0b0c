import { replaceLatexCommands } from './latex.js';

const QUESTION_NUMBER_PATTERN = /^\s*(?:q|question |第)?\d{1,3} ?(?:\.(?!\d)|、(?!\d)|[)题])/;
// "(本小题满分12分)" or "[3 pts]", with the question number before it.
const SCORE_MARKER_PATTERN =
  /(?:q?\d{1,3}[.,、) ]{0,4})?[([《〈](?:(?:\p{sc=Han}{0,3}(?:题|满分|共))? ?\d{1,2} ?分|\d{1,2} ?(?:points?|marks?|pts?)) ?[)\]]/gu;

/** Folds width and case, typesets LaTeX commands, and removes the question number and score. */
export function canonicalizeText(text: string): string {
  return replaceLatexCommands(text)
    .replace(/[⁰¹²³⁴-⁹⁻]+/g, '^$&')
    .replace(/[₀-₉]+/g, '_$&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(SCORE_MARKER_PATTERN, ' ')
    .replace(QUESTION_NUMBER_PATTERN, '')
    .replace(/[−–]/g, '-')
    .replace(/[*∗]/g, '×')
    .replaceAll('⁄', '/');
}

/**
 * Reduces a stem or a query to the letters, numbers and operators that appear in print.
 * Stored questions hold its result: after changing it, import every bank again.
 */
export function normalizeText(text: string): string {
  return (
    canonicalizeText(text)
      .replace(/_{2,}/g, ' ')
      .replace(/[\^_{}]/g, '')
      // The formula "A B C" prints as "ABC".
      .replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, '')
      .replace(/(?:[^\p{L}\d.+\-×÷/=<>≤≥≠%]|(?<!\d)\.|\.(?!\d))+/gu, ' ')
      .trim()
  );
}
