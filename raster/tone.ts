import type { CropRect } from '@/types/photo';
import type { AutoTone, Picture } from '@/types/picture';
import { clampNumber } from '@/utils/clampNumber';

import type { GrayImage } from './grayImage';

/** Maps luma from 0 to 1 to `gain × luma + offset`. */
interface ToneCurve {
  gain: number;
  offset: number;
}

/** The gain at a contrast of 1; its inverse is the gain at -1. */
const MAX_CONTRAST_GAIN = 3;
const MAX_AUTO_GAIN = 2.5;
/** Thermal dots spread, so a picture prints best when it is lighter than mid-gray. */
const MIN_MEAN_LUMA = 0.56;
/** The luma under which an undithered pixel prints black. */
const THRESHOLD_LUMA = 160 / 255;
const MAX_THRESHOLD_LIFT = 0.4;
const SAMPLES_PER_SIDE = 40;

function sampleLuma({ width, height, pixels }: GrayImage, region: CropRect): number[] {
  const fractions = Array.from(
    { length: SAMPLES_PER_SIDE },
    (_, index) => (index + 0.5) / SAMPLES_PER_SIDE,
  );
  const columns = fractions.map((x) => Math.floor((region.x + x * region.width) * width));
  const rows = fractions.map((y) => Math.floor((region.y + y * region.height) * height));
  return rows.flatMap((y) => columns.map((x) => pixels[y * width + x] / 255));
}

/** Stretches a region over the full range, and further if it would still be dark. */
function computeAutoCurve(image: GrayImage, { region, ditherStyle }: AutoTone): ToneCurve {
  const samples = sampleLuma(image, region).sort((a, b) => a - b);
  const mean = samples.reduce((sum, luma) => sum + luma, 0) / samples.length;
  const whitePoint = samples[Math.floor(samples.length * 0.99)];
  const darkest = samples[Math.floor(samples.length * 0.01)];
  const blackPoint = Math.max(0, Math.min(darkest, whitePoint - 1 / MAX_AUTO_GAIN));

  const stretchGain = 1 / (whitePoint - blackPoint);
  // Half-way to the target mean, because the extra gain clips highlights.
  const lighteningGain = (stretchGain + MIN_MEAN_LUMA / (mean - blackPoint)) / 2;
  const gain = Math.min(MAX_AUTO_GAIN, Math.max(stretchGain, lighteningGain));
  // Without dithering, a dark picture is lifted until its mean lies at the threshold.
  const lift = clampNumber(THRESHOLD_LUMA - gain * (mean - blackPoint), 0, MAX_THRESHOLD_LIFT);
  return { gain, offset: (ditherStyle === 'none' ? lift : 0) - gain * blackPoint };
}

/** Combines a picture's automatic levels with the user's brightness and contrast. */
export function computeToneCurve(image: GrayImage, { tone, autoTone }: Picture): ToneCurve {
  const auto = autoTone ? computeAutoCurve(image, autoTone) : { gain: 1, offset: 0 };
  const { brightness = 0, contrast = 0 } = tone ?? {};
  const gain = MAX_CONTRAST_GAIN ** contrast;
  return { gain: gain * auto.gain, offset: 0.5 + gain * (auto.offset + brightness / 2 - 0.5) };
}
