import {
  BinaryBitmap,
  Code128Reader,
  DecodeHintType,
  EAN13Reader,
  HybridBinarizer,
  QRCodeReader,
  RGBLuminanceSource,
} from '@zxing/library';

import { unpackBitmap } from '@/raster/bitmap';
import type { MonoBitmap } from '@/types/bitmap';
import type { BarcodeFormat } from '@/types/strip';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

const READERS = { qr: QRCodeReader, code128: Code128Reader, ean13: EAN13Reader };

/** Reads a code from a strip's dots with ZXing. `isSideways` scans along the paper. */
export function decodeBarcode(
  bitmap: MonoBitmap,
  format: BarcodeFormat,
  isSideways = false,
): string {
  const { rowCount } = bitmap;
  const pixels = new Uint8ClampedArray(unpackBitmap(bitmap));
  const getTransposedPixel = (_: number, index: number) =>
    pixels[(index % rowCount) * STRIP_WIDTH_DOTS + Math.floor(index / rowCount)];
  const source = isSideways
    ? new RGBLuminanceSource(pixels.map(getTransposedPixel), rowCount, STRIP_WIDTH_DOTS)
    : new RGBLuminanceSource(pixels, STRIP_WIDTH_DOTS, rowCount);
  const hints = new Map([[DecodeHintType.TRY_HARDER, true]]);
  return new READERS[format]()
    .decode(new BinaryBitmap(new HybridBinarizer(source)), hints)
    .getText();
}
