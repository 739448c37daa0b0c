import { getHeight } from '../bounds';
import { findMinimum, sumBy } from '../statistics';
import type { Component } from './findComponents';

const DEGREE = Math.PI / 180;
const MAX_SKEW = 15 * DEGREE;
const COARSE_STEP = 0.5 * DEGREE;
const FINE_STEP = 0.1 * DEGREE;
const SAMPLE_COUNT = 4000;
const MIN_GLYPH_COUNT = 6;
/** A rotation must sharpen the row projection by this factor, so that level pages stay level. */
const MIN_SHARPNESS_GAIN = 1.02;
/** A digital page is skewed only if it is a scan, whereas the labels of a chart align by chance. */
const MIN_DIGITAL_SHARPNESS_GAIN = 1.25;
const BIN_COUNT = 4096;

function listAngles(center: number, range: number, step: number): number[] {
  const stepCount = Math.round(range / step);
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => center + (index - stepCount) * step,
  );
}

/** Returns the clockwise angle of the text lines in radians, found by row projection. */
export function measureSkew(
  components: Component[],
  glyphHeight: number,
  isDigital: boolean,
): number {
  const glyphs = components.filter((component) => getHeight(component) < 3 * glyphHeight);
  if (glyphs.length < MIN_GLYPH_COUNT) return 0;
  const sampleStep = Math.ceil(sumBy(glyphs, (glyph) => glyph.pixelCount) / SAMPLE_COUNT);
  const sampleXs: number[] = [];
  const sampleYs: number[] = [];
  let skipCount = 0;
  for (const { runs } of glyphs) {
    for (let index = 0; index < runs.length; index += 3) {
      let x = runs[index + 1] + skipCount;
      for (; x < runs[index + 2]; x += sampleStep) {
        sampleXs.push(x);
        sampleYs.push(runs[index]);
      }
      skipCount = x - runs[index + 2];
    }
  }

  const binHeight = Math.max(2, Math.round(glyphHeight / 5));
  function measureSharpness(angle: number): number {
    const bins = new Int32Array(BIN_COUNT);
    const xFactor = -Math.sin(angle) / binHeight;
    const yFactor = Math.cos(angle) / binHeight;
    let pairCount = 0;
    for (let index = 0; index < sampleXs.length; index++) {
      const position = sampleXs[index] * xFactor + sampleYs[index] * yFactor + BIN_COUNT;
      pairCount += bins[position & (BIN_COUNT - 1)]++;
    }
    return pairCount;
  }

  const getCost = (angle: number) => -measureSharpness(angle);
  const coarseAngle = findMinimum(listAngles(0, MAX_SKEW, COARSE_STEP), getCost) ?? 0;
  const angle = findMinimum(listAngles(coarseAngle, COARSE_STEP, FINE_STEP), getCost) ?? 0;
  const minGain = isDigital ? MIN_DIGITAL_SHARPNESS_GAIN : MIN_SHARPNESS_GAIN;
  return measureSharpness(angle) > minGain * measureSharpness(0) ? angle : 0;
}

/** Returns `component` with its bounds in page coordinates: the image rotated by `-skew`. */
export function deskewComponent(component: Component, skew: number): Component {
  if (skew === 0) return component;
  const { runs } = component;
  const sine = Math.sin(skew);
  const cosine = Math.cos(skew);
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let index = 0; index < runs.length; index += 3) {
    const y = runs[index] + 0.5;
    const startY = y * cosine - runs[index + 1] * sine;
    const endY = y * cosine - runs[index + 2] * sine;
    left = Math.min(left, runs[index + 1] * cosine + y * sine);
    right = Math.max(right, runs[index + 2] * cosine + y * sine);
    top = Math.min(top, startY, endY);
    bottom = Math.max(bottom, startY, endY);
  }
  return { ...component, left, top: top - 0.5, right, bottom: bottom + 0.5 };
}
