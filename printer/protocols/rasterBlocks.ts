import type { MonoBitmap } from '@/types/bitmap';
import { BYTES_PER_ROW } from '@/utils/stripGeometry';

import { concatBytes, encodeUint16Le, parseHex } from '../bytes';
import type { RasterPacket } from '../PrinterProtocol';

/** `GS v 0` at normal scale with 48 bytes per row. The row count follows. */
const BLOCK_HEADER = parseHex('1D 76 30 00 30 00');

/** Encodes `bitmap` as ESC/POS raster blocks of at most `maxRowCount` rows. */
export function* encodeRasterBlocks(
  bitmap: MonoBitmap,
  maxRowCount = 255,
): Generator<RasterPacket> {
  for (let rowIndex = 0; rowIndex < bitmap.rowCount; rowIndex += maxRowCount) {
    const rowCount = Math.min(maxRowCount, bitmap.rowCount - rowIndex);
    const offset = rowIndex * BYTES_PER_ROW;
    const rows = bitmap.bytes.subarray(offset, offset + rowCount * BYTES_PER_ROW);
    yield { bytes: concatBytes([BLOCK_HEADER, encodeUint16Le(rowCount), rows]), rowCount };
  }
}
