import { hasPrefix, readUint16Le } from '../bytes';
import { computeCrc8 } from '../checksums';
import type { ParsedRecord, PrinterEvent } from '../PrinterProtocol';

// Cat and MXW01 frames: prefix (2), command, direction, length (u16le), payload, CRC-8, FF.
const HEADER_SIZE = 6;
const TRAILER_SIZE = 2;
/** A longer declared length means that the prefix matched by accident. */
const MAX_REPLY_PAYLOAD_SIZE = 64;

export function encodeFrame(
  prefix: Uint8Array,
  command: number,
  payload: ArrayLike<number>,
): Uint8Array {
  const frame = new Uint8Array(HEADER_SIZE + payload.length + TRAILER_SIZE);
  frame.set(prefix);
  frame[2] = command;
  frame[4] = payload.length;
  frame.set(payload, HEADER_SIZE);
  frame[frame.length - 2] = computeCrc8(payload);
  frame[frame.length - 1] = 0xff;
  return frame;
}

/** Parses a reply by its length. Trailers vary between firmware versions, so they are skipped. */
export function parseFrame(
  bytes: Uint8Array,
  prefix: Uint8Array,
  decodePayload: (command: number, payload: Uint8Array) => PrinterEvent | undefined,
): ParsedRecord | null {
  if (!hasPrefix(bytes, prefix.subarray(0, bytes.length))) return { byteCount: 1 };
  if (bytes.length < HEADER_SIZE) return null;
  const payloadSize = readUint16Le(bytes, 4);
  if (payloadSize > MAX_REPLY_PAYLOAD_SIZE) return { byteCount: 1 };
  const byteCount = HEADER_SIZE + payloadSize;
  if (bytes.length < byteCount) return null;
  return { byteCount, event: decodePayload(bytes[2], bytes.subarray(HEADER_SIZE, byteCount)) };
}
