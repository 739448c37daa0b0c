import type { RasterPacket } from './PrinterProtocol';

/**
 * Repacks `packets` into chunks of `chunkSize` bytes, each with its fractional share of the rows.
 * Once `shouldStop` returns true, the output ends at the next packet boundary.
 */
export function* splitIntoChunks(
  packets: Iterable<RasterPacket>,
  chunkSize: number,
  shouldStop: () => boolean,
): Generator<RasterPacket> {
  let bytes = new Uint8Array(chunkSize);
  let byteCount = 0;
  let rowCount = 0;
  for (const packet of packets) {
    if (shouldStop()) break;
    let offset = 0;
    while (offset < packet.bytes.length) {
      const part = packet.bytes.subarray(offset, offset + chunkSize - byteCount);
      bytes.set(part, byteCount);
      offset += part.length;
      byteCount += part.length;
      rowCount += (packet.rowCount * part.length) / packet.bytes.length;
      if (byteCount === chunkSize) {
        yield { bytes, rowCount };
        bytes = new Uint8Array(chunkSize);
        byteCount = 0;
        rowCount = 0;
      }
    }
  }
  if (byteCount > 0) yield { bytes: bytes.subarray(0, byteCount), rowCount };
}
