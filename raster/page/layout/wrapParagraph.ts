import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import type { TextLine, Word } from '../analysis/buildTextLine';
import type { Paragraph } from '../analysis/groupParagraphs';
import { type Bounds, getHeight, getWidth } from '../bounds';

const MAX_HEADING_DOTS = 34;
// Multiples of the line's character size.
const MAX_SPACE = 0.5;
const MAX_STRETCHED_SPACE = 1.2;
const MAX_GAP = 2.5;
const MIN_OPTION_GAP = 1.3;
const MAX_PADDING = 0.4;

export interface PositionedWord {
  word: Word;
  /** The word with its share of the gaps around it, into which underlines and faint strokes continue. */
  source: Bounds;
  scale: number;
  /** Dots from the start of the row. */
  x: number;
  width: number;
}

interface ScaledWord extends Omit<PositionedWord, 'x'> {
  leadingGap: number;
  /** The width that must fit on the row before this word is put on it. */
  requiredWidth: number;
}

/** Returns the width of the widely spaced group, such as an answer option, that starts at `index`. */
function getOptionWidth({ words, characterSize }: TextLine, index: number): number {
  const startsOption = (wordIndex: number) =>
    wordIndex > 0 &&
    words[wordIndex].left - words[wordIndex - 1].right > MIN_OPTION_GAP * characterSize;
  if (!startsOption(index)) return 0;
  let lastIndex = index;
  while (lastIndex + 1 < words.length && !startsOption(lastIndex + 1)) lastIndex++;
  return words[lastIndex].right - words[index].left;
}

/** Undoes the stretched spaces of justified text, and shortens tabs. */
function limitGap(gap: number, { characterSize, isIdeographic }: TextLine): number {
  const isSpace = !isIdeographic && gap < MAX_STRETCHED_SPACE * characterSize;
  return Math.min(gap, (isSpace ? MAX_SPACE : MAX_GAP) * characterSize);
}

function scaleWords(
  line: TextLine,
  previousLine: TextLine | undefined,
  bodyScale: number,
): ScaledWord[] {
  const { words, characterSize } = line;
  const lineScale = Math.min(bodyScale, MAX_HEADING_DOTS / characterSize);
  const getPadding = (gap: number) => Math.min(gap / 2, MAX_PADDING * characterSize);
  return words.map((fullWord, index) => {
    const isRule = getHeight(fullWord) < 0.3 * characterSize;
    const maxRight = isRule ? fullWord.left + CONTENT_WIDTH_DOTS / lineScale : Infinity;
    const word = { ...fullWord, right: Math.min(fullWord.right, maxRight) };
    const gapBefore = index > 0 ? word.left - words[index - 1].right : Infinity;
    const gapAfter = index + 1 < words.length ? words[index + 1].left - fullWord.right : Infinity;
    const leadingGap = index > 0 ? limitGap(gapBefore, line) : (previousLine?.trailingGap ?? 0);
    const scale = Math.min(lineScale, CONTENT_WIDTH_DOTS / getWidth(word));
    const width = getWidth(word) * scale;
    const optionWidth = getOptionWidth(line, index) * scale;
    return {
      word,
      source: {
        left: word.left - getPadding(gapBefore),
        top: word.top - 1.5,
        right: Math.min(maxRight, word.right + getPadding(gapAfter)),
        bottom: word.bottom + 1.5,
      },
      scale,
      width,
      leadingGap: leadingGap * lineScale,
      requiredWidth: optionWidth > CONTENT_WIDTH_DOTS ? width : Math.max(width, optionWidth),
    };
  });
}

/** Wraps the words of `paragraph` into rows no wider than the strip's content. */
export function wrapParagraph({ lines }: Paragraph, bodyScale: number): PositionedWord[][] {
  const rows: PositionedWord[][] = [];
  let rowWidth = Infinity;
  const words = lines.flatMap((line, index) => scaleWords(line, lines[index - 1], bodyScale));
  for (const { word, source, scale, width, leadingGap, requiredWidth } of words) {
    const startsRow = rowWidth + leadingGap + requiredWidth > CONTENT_WIDTH_DOTS;
    if (startsRow) rows.push([]);
    const x = startsRow ? 0 : rowWidth + leadingGap;
    rows[rows.length - 1].push({ word, source, scale, x, width });
    rowWidth = x + width;
  }
  return rows;
}
