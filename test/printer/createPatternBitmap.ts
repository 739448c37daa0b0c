import type { MonoBitmap } from '@/types/bitmap';
import { BYTES_PER_ROW } from '@/utils/stripGeometry';

/** Creates bands of noise, long runs and blank rows, which exercise every row encoding. */
export function createPatternBitmap(rowCount: number, seed = 1): MonoBitmap {
  const bytes = new Uint8Array(rowCount * BYTES_PER_ROW).map((_, index) => {
    const noise = Math.imul(Math.imul(index + 1, seed * 2 + 1), 0x9e3779b1) >>> 24;
    const bandIndex = Math.floor(index / BYTES_PER_ROW / 20) % 3;
    return [noise, noise > 200 ? 0xff : 0, 0][bandIndex];
  });
  return { rowCount, bytes };
}
