import { clampNumber } from '@/utils/clampNumber';

export const MIN_TEXT_SIZE = 16;
/** A headline that would be smaller than this on one line wraps instead. */
const MIN_HEADLINE_SIZE = 28;
/** Under 2, because a line break leaves the end of a line empty. */
const TWO_LINE_GAIN = 1.6;

/** Runs of characters that have no line break opportunity between them. */
const WORD = /[!-\u2e7f]+|\S/gu;

/** Typical widths in em of bold characters, across the four print fonts. */
function estimateCharacterWidth(character: string): number {
  if (/[ ijlI.,:;'!|]/.test(character)) return 0.36;
  if (/[mwMW@%]/.test(character) || character > '\u052f') return 1.03;
  return character === character.toLowerCase() ? 0.61 : 0.75;
}

/** Returns the width of `text` in em. Text that is wider than its estimate wraps. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce(
    (width, character) => width + estimateCharacterWidth(character),
    0,
  );
}

/** Returns the width in em of the widest word in `text`, and at least 1. */
export function estimateWordWidth(text: string): number {
  return Math.max(1, ...(text.match(WORD) ?? []).map(estimateTextWidth));
}

/** Returns the size at which a headline fills `width` dots, in few lines and with whole words. */
export function getHeadlineSize(text: string, width: number, maxSize: number): number {
  const oneLineSize = width / estimateTextWidth(text);
  const wrappedSize = clampNumber(oneLineSize * TWO_LINE_GAIN, MIN_HEADLINE_SIZE, 36);
  const size = oneLineSize >= MIN_HEADLINE_SIZE ? oneLineSize : wrappedSize;
  return Math.floor(
    clampNumber(Math.min(size, width / estimateWordWidth(text)), MIN_TEXT_SIZE, maxSize),
  );
}
