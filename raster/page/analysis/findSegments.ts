import { type Bounds, getWidth } from '../bounds';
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
}

/** Per column of a line: the extent of its ink and the number of strokes that it crosses. */
interface ColumnProfile {
  left: number;
  tops: Float32Array;
  bottoms: Float32Array;
  strokeCounts: Uint8Array;
}

function measureColumns(line: Cluster, { ink, threshold, skew }: InkSource): ColumnProfile {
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
        // A component that was split between two lines has runs outside its bounds.
        if (y >= top && y <= bottom) {
          const column = x | 0;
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

function collectSegments(
  profile: ColumnProfile,
  range: Bounds,
  isIncluded: (column: number) => boolean,
): Segment[] {
  const { left, tops, bottoms, strokeCounts } = profile;
  const segments: Segment[] = [];
  const endColumn = Math.ceil(range.right) - left;
  for (let column = Math.floor(range.left) - left; column < endColumn; column++) {
    const startColumn = column;
    let top = Infinity;
    let bottom = -Infinity;
    let denseColumnCount = 0;
    for (; column < endColumn && isIncluded(column); column++) {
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

/** Splits a line at its blank columns. A column that holds only an underline counts as blank. */
export function findSegments(line: Cluster, source: InkSource, glyphHeight: number): Segment[] {
  const profile = measureColumns(line, source);
  const { tops, bottoms } = profile;
  return collectSegments(profile, line, (column) => tops[column] <= bottoms[column]).flatMap(
    (segment) => {
      if (getWidth(segment) < 4 * glyphHeight) return [segment];
      const isUnderline = (column: number) =>
        bottoms[column] - tops[column] < 0.2 * glyphHeight &&
        segment.bottom - bottoms[column] < 0.3 * glyphHeight;
      const glyphs = collectSegments(profile, segment, (column) => !isUnderline(column));
      const answerBlanks = collectSegments(profile, segment, isUnderline).filter(
        (blank) => getWidth(blank) > 0.8 * glyphHeight,
      );
      return [...glyphs, ...answerBlanks].sort((first, second) => first.left - second.left);
    },
  );
}
