import type { MonoBitmap } from '@/types/bitmap';
import { BYTES_PER_ROW, MAX_JOB_ROW_COUNT } from '@/utils/stripGeometry';

const BLANK_ROW = new Uint8Array(BYTES_PER_ROW);

/** Returns the row at `rowIndex`, or a blank row past the end of `bitmap`. */
export function getRow(bitmap: MonoBitmap, rowIndex: number): Uint8Array {
  if (rowIndex >= bitmap.rowCount) return BLANK_ROW;
  return bitmap.bytes.subarray(rowIndex * BYTES_PER_ROW, (rowIndex + 1) * BYTES_PER_ROW);
}

/** Throws unless `bitmap` is a valid job. A printer executes surplus raster bytes as commands. */
export function validateBitmap({ rowCount, bytes }: MonoBitmap): void {
  if (!Number.isInteger(rowCount) || rowCount < 1 || rowCount > MAX_JOB_ROW_COUNT) {
    throw new RangeError(`rowCount must be from 1 to ${MAX_JOB_ROW_COUNT}; received ${rowCount}.`);
  }
  if (bytes.length !== rowCount * BYTES_PER_ROW) {
    throw new RangeError(
      `bytes.length must be ${rowCount * BYTES_PER_ROW}; received ${bytes.length}.`,
    );
  }
}
