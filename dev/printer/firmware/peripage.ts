import type { FakeModel } from './FakeModel';
import { createStreamDecoder } from './streamDecoder';

const INITIAL_CREDIT_COUNT = 4;
const MAX_WRITE_SIZE = 100;

export const peripageModel: FakeModel = {
  serviceUuid: 'ff00',
  writeUuids: ['ff02'],
  notifyUuids: ['ff01', 'ff03'],
  bufferCapacity: 4096,
  createFirmware(host) {
    const { engine } = host;
    let spentCreditCount = 0;
    const sendReply = (...bytes: number[]) => host.sendNotification('ff01', bytes);

    function sendState() {
      const { isPaperOut, isOverheated } = host.condition;
      sendReply((engine.isBusy() ? 0x01 : 0) | (isPaperOut ? 0x04 : 0) | (isOverheated ? 0x10 : 0));
    }

    function returnCredits() {
      if (spentCreditCount === 0 || engine.getFillRatio() > 0.5) return;
      host.sendNotification('ff03', [0x01, spentCreditCount]);
      spentCreditCount = 0;
    }

    return {
      executeCommand: createStreamDecoder(host, [
        { opcodeHex: '10 FF 10 00', argumentSize: 1, executeCommand: () => sendReply(0x4f, 0x4b) },
        { opcodeHex: '10 FF FE 01', argumentSize: 12, executeCommand: () => engine.startJob() },
        {
          opcodeHex: '1B 4A',
          argumentSize: 1,
          executeCommand: ([rowCount]) => engine.addFeed(rowCount),
        },
        { opcodeHex: '10 FF FE 45', executeCommand: () => engine.endJob(() => sendReply(0xaa)) },
        {
          opcodeHex: '10 FF 50 F1',
          executeCommand: () => sendReply(0, host.condition.batteryPercent),
        },
        { opcodeHex: '10 FF 40', executeCommand: sendState },
      ]),
      handleWrite(bytes) {
        if (bytes.length > MAX_WRITE_SIZE) host.reportViolation(`Write of ${bytes.length} bytes.`);
        if (++spentCreditCount > INITIAL_CREDIT_COUNT)
          host.reportViolation('Write without credit.');
        returnCredits();
      },
      handleSubscription(shortUuid) {
        if (shortUuid !== 'ff03') return;
        host.sendNotification('ff03', [0x01, INITIAL_CREDIT_COUNT, 0x02, MAX_WRITE_SIZE, 0]);
      },
      handleBufferChange: returnCredits,
      handleConditionChange() {
        const { isPaperOut, isCoverOpen, isOverheated } = host.condition;
        if (isPaperOut) sendReply(0xff, 1);
        if (isOverheated) sendReply(0xff, 3);
        sendReply(0xff, isCoverOpen ? 2 : 5);
      },
    };
  },
};
