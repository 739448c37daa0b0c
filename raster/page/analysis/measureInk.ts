import { getHeight, getWidth } from '../bounds';
import type { GrayImage } from '../../grayImage';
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
const MIN_STROKE_PEAK = 0.42;
const MIN_DOT_PEAK = 0.65;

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

function measureGlyphHeight(components: Component[], imageHeight: number): number {
  const histogram = new Float64Array(imageHeight + 1);
  for (const component of components) {
    const height = getHeight(component);
    // Weighting by height discounts dots; the limit discounts figures.
    if (height >= MIN_GLYPH_HEIGHT) histogram[height] += Math.min(height, 60);
  }
  return Math.max(MIN_GLYPH_HEIGHT, getHistogramQuantile(histogram, 0.7));
}

export function measureInk(ink: GrayImage, isDigital: boolean): InkMeasurement {
  const inkLevel = measureInkLevel(ink);
  const threshold = Math.max(
    MIN_THRESHOLD,
    (isDigital ? DIGITAL_THRESHOLD : PHOTO_THRESHOLD) * inkLevel,
  );
  const minPeakDarkness = isDigital ? threshold : MIN_STROKE_PEAK * inkLevel;
  const candidates = findComponents(ink, threshold).filter(
    (component) => component.peakDarkness >= minPeakDarkness,
  );
  const glyphHeight = measureGlyphHeight(candidates, ink.height);
  const isNoise = (component: Component) =>
    component.pixelCount < Math.min(12, (glyphHeight / 12) ** 2) ||
    (component.peakDarkness < MIN_DOT_PEAK * inkLevel &&
      Math.max(getWidth(component), getHeight(component)) < 0.35 * glyphHeight);
  const components = candidates.filter((component) => isDigital || !isNoise(component));
  return { inkLevel, threshold, glyphHeight, components };
}
