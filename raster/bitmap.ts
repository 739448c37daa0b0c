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

export function isDotBlack(bitmap: MonoBitmap, x: number, y: number): boolean {
  return (bitmap.bytes[y * BYTES_PER_ROW + (x >> 3)] & (0x80 >> (x & 7))) !== 0;
}

export function isRowBlank(bitmap: MonoBitmap, rowIndex: number): boolean {
  return sliceBitmap(bitmap, rowIndex, rowIndex + 1).bytes.every((byte) => byte === 0);
}

export function countRows(bitmaps: MonoBitmap[]): number {
  return bitmaps.reduce((rowCount, bitmap) => rowCount + bitmap.rowCount, 0);
}

/** Expands a bitmap to one byte per dot: 0 for black and 255 for white. */
export function unpackBitmap({ bytes }: MonoBitmap): Uint8Array {
  const gray = new Uint8Array(bytes.length * 8).fill(255);
  for (let index = 0; index < bytes.length; index++) {
    for (let bits = bytes[index], offset = index * 8 + 7; bits !== 0; bits >>= 1, offset--) {
      if (bits & 1) gray[offset] = 0;
    }
  }
  return gray;
}
