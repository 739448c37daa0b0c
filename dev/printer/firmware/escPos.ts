import type { FakeModel } from './FakeModel';
import { createStreamDecoder } from './streamDecoder';

export const escPosModel: FakeModel = {
  serviceUuid: '18f0',
  writeUuids: ['2af1'],
  notifyUuids: ['2af0'],
  isWritableWithResponse: true,
  bufferCapacity: 40_960,
  createFirmware(host) {
    const sendStatus = (flags: number) => host.sendNotification('2af0', [0x12 | flags]);
    return {
      executeCommand: createStreamDecoder(host, [
        { opcodeHex: '1B 40', executeCommand: () => host.engine.startJob() },
        {
          opcodeHex: '10 04 02',
          executeCommand: () => sendStatus(host.condition.isCoverOpen ? 0x04 : 0),
        },
        {
          opcodeHex: '10 04 04',
          executeCommand: () => sendStatus(host.condition.isPaperOut ? 0x6c : 0),
        },
      ]),
    };
  },
};
