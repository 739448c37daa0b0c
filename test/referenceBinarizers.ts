import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

// Textbook floating-point versions of the pixel loops, as a test oracle and a speed baseline.

function convertToLuma(rgba: Uint8Array): Float32Array {
  const luma = new Float32Array(rgba.length / 4);
  for (let index = 0; index < luma.length; index++) {
    const offset = index * 4;
    luma[index] = 0.299 * rgba[offset] + 0.587 * rgba[offset + 1] + 0.114 * rgba[offset + 2];
  }
  return luma;
}

function packBits(luma: Float32Array, threshold: number): Uint8Array {
  const bits = new Uint8Array(luma.length / 8);
  for (let index = 0; index < luma.length; index++) {
    if (luma[index] < threshold) bits[index >> 3] |= 0x80 >> (index & 7);
  }
  return bits;
}

export function thresholdRgba(rgba: Uint8Array): Uint8Array {
  return packBits(convertToLuma(rgba), 160);
}

export function ditherRgba(rgba: Uint8Array): Uint8Array {
  const luma = convertToLuma(rgba);
  const width = STRIP_WIDTH_DOTS;
  const height = luma.length / width;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      const error = luma[index] - (luma[index] < 128 ? 0 : 255);
      if (x + 1 < width) luma[index + 1] += (error * 7) / 16;
      if (y + 1 === height) continue;
      if (x > 0) luma[index + width - 1] += (error * 3) / 16;
      luma[index + width] += (error * 5) / 16;
      if (x + 1 < width) luma[index + width + 1] += error / 16;
    }
  }
  return packBits(luma, 128);
}

export function convertToRgba(gray: Uint8Array): Uint8Array {
  return new Uint8Array(gray.length * 4).map((_, index) =>
    index % 4 === 3 ? 255 : gray[index >> 2],
  );
}
