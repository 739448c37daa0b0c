import type { DitherStyle } from '@/types/picture';
import { BYTES_PER_ROW, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

/**
 * Packs whole rows of luma bytes into `bits`. Consecutive calls continue one picture.
 *
 * These loops run without a JIT on a phone, so they use integers, keep state in local variables
 * and pack bits in the same pass.
 */
export type Binarizer = (gray: Uint8Array, bits: Uint8Array) => void;

/** Views pixels four at a time. Every supported CPU puts the first in the lowest byte. */
function getWords(gray: Uint8Array): Int32Array {
  return new Int32Array(gray.buffer, gray.byteOffset, gray.length / 4);
}

/** Blackens luma under 160 rather than 128, which keeps the thin strokes of small text. */
function applyThreshold(gray: Uint8Array, bits: Uint8Array): void {
  const words = getWords(gray);
  const byteCount = bits.length;
  for (let byteIndex = 0, wordIndex = 0; byteIndex < byteCount; byteIndex++) {
    const left = words[wordIndex++];
    const right = words[wordIndex++];
    if ((left & right) === -1) {
      bits[byteIndex] = 0;
      continue;
    }
    // A luma byte is at least 160 when its bit 7 is set together with bit 6 or bit 5.
    const leftFlags = (left & ((left << 1) | (left << 2)) & 0x80808080) >>> 3;
    const rightFlags = (right & ((right << 1) | (right << 2)) & 0x80808080) >>> 7;
    // Byte k holds the flags of pixels k and k + 4.
    const flags = leftFlags | rightFlags;
    bits[byteIndex] = ~((flags << 3) | (flags >> 6) | (flags >> 15) | (flags >> 24));
  }
}

/**
 * Dithers four pixels (a, b, c, d) per step, because reading a typed array is the slowest part.
 * `errors[x + 1]` holds the sixteenths of error that the previous row passes to column x.
 */
function applyFloydSteinberg(gray: Uint8Array, bits: Uint8Array, errors: number[]): void {
  const width = STRIP_WIDTH_DOTS;
  const words = getWords(gray);
  for (let wordIndex = 0, byteIndex = 0; wordIndex < words.length;) {
    let c = 0;
    let d = 0;
    // The leading 1 reaches bit 8 after eight pixels.
    let byte = 1;
    for (let x = 0; x < width;) {
      const word = words[wordIndex++];
      byte *= 16;

      let a = (word & 255) + (errors[x + 1] + 7 * d) * 0.0625;
      if (a < 128) byte += 8;
      else a -= 255;
      errors[x] = c + 5 * d + 3 * a;

      let b = ((word >> 8) & 255) + (errors[x + 2] + 7 * a) * 0.0625;
      if (b < 128) byte += 4;
      else b -= 255;
      errors[x + 1] = d + 5 * a + 3 * b;

      c = ((word >> 16) & 255) + (errors[x + 3] + 7 * b) * 0.0625;
      if (c < 128) byte += 2;
      else c -= 255;
      errors[x + 2] = a + 5 * b + 3 * c;

      d = (word >>> 24) + (errors[x + 4] + 7 * c) * 0.0625;
      if (d < 128) byte += 1;
      else d -= 255;
      errors[x + 3] = b + 5 * c + 3 * d;

      x += 4;
      if (byte > 255) {
        bits[byteIndex++] = byte;
        byte = 1;
      }
    }
    errors[width] = c + 5 * d;
  }
}

function createErrorRow(): number[] {
  return Array.from({ length: STRIP_WIDTH_DOTS + 1 }, () => 0);
}

function createFloydSteinberg(): Binarizer {
  const errors = createErrorRow();
  return (gray, bits) => applyFloydSteinberg(gray, bits, errors);
}

/** Each pixel takes an eighth of the errors of six earlier neighbours, which raises contrast. */
function createAtkinson(): Binarizer {
  const errorRows = [createErrorRow(), createErrorRow()];
  return (gray, bits) => {
    const width = STRIP_WIDTH_DOTS;
    for (let pixelIndex = 0, byteIndex = 0; pixelIndex < gray.length;) {
      // `current` still holds the errors of two rows above until each is overwritten.
      const [above, current] = errorRows.reverse();
      let leftError = 0;
      let carriedError = above[0];
      for (let x = 0, byte = 0; x < width; x++) {
        const aboveRight = above[x + 1];
        let error = gray[pixelIndex++] + ((carriedError + aboveRight + current[x] + 4) >> 3);
        byte <<= 1;
        if (error < 128) byte |= 1;
        else error -= 255;
        if ((x & 7) === 7) bits[byteIndex++] = byte;
        carriedError = error + leftError + above[x] + aboveRight;
        current[x] = leftError = error;
      }
    }
  };
}

/** Builds the thresholds of an 8 × 8 tile; dots with a low `getRank` turn white first. */
function createThresholdTile(getRank: (x: number, y: number) => number): number[] {
  const indexes = Array.from({ length: 64 }, (_, index) => index);
  const order = [...indexes].sort(
    (a, b) => getRank(a & 7, a >> 3) - getRank(b & 7, b >> 3) || a - b,
  );
  return indexes.map((index) => order.indexOf(index) * 4 + 2);
}

function getBayerRank(x: number, y: number): number {
  let rank = 0;
  for (let bit = 0; bit < 3; bit++) rank = rank * 4 + (((x ^ y) >> bit) & 1) * 2 + ((y >> bit) & 1);
  return rank;
}

/** Round dots on a 45° screen, as in a newspaper. */
function getHalftoneRank(x: number, y: number): number {
  const getWave = (position: number) => Math.cos(((position + 0.5) * Math.PI) / 4);
  return Math.round(100 * getWave(x) * getWave(y));
}

function createOrderedDither(thresholds: number[]): Binarizer {
  let rowIndex = 0;
  return (gray, bits) => {
    for (let pixelIndex = 0, byteIndex = 0; pixelIndex < gray.length; rowIndex++) {
      const tileStart = (rowIndex & 7) * 8;
      const tileEnd = tileStart + 8;
      for (const rowEnd = byteIndex + BYTES_PER_ROW; byteIndex < rowEnd;) {
        let byte = 0;
        for (let tileIndex = tileStart; tileIndex < tileEnd; tileIndex++) {
          byte += byte;
          if (gray[pixelIndex++] < thresholds[tileIndex]) byte++;
        }
        bits[byteIndex++] = byte;
      }
    }
  };
}

export function createBinarizer(ditherStyle: DitherStyle): Binarizer {
  switch (ditherStyle) {
    case 'floydSteinberg':
      return createFloydSteinberg();
    case 'atkinson':
      return createAtkinson();
    case 'bayer':
      return createOrderedDither(createThresholdTile(getBayerRank));
    case 'halftone':
      return createOrderedDither(createThresholdTile(getHalftoneRank));
    case 'none':
      return applyThreshold;
  }
}
