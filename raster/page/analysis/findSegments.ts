import { type Bounds, getHorizontalGap, getWidth } from '../bounds';
import { getQuantile } from '../statistics';
import type { GrayImage } from '../../grayImage';
import type { Cluster } from './cluster';

/** A column through a Chinese character often crosses this many strokes; in Latin only "g" does. */
const DENSE_STROKE_COUNT = 4;

/** The image in which components were found, and how. */
export interface InkSource {
  ink: GrayImage;
  threshold: number;
  skew: number;
}

/** Consecutive inked columns of a line: a letter, a character, a radical or a whole fraction. */
export interface Segment extends Bounds {
  denseColumnCount: number;
  /** The lower edge of an underline, which the bounds exclude. */
  underlineBottom?: number;
}

/** Per column of a line: the extent of its ink and the number of strokes that it crosses. */
interface ColumnProfile {
  left: number;
  tops: Float32Array;
  bottoms: Float32Array;
  strokeCounts: Uint8Array;
}

/** Ignores the ink of each column that lies below `maxYs[column]`. */
function measureColumns(
  line: Cluster,
  { ink, threshold, skew }: InkSource,
  maxYs?: Float32Array,
): ColumnProfile {
  const { width, pixels } = ink;
  const left = Math.floor(line.left);
  const columnCount = Math.ceil(line.right) - left;
  const tops = new Float32Array(columnCount).fill(Infinity);
  const bottoms = new Float32Array(columnCount).fill(-Infinity);
  const strokeCounts = new Uint8Array(columnCount);
  const sine = Math.sin(skew);
  const cosine = Math.cos(skew);
  for (const { runs, top, bottom } of line.components) {
    for (let index = 0; index < runs.length; index += 3) {
      const imageY = runs[index];
      const startX = runs[index + 1];
      let x = (startX + 0.5) * cosine + (imageY + 0.5) * sine - left;
      let y = (imageY + 0.5) * cosine - (startX + 0.5) * sine;
      const aboveEnd = (imageY - 1) * width + runs[index + 2];
      for (let above = (imageY - 1) * width + startX; above < aboveEnd; above++) {
        const column = x | 0;
        // A component that was split between two lines has runs outside its bounds.
        if (y >= top && y <= bottom && (!maxYs || y < maxYs[column])) {
          if (y < tops[column]) tops[column] = y;
          if (y > bottoms[column]) bottoms[column] = y;
          if (above < 0 || pixels[above] < threshold) strokeCounts[column]++;
        }
        x += cosine;
        y -= sine;
      }
    }
  }
  return { left, tops, bottoms, strokeCounts };
}

function collectSegments({ left, tops, bottoms, strokeCounts }: ColumnProfile): Segment[] {
  const segments: Segment[] = [];
  for (let column = 0; column < tops.length; column++) {
    const startColumn = column;
    let top = Infinity;
    let bottom = -Infinity;
    let denseColumnCount = 0;
    for (; column < tops.length && tops[column] <= bottoms[column]; column++) {
      if (tops[column] < top) top = tops[column];
      if (bottoms[column] > bottom) bottom = bottoms[column];
      if (strokeCounts[column] >= DENSE_STROKE_COUNT) denseColumnCount++;
    }
    if (column === startColumn) continue;
    segments.push({
      left: left + startColumn,
      top: top - 0.5,
      right: left + column,
      bottom: bottom + 0.5,
      denseColumnCount,
    });
  }
  return segments;
}

/** Tests whether the lower edge of `segment` is one straight line. */
function isUnderlined(
  segment: Segment,
  { left, bottoms }: ColumnProfile,
  glyphHeight: number,
): boolean {
  const width = getWidth(segment);
  if (width < 2 * glyphHeight) return false;
  const columnBottoms = Array.from(bottoms.subarray(segment.left - left, segment.right - left));
  const spread = getQuantile(columnBottoms, 0.9) - getQuantile(columnBottoms, 0.03);
  return spread < 0.1 * glyphHeight + 0.02 * width;
}

/** Returns the stretches of an underline that have no text above them. */
function findAnswerBlanks(underlined: Segment, glyphs: Segment[], glyphHeight: number): Segment[] {
  const lefts = [underlined.left, ...glyphs.map((glyph) => glyph.right)];
  const rights = [...glyphs.map((glyph) => glyph.left), underlined.right];
  const top = glyphs.length === 0 ? underlined.top : underlined.bottom - 0.25 * glyphHeight;
  return lefts
    .map((left, index) => ({ ...underlined, left, top, right: rights[index], denseColumnCount: 0 }))
    .filter((blank) => getWidth(blank) > glyphHeight);
}

/** Splits a line at its blank columns. A column that holds only an underline counts as blank. */
export function findSegments(line: Cluster, source: InkSource, glyphHeight: number): Segment[] {
  const profile = measureColumns(line, source);
  const segments = collectSegments(profile);
  const underlinedSegments = segments.filter((segment) =>
    isUnderlined(segment, profile, glyphHeight),
  );
  if (underlinedSegments.length === 0) return segments;

  const underlineTops = profile.bottoms.map((bottom) => bottom - 0.2 * glyphHeight);
  const upperSegments = collectSegments(measureColumns(line, source, underlineTops));
  return segments.flatMap((segment) => {
    if (!underlinedSegments.includes(segment)) return [segment];
    const glyphs = upperSegments
      .filter((glyph) => getHorizontalGap(glyph, segment) < 0)
      .map((glyph) => ({
        ...glyph,
        underlineBottom: Math.max(
          ...profile.bottoms.subarray(glyph.left - profile.left, glyph.right - profile.left),
        ),
      }));
    const parts = [...glyphs, ...findAnswerBlanks(segment, glyphs, glyphHeight)];
    parts.sort((first, second) => first.left - second.left);
    parts[0].left = segment.left;
    parts[parts.length - 1].right = segment.right;
    return parts;
  });
}
