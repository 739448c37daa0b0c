import type { FakeModel } from './FakeModel';
import { createStreamDecoder } from './streamDecoder';

const ROWS_PER_FEED_UNIT = 16;

export const phomemoModel: FakeModel = {
  serviceUuid: 'ff00',
  writeUuids: ['ff02'],
  notifyUuids: ['ff03'],
  isWritableWithResponse: true,
  bufferCapacity: 40_960,
  createFirmware(host) {
    const { engine } = host;
    const sendRecord = (...bytes: number[]) => host.sendNotification('ff03', bytes);
    const sendBattery = () => sendRecord(0x1a, 0x04, host.condition.batteryPercent);
    const sendPaper = () => sendRecord(0x1a, 0x06, host.condition.isPaperOut ? 0x88 : 0x89);
    const sendCover = () => sendRecord(0x1a, 0x05, host.condition.isCoverOpen ? 0x99 : 0x98);
    const sendTemperature = () => sendRecord(0x1a, 0x03, host.condition.isOverheated ? 0xa9 : 0xa8);
    return {
      executeCommand: createStreamDecoder(host, [
        { opcodeHex: '1B 40', executeCommand: () => engine.startJob() },
        { opcodeHex: '1F 11 02', argumentSize: 1 },
        { opcodeHex: '1F 11 37 64' },
        { opcodeHex: '1F 11 0B' },
        { opcodeHex: '1F 11 35 00' },
        { opcodeHex: '1F 11 08', executeCommand: sendBattery },
        { opcodeHex: '1F 11 11', executeCommand: sendPaper },
        { opcodeHex: '1F 11 12', executeCommand: sendCover },
        { opcodeHex: '1F 11 13', executeCommand: sendTemperature },
        {
          opcodeHex: '1B 64',
          argumentSize: 1,
          executeCommand: ([unitCount]) => {
            engine.addFeed(unitCount * ROWS_PER_FEED_UNIT);
            engine.endJob(() => sendRecord(0x1a, 0x0f, 0x0c));
          },
        },
      ]),
      // A credit follows every write, even when the buffer is full.
      handleWrite: () => sendRecord(0x01, 1),
      handleSubscription: () => sendRecord(0x01, 1, 0x02, 182, 0),
      handleConditionChange() {
        [sendPaper, sendCover, sendTemperature, sendBattery].forEach((send) => send());
      },
    };
  },
};
