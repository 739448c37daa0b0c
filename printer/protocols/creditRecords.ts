import { readUint16Le } from '../bytes';
import type { ParsedRecord } from '../PrinterProtocol';

const CREDIT_RECORD = 0x01;
const MAX_WRITE_SIZE_RECORD = 0x02;

/** Parses the flow control records that Phomemo and PeriPage printers send on `FF03`. */
export function parseCreditRecord(bytes: Uint8Array): ParsedRecord | null {
  if (bytes[0] === CREDIT_RECORD) {
    return bytes.length < 2 ? null : { byteCount: 2, event: { type: 'credit', count: bytes[1] } };
  }
  if (bytes[0] === MAX_WRITE_SIZE_RECORD) {
    if (bytes.length < 3) return null;
    return { byteCount: 3, event: { type: 'maxWriteSize', byteCount: readUint16Le(bytes, 1) } };
  }
  return { byteCount: 1 };
}
