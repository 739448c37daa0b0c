import { unpackBitmap } from '@/raster/bitmap';
import type { MonoBitmap } from '@/types/bitmap';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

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
