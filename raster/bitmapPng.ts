import type { MonoBitmap } from '@/types/bitmap';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { unpackBitmap } from './bitmap';
import { createSkiaImage } from './grayImage';
import type { RasterContext } from './rasterContext';

/** Encodes a bitmap as a PNG with one pixel per dot. */
export function encodeBitmapPng(context: RasterContext, bitmap: MonoBitmap): Uint8Array {
  const pixels = unpackBitmap(bitmap);
  const image = createSkiaImage(context, {
    width: STRIP_WIDTH_DOTS,
    height: bitmap.rowCount,
    pixels,
  });
  const bytes = image.encodeToBytes(context.enums.ImageFormat.PNG);
  image.dispose();
  return bytes;
}
