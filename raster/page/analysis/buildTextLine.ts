import { type Bounds, getCenterX, getHeight, getWidth, uniteBounds } from '../bounds';
import { getMedian } from '../statistics';
import type { Segment } from './findSegments';
import { findWords } from './findWords';
import type { ScriptMetrics } from './measureScript';

/** The number of glyphs around a word that determine its baseline. */
const BASELINE_WINDOW_LENGTH = 21;
/** Print deviates from its baseline by about 0.02 of the character size. */
export const MAX_PRINT_BASELINE_DEVIATION = 0.05;

/** A part of a line that is never split. */
export interface Word extends Bounds {
  /** The y of the line's baseline at the word's centre. */
  baseline: number;
  /** The gradient of the baseline there, which is not 0 on a curled page. */
  slope: number;
}

export interface TextLine extends Bounds, ScriptMetrics {
  words: Word[];
  /** The gap in pixels before the first word of the next line, when it follows on the same row. */
  trailingGap: number;
  /** The median distance of a glyph from the baseline, as a fraction of `characterSize`. */
  baselineDeviation: number;
}

/** Fits a line to the glyph bottoms around `x` by medians, so that descenders do not move it. */
function fitBaseline(glyphs: Bounds[], x: number): Pick<Word, 'baseline' | 'slope'> {
  const precedingCount = glyphs.filter((glyph) => glyph.right < x).length;
  const centeredStart = precedingCount - (BASELINE_WINDOW_LENGTH >> 1);
  const start = Math.max(0, Math.min(centeredStart, glyphs.length - BASELINE_WINDOW_LENGTH));
  const window = glyphs.slice(start, start + BASELINE_WINDOW_LENGTH);
  const slopes = window
    .slice(Math.ceil(window.length / 2))
    .map(
      (glyph, index) =>
        (glyph.bottom - window[index].bottom) / (getCenterX(glyph) - getCenterX(window[index])),
    );
  const slope = window.length < 10 ? 0 : getMedian(slopes);
  const baseline = getMedian(window.map((glyph) => glyph.bottom + slope * (x - getCenterX(glyph))));
  return { baseline, slope };
}

function getTrailingGap(
  last: Bounds,
  baseline: number,
  { characterSize, isIdeographic }: ScriptMetrics,
): number {
  const isNarrow = getWidth(last) < 0.5 * characterSize;
  const isHyphen =
    isNarrow &&
    getHeight(last) < 0.2 * characterSize &&
    baseline - last.bottom > 0.1 * characterSize;
  if (isHyphen) return 0.08 * characterSize;
  const isPunctuation = isNarrow && getHeight(last) < 0.5 * characterSize;
  return (isIdeographic && !isPunctuation ? 0.12 : 0.42) * characterSize;
}

function measureTextLine(
  segments: Segment[],
  script: ScriptMetrics,
  pageScript: ScriptMetrics,
  isLevel: boolean,
): TextLine {
  const { characterSize, isIdeographic } = script;
  const minHeight = (isIdeographic ? 0.85 : 0.35) * characterSize;
  const regularGlyphs = segments.filter(
    (segment) => getHeight(segment) > minHeight && getHeight(segment) < 1.3 * characterSize,
  );
  const glyphs = regularGlyphs.length > 0 ? regularGlyphs : segments;
  const levelBaseline = { baseline: getMedian(glyphs.map((glyph) => glyph.bottom)), slope: 0 };
  const deviations: number[] = [];
  const words = findWords(segments, script, pageScript).map((parts) => {
    const bounds = uniteBounds(parts);
    const x = getCenterX(bounds);
    const { baseline, slope } = isLevel ? levelBaseline : fitBaseline(glyphs, x);
    for (const part of parts.filter((candidate) => getHeight(candidate) > minHeight)) {
      deviations.push(Math.abs(part.bottom - baseline - slope * (getCenterX(part) - x)));
    }
    const bottom = Math.max(...parts.map((part) => part.underlineBottom ?? part.bottom));
    return { ...bounds, bottom, baseline, slope };
  });
  return {
    ...uniteBounds(words),
    ...script,
    words,
    trailingGap: getTrailingGap(
      segments[segments.length - 1],
      words[words.length - 1].baseline,
      script,
    ),
    baselineDeviation: getMedian(deviations) / characterSize,
  };
}

/**
 * `isLevel` prefers a horizontal baseline, as on a digital page. A noiseless scan with a slight
 * tilt also counts as digital, so a fitted baseline replaces it where that halves a large deviation.
 */
export function buildTextLine(
  segments: Segment[],
  script: ScriptMetrics,
  pageScript: ScriptMetrics,
  isLevel: boolean,
): TextLine {
  const line = measureTextLine(segments, script, pageScript, isLevel);
  if (!isLevel || line.baselineDeviation <= MAX_PRINT_BASELINE_DEVIATION) return line;
  const fittedLine = measureTextLine(segments, script, pageScript, false);
  return fittedLine.baselineDeviation < line.baselineDeviation / 2 ? fittedLine : line;
}
