import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

// Darkness as fractions of the ink level.
const MIN_DARKNESS = 0.2;
const SHARPENED_THRESHOLD = 0.42;

const HORIZONTAL_SHARPENING = 0.8;
/** Stronger, because the horizontal strokes of Song and Roman type are the thin ones. */
const VERTICAL_SHARPENING = 1.8;

/** The most that a dot of a filled area differs from its neighbours. */
const MAX_FILL_VARIATION = 22;
/** A 4 × 4 Bayer matrix, scaled so that pale tints stay white. */
const FILL_THRESHOLDS = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5].map(
  (rank) => 32 + 10 * rank,
);

function isEvenlyFilled(darkness: Uint8Array, index: number): boolean {
  const center = darkness[index];
  for (
    let start = index - STRIP_WIDTH_DOTS - 1;
    start < index + STRIP_WIDTH_DOTS;
    start += STRIP_WIDTH_DOTS
  ) {
    for (let neighbor = start; neighbor < start + 3; neighbor++) {
      const difference = darkness[neighbor] - center;
      if (difference > MAX_FILL_VARIATION || difference < -MAX_FILL_VARIATION) return false;
    }
  }
  return true;
}

/**
 * Packs `darkness` into `bits`. Its first row, and the row after those that `bits` holds, only
 * serve as neighbours. Sharpening keeps thin strokes and opens the gaps between thick ones.
 */
export function binarizeInk(
  darkness: Uint8Array,
  bits: Uint8Array,
  inkLevel: number,
  dithersFills: boolean,
): void {
  const width = STRIP_WIDTH_DOTS;
  const words = new Int32Array(darkness.buffer, darkness.byteOffset, darkness.length >> 2);
  const minDarkness = MIN_DARKNESS * inkLevel;
  const threshold = SHARPENED_THRESHOLD * inkLevel;

  const endWordIndex = (width + 8 * bits.length) >> 2;
  for (let wordIndex = width >> 2; wordIndex < endWordIndex; wordIndex++) {
    if (words[wordIndex] === 0) continue;
    for (let index = wordIndex << 2, end = index + 4; index < end; index++) {
      const center = darkness[index];
      if (dithersFills && isEvenlyFilled(darkness, index)) {
        if (center <= FILL_THRESHOLDS[((index / width) & 3) * 4 + (index & 3)]) continue;
      } else {
        if (center < minDarkness) continue;
        const x = index % width;
        const left = x > 0 ? index - 1 : index;
        const right = x < width - 1 ? index + 1 : index;
        const horizontalCurvature = center - (darkness[left] + darkness[right]) / 2;
        const verticalCurvature = center - (darkness[index - width] + darkness[index + width]) / 2;
        const sharpened =
          center +
          HORIZONTAL_SHARPENING * horizontalCurvature +
          VERTICAL_SHARPENING * verticalCurvature;
        if (sharpened <= threshold) continue;
      }
      bits[(index - width) >> 3] |= 0x80 >> (index & 7);
    }
  }
}
