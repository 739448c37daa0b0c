import type { GrayImage } from '../../grayImage';
import { getHistogramQuantile } from '../statistics';
import type { FlatPage } from './flattenPage';

/** A little-endian RGBA pixel with all of these bits set is at least 94% white in each channel. */
const PAPER_MASK = 0xf0f0f0;
/** Every 7th pixel: a prime, so that samples do not line up in columns. */
const SAMPLE_STEP = 7;
/** Black print shows this much chroma from tinted light, lens fringing and JPEG. */
const PRINT_CHROMA_PER_DARKNESS = 0.1;
const CHROMA_NOISE = 4;
const MIN_PEN_CHROMA = 45;
const MAX_GAIN = 4;
const GAIN_BINS_PER_UNIT = 16;
const MIN_PEN_PIXEL_FRACTION = 0.00005;

/** The darkness to subtract per unit of chroma so that a pen vanishes; 0 keeps the pen. */
export interface PenGains {
  red: number;
  blue: number;
}

function getPackedPixels({ rgba }: FlatPage): Int32Array {
  return new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
}

/**
 * Measures the smallest gains that remove the page's pens, since a larger gain also erodes the
 * print beneath them. The gain of a colour that the page lacks is 0.
 */
export function measurePenGains(page: FlatPage): PenGains {
  const packedPixels = getPackedPixels(page);
  const redGains = new Float64Array(MAX_GAIN * GAIN_BINS_PER_UNIT);
  const blueGains = new Float64Array(MAX_GAIN * GAIN_BINS_PER_UNIT);
  for (let index = 0; index < packedPixels.length; index += SAMPLE_STEP) {
    const pixel = packedPixels[index];
    if ((pixel & PAPER_MASK) === PAPER_MASK) continue;
    const red = pixel & 255;
    const green = (pixel >> 8) & 255;
    const blue = (pixel >> 16) & 255;
    const chroma = red > blue ? red - Math.max(green, blue) : blue - Math.max(red, green);
    if (chroma < MIN_PEN_CHROMA) continue;
    const darkness = 255 - ((77 * red + 150 * green + 29 * blue) >> 8);
    const gain = darkness / (chroma - darkness * PRINT_CHROMA_PER_DARKNESS - CHROMA_NOISE);
    if (gain < MAX_GAIN)
      (red > blue ? redGains : blueGains)[Math.floor(gain * GAIN_BINS_PER_UNIT)]++;
  }

  function selectGain(histogram: Float64Array): number {
    const pixelCount = SAMPLE_STEP * histogram.reduce((total, count) => total + count, 0);
    if (pixelCount <= MIN_PEN_PIXEL_FRACTION * packedPixels.length) return 0;
    return (getHistogramQuantile(histogram, 0.8) + 1) / GAIN_BINS_PER_UNIT;
  }

  return { red: selectGain(redGains), blue: selectGain(blueGains) };
}

/** Converts a page to darkness, from 0 for paper to 255 for black, without the selected pens. */
export function extractInk(page: FlatPage, { red: redGain, blue: blueGain }: PenGains): GrayImage {
  const packedPixels = getPackedPixels(page);
  const pixelCount = packedPixels.length;
  const pixels = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const pixel = packedPixels[index];
    if ((pixel & PAPER_MASK) === PAPER_MASK) continue;
    const red = pixel & 255;
    const green = (pixel >> 8) & 255;
    const blue = (pixel >> 16) & 255;
    let darkness = 255 - ((77 * red + 150 * green + 29 * blue) >> 8);
    const gain = red > blue ? redGain : blueGain;
    if (gain > 0) {
      const chroma =
        red > blue ? red - (green > blue ? green : blue) : blue - (green > red ? green : red);
      const penChroma = chroma - darkness * PRINT_CHROMA_PER_DARKNESS - CHROMA_NOISE;
      if (penChroma > 0) darkness -= gain * penChroma;
    }
    if (darkness > 0) pixels[index] = darkness;
  }
  return { width: page.width, height: page.height, pixels };
}
