import type { MonoBitmap } from '@/types/bitmap';
import { BYTES_PER_ROW } from '@/utils/stripGeometry';

/** Creates a white bitmap. */
export function createBitmap(rowCount: number): MonoBitmap {
  return { rowCount, bytes: new Uint8Array(rowCount * BYTES_PER_ROW) };
}

/** Returns a view of the rows from `startRow` up to `endRow`, which shares the bitmap's bytes. */
export function sliceBitmap(bitmap: MonoBitmap, startRow: number, endRow: number): MonoBitmap {
  const bytes = bitmap.bytes.subarray(startRow * BYTES_PER_ROW, endRow * BYTES_PER_ROW);
  return { rowCount: bytes.length / BYTES_PER_ROW, bytes };
}

export function countRows(bitmaps: MonoBitmap[]): number {
  return bitmaps.reduce((rowCount, bitmap) => rowCount + bitmap.rowCount, 0);
}

/** The four luma bytes of each group of four dots. */
const LUMA_WORDS = new Int32Array(
  new Uint8Array(64).map((_, index) => ((index >> 2) & (8 >> (index & 3)) ? 0 : 255)).buffer,
);

/** Expands a bitmap to one byte per dot: 0 for black and 255 for white. */
export function unpackBitmap({ bytes }: MonoBitmap): Uint8Array {
  const words = new Int32Array(bytes.length * 2);
  for (let index = 0, byteCount = bytes.length; index < byteCount; index++) {
    const byte = bytes[index];
    words[2 * index] = LUMA_WORDS[byte >> 4];
    words[2 * index + 1] = LUMA_WORDS[byte & 15];
  }
  return new Uint8Array(words.buffer);
}
