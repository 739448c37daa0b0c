import { sliceBitmap } from '@/raster/bitmap';
import type { MonoBitmap } from '@/types/bitmap';
import { DOTS_PER_MM } from '@/utils/stripGeometry';

export const BAND_LENGTH_MM = 50;
const BAND_ROW_COUNT = BAND_LENGTH_MM * DOTS_PER_MM;

export function splitIntoBands(bitmap: MonoBitmap): MonoBitmap[] {
  return Array.from({ length: Math.ceil(bitmap.rowCount / BAND_ROW_COUNT) }, (_, index) =>
    sliceBitmap(bitmap, index * BAND_ROW_COUNT, (index + 1) * BAND_ROW_COUNT),
  );
}
