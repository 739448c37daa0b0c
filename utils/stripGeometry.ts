export const STRIP_WIDTH_DOTS = 384;
export const BYTES_PER_ROW = STRIP_WIDTH_DOTS / 8;
export const STRIP_MARGIN_DOTS = 12;
export const CONTENT_WIDTH_DOTS = STRIP_WIDTH_DOTS - 2 * STRIP_MARGIN_DOTS;
export const MIN_LEGIBLE_TEXT_SIZE = 16;
export const DOTS_PER_MM = 8;
export const MAX_JOB_LENGTH_MM = 2000;
export const MAX_JOB_ROW_COUNT = MAX_JOB_LENGTH_MM * DOTS_PER_MM;

/** Returns the paper length of `rowCount` rows, rounded up to whole millimetres. */
export function getLengthMm(rowCount: number): number {
  return Math.ceil(rowCount / DOTS_PER_MM);
}
