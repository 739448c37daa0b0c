import { readUint16Le } from '@/printer/bytes';
import { computeCrc8 } from '@/printer/checksums';

import { type FirmwareHost, INCOMPLETE } from './FakeModel';

export type FrameHandlers = Partial<Record<number, (payload: Uint8Array) => void>>;

export const FRAME_OVERHEAD = 8;

/** Executes one cat or MXW01 frame. A frame with another prefix is a probe, and is ignored. */
export function executeFrame(
  host: FirmwareHost,
  bytes: Uint8Array,
  prefix: number[],
  handlers: FrameHandlers,
): number {
  const byteCount = FRAME_OVERHEAD + readUint16Le(bytes, 4);
  if (bytes.length < byteCount) return INCOMPLETE;
  if (bytes[0] !== prefix[0] || bytes[1] !== prefix[1]) return byteCount;
  const payload = bytes.subarray(6, byteCount - 2);
  const handler = handlers[bytes[2]];
  const isTrailerValid =
    bytes[byteCount - 2] === computeCrc8(payload) && bytes[byteCount - 1] === 0xff;
  if (handler && isTrailerValid) handler(payload);
  else host.reportViolation(`Invalid frame with command 0x${bytes[2].toString(16)}.`);
  return byteCount;
}

export function ignoreCommand(): void {
  // The command is valid and does not affect the dots.
}
