import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { unpackBitmap } from '@/raster/bitmap';
import type { MonoBitmap } from '@/types/bitmap';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

/** Writes `bitmap` as a grayscale PNG, creating the directory of `outputPath`. */
export function writeBitmapPng(bitmap: MonoBitmap, outputPath: string): void {
  const png = new PNG({ width: STRIP_WIDTH_DOTS, height: bitmap.rowCount });
  png.data = Buffer.from(unpackBitmap(bitmap));
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(
    outputPath,
    PNG.sync.write(png, { colorType: 0, inputColorType: 0, inputHasAlpha: false }),
  );
}
