import { sliceBitmap, unpackBitmap } from '@/raster/bitmap';
import type { MonoBitmap } from '@/types/bitmap';
import { BYTES_PER_ROW, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

export function isDotBlack(bitmap: MonoBitmap, x: number, y: number): boolean {
  return (bitmap.bytes[y * BYTES_PER_ROW + (x >> 3)] & (0x80 >> (x & 7))) !== 0;
}

export function isRowBlank(bitmap: MonoBitmap, rowIndex: number): boolean {
  return sliceBitmap(bitmap, rowIndex, rowIndex + 1).bytes.every((byte) => byte === 0);
}

export function countBlackDots(bitmap: MonoBitmap): number {
  return unpackBitmap(bitmap).reduce((count, luma) => count + Number(luma === 0), 0);
}

/** Returns the bounding box of the black dots; `right` and `bottom` are exclusive. */
export function getInkBounds(bitmap: MonoBitmap) {
  const gray = unpackBitmap(bitmap);
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let y = 0; y < bitmap.rowCount; y++) {
    const row = gray.subarray(y * STRIP_WIDTH_DOTS, (y + 1) * STRIP_WIDTH_DOTS);
    if (!row.includes(0)) continue;
    bounds.left = Math.min(bounds.left, row.indexOf(0));
    bounds.right = Math.max(bounds.right, row.lastIndexOf(0) + 1);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = y + 1;
  }
  return bounds;
}
