import { type Bounds, getHeight, getWidth, uniteBounds } from '../bounds';
import { findMinimum, getMedian } from '../statistics';
import type { Segment } from './findSegments';
import type { ScriptMetrics } from './measureScript';
import { splitWhere } from './splitWhere';

// Lengths are multiples of the line's character size.
const MAX_CHARACTER_WIDTH = 1.12;
const MAX_GAP_INSIDE_CHARACTER = 0.42;
const MIN_SPACE_WIDTH = 0.2;
const MAX_PUNCTUATION_WIDTH = 0.5;
const MIN_STACK_HEIGHT = 1.7;
/** A longer word does not fit on the strip at full size. */
const MAX_WORD_WIDTH = 15;

/** The gap before `segments[index]`, which is infinite at both ends of the line. */
function getGap(segments: Bounds[], index: number): number {
  if (index <= 0 || index >= segments.length) return Infinity;
  return segments[index].left - segments[index - 1].right;
}

/** Tests whether the gap before `segments[index]` can lie between the parts of one character. */
function maySplitCharacter(segments: Bounds[], index: number, size: number): boolean {
  const gap = getGap(segments, index);
  if (gap > MAX_GAP_INSIDE_CHARACTER * size) return false;
  // Where blur has fused whole characters to a radical, only the remainder is that radical.
  const getPartWidth = (segment: Bounds) => {
    const pitch = 1.06 * size;
    const fusedCount = Math.max(0, Math.ceil((getWidth(segment) - 1.2 * size) / pitch));
    return getWidth(segment) - fusedCount * pitch;
  };
  const span = getPartWidth(segments[index - 1]) + gap + getPartWidth(segments[index]);
  return span <= MAX_CHARACTER_WIDTH * size;
}

/** Tests whether a full-size square character starts at `segments[index]`, read in `direction`. */
function isIdeographAt(
  segments: Bounds[],
  index: number,
  direction: 1 | -1,
  size: number,
): boolean {
  let bounds = segments[index];
  for (let next = index + direction; next >= 0 && next < segments.length; next += direction) {
    const union = uniteBounds([bounds, segments[next]]);
    const mayBePunctuation = getHeight(segments[next]) < 0.4 * size;
    if (mayBePunctuation || getWidth(union) > MAX_CHARACTER_WIDTH * size) break;
    bounds = union;
  }
  return getHeight(bounds) > 0.88 * size && getWidth(bounds) > 0.7 * size;
}

/** Full-width punctuation is narrow, and its blank side faces away from the text that it follows or opens. */
function separatesPunctuation(segments: Bounds[], index: number, size: number): boolean {
  const gap = getGap(segments, index);
  const isPunctuation = (segment: Bounds, outerGap: number) =>
    getWidth(segment) < MAX_PUNCTUATION_WIDTH * size && outerGap > Math.max(gap, 0.35 * size);
  const isFullStop = getHeight(segments[index]) < 0.4 * size;
  return (
    gap < (isFullStop ? 1 : 0.6) * size &&
    (isPunctuation(segments[index], getGap(segments, index + 1)) ||
      isPunctuation(segments[index - 1], getGap(segments, index - 1)))
  );
}

/** Tests whether the gap is the space for an answer between two brackets. */
function separatesBrackets(segments: Bounds[], index: number, size: number): boolean {
  const isBracket = (segment: Bounds) =>
    getWidth(segment) < 0.4 * size && getHeight(segment) > 0.9 * size;
  return (
    getGap(segments, index) < 5 * size &&
    isBracket(segments[index - 1]) &&
    isBracket(segments[index])
  );
}

/** Tests whether the gap lies between the columns of a matrix or a system of equations. */
function separatesStack(
  segments: Bounds[],
  stacks: Bounds[],
  index: number,
  size: number,
): boolean {
  const { left } = segments[index];
  const nextIndex = stacks.findIndex((stack) => stack.left >= left);
  return nextIndex > 0 && getGap(stacks, nextIndex) < 1.3 * size;
}

/** Splits a word that is too long, such as an address or a formula, at its safest wide gap. */
function splitLongWord(
  word: Segment[],
  { characterSize, isIdeographic }: ScriptMetrics,
): Segment[][] {
  const bounds = uniteBounds(word);
  const isStack = getHeight(bounds) > 2.6 * characterSize;
  if (getWidth(bounds) <= MAX_WORD_WIDTH * characterSize || isStack) return [word];
  const indexes = word.map((_, index) => index).slice(1);
  const safeIndexes = indexes.filter(
    (index) => !isIdeographic || !maySplitCharacter(word, index, characterSize),
  );
  const splitIndex = findMinimum(
    safeIndexes,
    (index) => Math.abs(index / word.length - 0.5) - (10 * getGap(word, index)) / characterSize,
  );
  if (splitIndex === undefined) return [word];
  return [word.slice(0, splitIndex), word.slice(splitIndex)].flatMap((part) =>
    splitLongWord(part, { characterSize, isIdeographic }),
  );
}

/**
 * Groups the segments of a line into the units between which it may wrap: Latin words, numbers,
 * fractions, and Chinese characters with their punctuation. A doubtful gap is never a break.
 */
export function findWords(
  segments: Segment[],
  line: ScriptMetrics,
  page: ScriptMetrics,
): Segment[][] {
  const size = line.characterSize;
  const spaces = segments
    .map((_, index) => getGap(segments, index))
    .filter((gap) => gap >= MIN_SPACE_WIDTH * size && gap < size);
  const minSpaceWidth = line.isIdeographic
    ? 0.3 * size
    : Math.max(MIN_SPACE_WIDTH * size, 0.6 * getMedian(spaces));
  const stacks = segments.filter((segment) => getHeight(segment) > MIN_STACK_HEIGHT * size);

  function isBreak(index: number): boolean {
    if (separatesStack(segments, stacks, index, size)) return false;
    if (separatesBrackets(segments, index, size)) return false;
    if (line.isIdeographic || page.isIdeographic) {
      if (maySplitCharacter(segments, index, size)) return false;
      if (separatesPunctuation(segments, index, size)) return false;
    }
    if (getGap(segments, index) >= minSpaceWidth) return true;
    return (
      line.isIdeographic &&
      (isIdeographAt(segments, index, 1, size) || isIdeographAt(segments, index - 1, -1, size))
    );
  }

  return splitWhere(segments, isBreak).flatMap((word) => splitLongWord(word, line));
}
