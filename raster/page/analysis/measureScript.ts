import { getHeight, getWidth } from '../bounds';
import { getQuantile, sumBy } from '../statistics';
import type { Segment } from './findSegments';

/** The height of a Chinese character over that of a Latin capital of the same font size. */
const CHARACTER_SIZE_PER_CAP_HEIGHT = 1.28;
/** An upper limit, which keeps the brackets of a formula from counting as capitals. */
const CHARACTER_SIZE_PER_X_HEIGHT = 2.2;

export interface ScriptMetrics {
  /** The text has Chinese or Japanese characters, between which a line may break. */
  isIdeographic: boolean;
  /** The height in pixels that a Chinese character has at this font size. */
  characterSize: number;
}

function getDenseFraction(segments: Segment[]): number {
  return sumBy(segments, (segment) => segment.denseColumnCount) / sumBy(segments, getWidth);
}

/** Excludes punctuation, rules and stacked fractions. */
function selectGlyphs(segments: Segment[], glyphHeight: number): Segment[] {
  const glyphs = segments.filter((segment) => getHeight(segment) > 0.4 * glyphHeight);
  const maxHeight = 1.7 * getQuantile(glyphs.map(getHeight), 0.4);
  return glyphs.filter((segment) => getHeight(segment) <= maxHeight);
}

function measureGlyphs(glyphs: Segment[], minDenseFraction: number): ScriptMetrics {
  const tallHeight = getQuantile(glyphs.map(getHeight), 0.8);
  const squares = glyphs.filter(
    (glyph) => getHeight(glyph) > 0.85 * tallHeight && getWidth(glyph) > 0.75 * tallHeight,
  );
  const width = sumBy(glyphs, getWidth);
  const squareFraction = sumBy(squares, getWidth) / width;
  const spaceCount = glyphs
    .slice(1)
    .filter((glyph, index) => glyph.left - glyphs[index].right > 0.25 * tallHeight).length;
  // Blur fuses strokes, so full-height squares and a lack of word spaces are evidence too.
  const isIdeographic =
    getDenseFraction(glyphs) > minDenseFraction / (squareFraction > 0.65 ? 4 : 1) ||
    (squareFraction > 0.85 && width > 6 * tallHeight * (spaceCount + 2));
  const ideographs = glyphs.filter((glyph) => glyph.denseColumnCount > 0);
  const characterSize = isIdeographic
    ? getQuantile((ideographs.length > 0 ? ideographs : squares).map(getHeight), 0.55)
    : Math.min(
        tallHeight * CHARACTER_SIZE_PER_CAP_HEIGHT,
        getQuantile(glyphs.map(getHeight), 0.25) * CHARACTER_SIZE_PER_X_HEIGHT,
      );
  return { isIdeographic, characterSize };
}

export function measurePageScript(segments: Segment[], glyphHeight: number): ScriptMetrics {
  const glyphs = selectGlyphs(segments, glyphHeight);
  if (glyphs.length === 0) return { isIdeographic: false, characterSize: glyphHeight };
  return measureGlyphs(glyphs, 0.06);
}

/** One line is a small sample, so it keeps the page's metrics unless it clearly differs. */
export function measureLineScript(
  segments: Segment[],
  glyphHeight: number,
  page: ScriptMetrics,
): ScriptMetrics {
  const glyphs = selectGlyphs(segments, glyphHeight);
  if (glyphs.length < 3) return page;
  const line = measureGlyphs(glyphs, page.isIdeographic ? 0.03 : 0.12);
  const sizeRatio = line.characterSize / page.characterSize;
  const hasOwnSize =
    sizeRatio > (glyphs.length > 8 ? 1.15 : 1.6) ||
    (line.isIdeographic && (sizeRatio > 1 || glyphs.length > 12));
  return hasOwnSize ? line : { ...line, characterSize: page.characterSize };
}
