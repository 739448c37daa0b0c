import { hasPrefix, parseHex, readUint16Le } from '@/printer/bytes';
import { BYTES_PER_ROW } from '@/utils/stripGeometry';

import { type FirmwareHost, INCOMPLETE } from './FakeModel';

export interface StreamCommand {
  opcodeHex: string;
  argumentSize?: number;
  executeCommand?: (argument: Uint8Array) => void;
}

/** Creates a decoder of `commands` and raster blocks. Within a block every byte is image data. */
export function createStreamDecoder(host: FirmwareHost, commands: StreamCommand[]) {
  let remainingRowCount = 0;
  const rasterBlockCommand: StreamCommand = {
    opcodeHex: '1D 76 30 00 30 00',
    argumentSize: 2,
    executeCommand: (argument) => (remainingRowCount = readUint16Le(argument, 0)),
  };
  const entries = [rasterBlockCommand, ...commands].map((command) => ({
    ...command,
    opcode: parseHex(command.opcodeHex),
  }));

  return (bytes: Uint8Array): number => {
    if (remainingRowCount > 0) {
      if (bytes.length < BYTES_PER_ROW) return INCOMPLETE;
      remainingRowCount--;
      host.engine.addRow(bytes.slice(0, BYTES_PER_ROW));
      return BYTES_PER_ROW;
    }
    const entry = entries.find(({ opcode }) => hasPrefix(bytes, opcode.subarray(0, bytes.length)));
    if (!entry) {
      host.reportViolation(`Unknown command that starts with 0x${bytes[0].toString(16)}.`);
      return 1;
    }
    const byteCount = entry.opcode.length + (entry.argumentSize ?? 0);
    if (bytes.length < byteCount) return INCOMPLETE;
    entry.executeCommand?.(bytes.subarray(entry.opcode.length, byteCount));
    return byteCount;
  };
}
