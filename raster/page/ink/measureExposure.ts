import type { GrayImage } from '../../grayImage';
import { getHistogramQuantile } from '../statistics';

const SAMPLE_COUNT = 40_000;
/** Further apart than the correlation length of sensor and JPEG noise. */
const NOISE_SAMPLE_DISTANCE = 3;
const MIN_STROKE_CONTRAST = 40;

export interface Exposure {
  /** The standard deviation of the noise, in gray levels. */
  noiseLevel: number;
  /** The most frequent gray level, after inversion. */
  paperLevel: number;
  /** The noise as a fraction of the paper's level in its deepest shadow. */
  noiseRatio: number;
  /** The background is one exact colour, as in a screenshot or a rendered PDF page. */
  isDigital: boolean;
  /** The text is lighter than its background, as in dark mode or on a blackboard. */
  isInverted: boolean;
}

/** Measures the noise and polarity of `luma` from a grid of samples. */
export function measureExposure({ width, height, pixels }: GrayImage): Exposure {
  const step = Math.max(1, Math.round(Math.sqrt((width * height) / SAMPLE_COUNT)));
  const radius = Math.max(NOISE_SAMPLE_DISTANCE, Math.round(Math.min(width / 100, height / 8)));
  const levels = new Float64Array(256);
  const differences = new Float64Array(256);
  let sampleCount = 0;
  let lightStrokeCount = 0;
  let darkStrokeCount = 0;
  for (let y = radius; y < height - radius; y += step) {
    for (let x = radius; x < width - radius; x += step) {
      const index = y * width + x;
      const level = pixels[index];
      const above = index - radius * width;
      const below = index + radius * width;
      const topLeft = pixels[above - radius];
      const topRight = pixels[above + radius];
      const bottomLeft = pixels[below - radius];
      const bottomRight = pixels[below + radius];
      if (level - MIN_STROKE_CONTRAST > Math.max(topLeft, topRight, bottomLeft, bottomRight)) {
        lightStrokeCount++;
      }
      if (level + MIN_STROKE_CONTRAST < Math.min(topLeft, topRight, bottomLeft, bottomRight)) {
        darkStrokeCount++;
      }
      levels[level]++;
      differences[Math.abs(level - pixels[index + NOISE_SAMPLE_DISTANCE])]++;
      sampleCount++;
    }
  }
  const modeCount = Math.max(...levels);
  const mode = levels.indexOf(modeCount);
  const isDigital = modeCount > 0.4 * sampleCount;
  const hasLightStrokes =
    lightStrokeCount > 2 * darkStrokeCount && getHistogramQuantile(levels, 0.5) < 160;
  const isInverted =
    hasLightStrokes || (isDigital && mode < 80 && lightStrokeCount >= darkStrokeCount);
  // The median absolute difference of two Gaussian samples is 0.95 standard deviations.
  const noiseLevel = getHistogramQuantile(differences, 0.5);
  const shadowLevel = isInverted
    ? 255 - getHistogramQuantile(levels, 0.9)
    : getHistogramQuantile(levels, 0.1);
  return {
    noiseLevel,
    paperLevel: isInverted ? 255 - mode : mode,
    noiseRatio: noiseLevel / (shadowLevel + 1),
    isDigital,
    isInverted,
  };
}
