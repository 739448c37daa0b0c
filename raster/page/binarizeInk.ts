import { BYTES_PER_ROW, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

// Darkness as fractions of the ink level.
const MIN_DARKNESS = 0.25;
const SHARPENED_THRESHOLD = 0.48;
const SHARPENING_AMOUNT = 1.5;
const BAYER_MATRIX = Uint8Array.of(0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5);

/**
 * Packs the rows of `darkness`, except the first and last, which only serve as neighbours, into
 * `output`. Sharpening keeps thin strokes and opens the gaps between thick ones. With `hasFills`,
 * areas of even gray are dithered.
 */
export function binarizeInk(
  darkness: Uint8Array,
  inkLevel: number,
  hasFills: boolean,
  output: Uint8Array,
): void {
  const width = STRIP_WIDTH_DOTS;
  const words = new Int32Array(darkness.buffer, darkness.byteOffset, darkness.length >> 2);
  const minDarkness = MIN_DARKNESS * inkLevel;
  const threshold = SHARPENED_THRESHOLD * inkLevel;

  const endWordIndex = (width + (output.length / BYTES_PER_ROW) * width) >> 2;
  for (let wordIndex = width >> 2; wordIndex < endWordIndex; wordIndex++) {
    if (words[wordIndex] === 0) continue;
    for (let index = wordIndex << 2, end = index + 4; index < end; index++) {
      const center = darkness[index];
      if (center < minDarkness) continue;
      const above = index - width;
      const below = index + width;
      const horizontal = darkness[index - 1] + darkness[index + 1];
      const vertical = darkness[above] + darkness[below];
      const diagonal =
        darkness[above - 1] + darkness[above + 1] + darkness[below - 1] + darkness[below + 1];
      const sharpened =
        center + SHARPENING_AMOUNT * (center - (horizontal + vertical + diagonal) / 8);
      const isFill =
        hasFills &&
        Math.abs(darkness[index - 1] - center) +
          Math.abs(darkness[index + 1] - center) +
          Math.abs(darkness[above] - center) +
          Math.abs(darkness[below] - center) <
          40;
      const localThreshold = isFill
        ? 56 + 10 * BAYER_MATRIX[((index / width) & 3) * 4 + (index & 3)]
        : threshold;
      if (sharpened > localThreshold) output[above >> 3] |= 0x80 >> (index & 7);
    }
  }
}
