import { clampNumber } from '@/utils/clampNumber';

import { getHeight, getWidth } from '../bounds';
import type { GrayImage } from '../../grayImage';
import type { PageTraits } from '../ink/flattenPage';
import { getHistogramQuantile } from '../statistics';
import { type Component, findComponents } from './findComponents';

/** Keeps the noise of a blank page from being amplified into ink. */
const MIN_INK_LEVEL = 100;
const MIN_GLYPH_HEIGHT = 5;
/** Just above the darkness that `extractInk` rounds down to paper. */
const MIN_THRESHOLD = 34;
// Darkness as fractions of the ink level.
const DIGITAL_THRESHOLD = 0.2;
const PHOTO_THRESHOLD = 0.3;
const MIN_DIGITAL_PEAK = 0.3;
const MAX_SHOW_THROUGH_PEAK = 0.5;
/** Three pixels from a sharp mark, as a fraction of its peak. */
const MAX_SURROUNDING_DARKNESS = 0.15;
/** In standard deviations of the noise. */
const MAX_NOISE_PEAK = 3.5;

export interface InkMeasurement {
  /** The darkness of a stroke's core. */
  inkLevel: number;
  /** The darkness from which a pixel belongs to a component. */
  threshold: number;
  /** The typical height of a tall letter or of a Chinese character's main part, in pixels. */
  glyphHeight: number;
  /** Without noise specks and the print that shows through from the other side. */
  components: Component[];
}

function measureInkLevel({ pixels }: GrayImage): number {
  const histogram = new Float64Array(256);
  // Weighting by darkness keeps faint noise from outvoting the strokes.
  for (let index = 0; index < pixels.length; index += 11) histogram[pixels[index]] += pixels[index];
  return Math.max(MIN_INK_LEVEL, getHistogramQuantile(histogram, 0.8));
}

function measureGlyphHeight(components: Component[], ink: GrayImage): number {
  const histogram = new Float64Array(ink.height + 1);
  for (const component of components) {
    const height = getHeight(component);
    // Weighting by height discounts dots; the limit discounts figures.
    if (height >= MIN_GLYPH_HEIGHT) histogram[height] += Math.min(height, 60);
  }
  // On a page with only a drawing, the upper limit keeps it from counting as one character.
  const maxHeight = Math.max(ink.width, ink.height) / 10;
  return Math.max(MIN_GLYPH_HEIGHT, Math.min(maxHeight, getHistogramQuantile(histogram, 0.7)));
}

/** Pencil and fine print are faint but sharp, whereas paper diffuses the print on its other side. */
function isDiffuse({ runs, peakDarkness }: Component, { width, pixels }: GrayImage): boolean {
  let surroundingDarkness = 0;
  for (let index = 0; index < runs.length; index += 3) {
    const rowOffset = runs[index] * width;
    surroundingDarkness += pixels[rowOffset + Math.max(0, runs[index + 1] - 3)];
    surroundingDarkness += pixels[rowOffset + Math.min(width - 1, runs[index + 2] + 2)];
  }
  return surroundingDarkness / ((2 * runs.length) / 3) > MAX_SURROUNDING_DARKNESS * peakDarkness;
}

export function measureInk(ink: GrayImage, { isDigital, noiseRatio }: PageTraits): InkMeasurement {
  const inkLevel = measureInkLevel(ink);
  const threshold = Math.max(
    MIN_THRESHOLD,
    (isDigital ? DIGITAL_THRESHOLD : PHOTO_THRESHOLD) * inkLevel,
  );
  const candidates = findComponents(ink, threshold).filter((component) =>
    isDigital
      ? component.peakDarkness > MIN_DIGITAL_PEAK * inkLevel
      : component.peakDarkness > MAX_SHOW_THROUGH_PEAK * inkLevel || !isDiffuse(component, ink),
  );
  const isAboveNoise = (component: Component) =>
    component.peakDarkness > MAX_NOISE_PEAK * 255 * noiseRatio;
  const glyphHeight = measureGlyphHeight(candidates.filter(isAboveNoise), ink);
  const isNoise = (component: Component) =>
    component.pixelCount < clampNumber((glyphHeight / 12) ** 2, 3, 12) ||
    (!isAboveNoise(component) &&
      Math.max(getWidth(component), getHeight(component)) < Math.max(12, 0.4 * glyphHeight));
  const components = candidates.filter((component) => isDigital || !isNoise(component));
  return { inkLevel, threshold, glyphHeight, components };
}
