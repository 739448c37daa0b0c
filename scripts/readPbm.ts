import { readFileSync } from 'node:fs';

import { validateBitmap } from '@/printer/rasterRows';
import type { MonoBitmap } from '@/types/bitmap';
import { BYTES_PER_ROW, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

const HEADER_PATTERN = /^P4(?:\s|#.*\n)+(\d+)(?:\s|#.*\n)+(\d+)\s/;

/** Reads a binary (P4) PBM file that is 384 dots wide. */
export function readPbm(path: string): MonoBitmap {
  const file = readFileSync(path);
  const match = HEADER_PATTERN.exec(file.toString('latin1'));
  if (!match) throw new Error(`${path} is not a binary (P4) PBM file.`);
  const [header, width, height] = match;
  if (Number(width) !== STRIP_WIDTH_DOTS) {
    throw new Error(`${path} must be ${STRIP_WIDTH_DOTS} dots wide; its width is ${width}.`);
  }
  const rowCount = Number(height);
  const bytes = new Uint8Array(
    file.subarray(header.length, header.length + rowCount * BYTES_PER_ROW),
  );
  validateBitmap({ rowCount, bytes });
  return { rowCount, bytes };
}
