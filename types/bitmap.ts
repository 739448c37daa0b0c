/** A 1-bit image 384 dots wide: 48 bytes per row, most significant bit first, 1 = black. */
export interface MonoBitmap {
  rowCount: number;
  bytes: Uint8Array;
}
