import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useMemo } from 'react';

import { concatBytes } from '@/printer/bytes';
import { BYTES_PER_ROW, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

const BMP_SIGNATURE = [0x42, 0x4d];
const BMP_HEADER_SIZE = 62;

/** Encodes a 1-bit BMP, whose rows have the same layout as the printer's, from bottom to top. */
function encodeBmp(rows: Uint8Array[]): Uint8Array {
  const fileHeader = [BMP_HEADER_SIZE + rows.length * BYTES_PER_ROW, 0, BMP_HEADER_SIZE];
  const planeCountAndBitDepth = 0x0001_0001;
  const infoHeader = [40, STRIP_WIDTH_DOTS, rows.length, planeCountAndBitDepth, 0, 0, 0, 0, 0, 0];
  const palette = [0xffffff, 0x000000];
  const header = new Uint32Array([...fileHeader, ...infoHeader, ...palette]);
  return concatBytes([BMP_SIGNATURE, new Uint8Array(header.buffer), ...[...rows].reverse()]);
}

interface PrintoutImageProps {
  /** The fake printer appends to this array, so `rowCount` signals a change. */
  rows: Uint8Array[];
  rowCount: number;
}

export default function PrintoutImage({ rows, rowCount }: PrintoutImageProps) {
  const uri = useMemo(
    () => `data:image/bmp;base64,${fromByteArray(encodeBmp(rows.slice(0, rowCount)))}`,
    [rows, rowCount],
  );
  return (
    <Image
      source={{ uri }}
      alt="Fake printer output"
      cachePolicy="none"
      style={{
        width: '100%',
        maxWidth: STRIP_WIDTH_DOTS,
        aspectRatio: STRIP_WIDTH_DOTS / rowCount,
      }}
    />
  );
}
