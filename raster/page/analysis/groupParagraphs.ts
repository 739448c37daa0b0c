import {
  type Bounds,
  getCenterX,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  splitAtGaps,
  uniteBounds,
} from '../bounds';
import { getQuantile } from '../statistics';
import type { TextLine } from './buildTextLine';
import { splitWhere } from './splitWhere';

// Lengths are multiples of the line's character size.
const MIN_WRAPPED_LINE_WIDTH = 10;
const MAX_ALIGNED_LINE_WIDTH = 10;
const MIN_INDENT = 0.8;
const MIN_TAB_WIDTH = 3;

export interface Paragraph extends Bounds {
  type: 'paragraph';
  lines: TextLine[];
  isCentered: boolean;
  /** The offset in pixels that keeps a short line aligned with its neighbours, as in a column sum. */
  indent: number;
}

/** A drawing, picture or table, which is never split. */
export interface Figure extends Bounds {
  type: 'figure';
  parts: Bounds[];
}

export type PageElement = Paragraph | Figure;

function getPitch(line: TextLine, nextLine: TextLine): number {
  return nextLine.words[0].baseline - line.words[0].baseline;
}

function hasTab({ words, characterSize }: TextLine): boolean {
  return words
    .slice(1)
    .some((word, index) => word.left - words[index].right > MIN_TAB_WIDTH * characterSize);
}

/** Tests whether `line` ends only because the first word of `nextLine` did not fit. */
function isWrapped(line: TextLine, nextLine: TextLine, column: Bounds, figures: Figure[]): boolean {
  const size = line.characterSize;
  const figureEdges = figures
    .filter((figure) => getVerticalGap(figure, line) < 0 && figure.left > line.right)
    .map((figure) => figure.left - size);
  const freeWidth = Math.min(column.right, ...figureEdges) - line.right;
  return (
    getWidth(line) > MIN_WRAPPED_LINE_WIDTH * size &&
    freeWidth < getWidth(nextLine.words[0]) + 1.5 * size
  );
}

function createParagraphs(groups: TextLine[][], column: Bounds): Paragraph[] {
  const blocks = groups.map((lines) => ({ ...uniteBounds(lines), lines }));
  const isShort = (index: number) =>
    getWidth(blocks[index]) < MAX_ALIGNED_LINE_WIDTH * groups[index][0].characterSize;
  const stacks = splitWhere(
    blocks,
    (index) =>
      !isShort(index - 1) ||
      !isShort(index) ||
      getHorizontalGap(blocks[index - 1], blocks[index]) > 0,
  );
  return stacks.flatMap((stack) => {
    const stackBounds = uniteBounds(stack);
    const size = stack[0].lines[0].characterSize;
    const isCentered = stack.every(
      (block) =>
        block.left - column.left > 2.5 * size &&
        Math.abs(getCenterX(block) - getCenterX(column)) < size,
    );
    return stack.map((block) => ({
      type: 'paragraph',
      ...block,
      isCentered,
      indent: block.left - stackBounds.left,
    }));
  });
}

/** Groups the lines of one column into paragraphs, and puts each figure after the text beside it. */
export function groupParagraphs(lines: TextLine[], figures: Figure[]): PageElement[] {
  const column = uniteBounds(lines);
  const linePitch = getQuantile(
    lines.slice(1).map((line, index) => getPitch(lines[index], line)),
    0.4,
  );
  const wrapFlags = lines.map(
    (line, index) => index + 1 < lines.length && isWrapped(line, lines[index + 1], column, figures),
  );

  function continuesParagraph(index: number, paragraphLineCount: number): boolean {
    const line = lines[index];
    const previous = lines[index - 1];
    const size = line.characterSize;
    if (!wrapFlags[index - 1] || hasTab(previous) || hasTab(line)) return false;
    const gap = getVerticalGap(previous, line);
    if (gap > 2 * size || (gap > 0.7 * size && getPitch(previous, line) > 1.25 * linePitch))
      return false;
    if (Math.abs(Math.log(previous.characterSize / size)) > 0.25) return false;
    // Only the second line of a paragraph starts further left than the line before it.
    if (previous.left - line.left > MIN_INDENT * size) return paragraphLineCount === 1;
    const hasFirstLineIndent =
      wrapFlags[index] &&
      line.left - Math.max(previous.left, lines[index + 1].left) > MIN_INDENT * size;
    return !hasFirstLineIndent;
  }

  const groups: TextLine[][] = [];
  lines.forEach((line, index) => {
    if (index === 0 || !continuesParagraph(index, groups[groups.length - 1].length))
      groups.push([]);
    groups[groups.length - 1].push(line);
  });

  const paragraphRows = createParagraphs(groups, column).map((paragraph) => ({
    y: paragraph.top,
    elements: [paragraph],
  }));
  const figureRows = splitAtGaps(figures, 'y', 0).map((row) => ({
    y: uniteBounds(row).bottom,
    elements: splitAtGaps(row, 'x', 0).flat(),
  }));
  return [...paragraphRows, ...figureRows]
    .sort((first, second) => first.y - second.y)
    .flatMap((row): PageElement[] => row.elements);
}
