import { BYTES_PER_ROW } from '@/utils/stripGeometry';

const MAX_RUN_LENGTH = 127;

function appendRun(runs: number[], color: number, length: number): void {
  for (let remaining = length; remaining > 0; remaining -= MAX_RUN_LENGTH) {
    runs.push((color << 7) | Math.min(remaining, MAX_RUN_LENGTH));
  }
}

/**
 * Encodes `row` as one byte per run: bit 7 is the colour and bits 0 to 6 are the length.
 * Returns `null` if the result is longer than the raw row.
 */
export function encodeRuns(row: Uint8Array): number[] | null {
  const runs: number[] = [];
  let color = 0;
  let length = 0;
  for (let byteIndex = 0; byteIndex < BYTES_PER_ROW; byteIndex++) {
    const value = row[byteIndex];
    if (value === color * 0xff) {
      length += 8;
      continue;
    }
    for (let bitIndex = 7; bitIndex >= 0; bitIndex--) {
      if (((value >> bitIndex) & 1) !== color) {
        appendRun(runs, color, length);
        color ^= 1;
        length = 0;
      }
      length++;
    }
    if (runs.length > BYTES_PER_ROW) return null;
  }
  appendRun(runs, color, length);
  return runs.length > BYTES_PER_ROW ? null : runs;
}
