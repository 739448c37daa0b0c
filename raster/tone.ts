import type { GrayImage } from './grayImage';

import type { CropRect } from '@/types/photo';
import type { Tone } from '@/types/picture';
import { clamp } from '@/utils/clamp';

/** The gain at a contrast of 1; its inverse is the gain at -1. */
const MAX_GAIN = 3;
/** Thermal dots spread, so a picture prints best when it is lighter than mid-gray. */
const MIN_MEAN_LUMA = 0.56;
const SAMPLES_PER_SIDE = 64;

/** Returns a tone as `gain × luma + offset`, for luma from 0 to 1. */
export function getToneCurve({ brightness, contrast }: Tone): { gain: number; offset: number } {
  const gain = MAX_GAIN ** contrast;
  return { gain, offset: 0.5 + gain * (brightness / 2 - 0.5) };
}

function sampleLuma({ width, height, pixels }: GrayImage, crop: CropRect): number[] {
  const fractions = Array.from(
    { length: SAMPLES_PER_SIDE },
    (_, index) => (index + 0.5) / SAMPLES_PER_SIDE,
  );
  const columns = fractions.map((fraction) => Math.floor((crop.x + fraction * crop.width) * width));
  const rows = fractions.map((fraction) => Math.floor((crop.y + fraction * crop.height) * height));
  return rows.flatMap((y) => columns.map((x) => pixels[y * width + x] / 255));
}

/** Returns the tone that stretches a crop over the full range and lightens it if it is dark. */
export function computeAutoTone(image: GrayImage, crop: CropRect): Tone {
  const samples = sampleLuma(image, crop).sort((a, b) => a - b);
  const darkest = samples[Math.floor(samples.length * 0.01)];
  const lightest = samples[Math.floor(samples.length * 0.99)];
  const mean = samples.reduce((sum, luma) => sum + luma, 0) / samples.length;

  const gain = Math.min(2, 1 / (lightest - darkest));
  const offset = Math.max(1 - gain * lightest, Math.min(MIN_MEAN_LUMA - gain * mean, 0.15));
  const roundValue = (value: number) => Math.round(clamp(value, -1, 1) * 100) / 100;
  return {
    brightness: roundValue((2 * offset - 1) / gain + 1),
    contrast: roundValue(Math.log(gain) / Math.log(MAX_GAIN)),
  };
}
