import { readUint16Le, reverseBits } from '@/printer/bytes';
import { computeCrc8 } from '@/printer/checksums';
import { BYTES_PER_ROW, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { createWatermarkListener, type FakeModel, type FirmwareHost } from './FakeModel';
import { executeFrame, FRAME_OVERHEAD, type FrameHandlers, ignoreCommand } from './frameDecoder';

const PREFIX = [0x51, 0x78];

function sendFrame(host: FirmwareHost, command: number, payload: number[]): void {
  const frame = [...PREFIX, command, 1, payload.length, 0, ...payload, computeCrc8(payload), 0xff];
  host.sendNotification('ae02', frame);
}

function sendStatus(host: FirmwareHost): void {
  const { isPaperOut, isCoverOpen, isOverheated, batteryPercent } = host.condition;
  const flags =
    (isPaperOut ? 0x01 : 0) |
    (isCoverOpen ? 0x02 : 0) |
    (isOverheated ? 0x04 : 0) |
    (batteryPercent < 20 ? 0x08 : 0) |
    (host.engine.isBusy() ? 0x80 : 0);
  sendFrame(host, 0xa3, [flags, 0, 35 + Math.floor((batteryPercent - 10) / 18)]);
}

function decodeRuns(host: FirmwareHost, runs: Uint8Array): Uint8Array {
  const row = new Uint8Array(BYTES_PER_ROW);
  let dotIndex = 0;
  for (const run of runs) {
    for (let count = run & 0x7f; count > 0; count--, dotIndex++) {
      row[dotIndex >> 3] |= (run & 0x80) >> (dotIndex & 7);
    }
  }
  if (dotIndex !== STRIP_WIDTH_DOTS) host.reportViolation(`The runs total ${dotIndex} dots.`);
  return row;
}

export const catModel: FakeModel = {
  serviceUuid: 'ae30',
  writeUuids: ['ae01', 'ae03'],
  notifyUuids: ['ae02'],
  bufferCapacity: 4096,
  createFirmware(host) {
    const { engine } = host;
    // MX firmware answers a status query at once; other firmware answers after the buffered rows.
    const answersWhilePrinting = host.name.startsWith('MX');
    const handlers: FrameHandlers = {
      0xa1: (payload) => engine.addFeed(payload.length === 2 ? readUint16Le(payload, 0) : 0),
      0xa2: (payload) => engine.addRow(reverseBits(payload), payload.length + FRAME_OVERHEAD),
      0xbf: (payload) => engine.addRow(decodeRuns(host, payload), payload.length + FRAME_OVERHEAD),
      0xa3: () => {
        engine.endJob();
        if (answersWhilePrinting) sendStatus(host);
        else engine.runAfterBufferedRows(() => sendStatus(host));
      },
      0xa4: () => engine.startJob(),
      0xa6: (payload) => {
        if (payload[0] === 0x05) engine.abortJobs();
      },
      0xaf: ignoreCommand,
      0xbd: ignoreCommand,
      0xbe: ignoreCommand,
      0xf2: ignoreCommand,
    };
    return {
      executeCommand: (bytes) => executeFrame(host, bytes, PREFIX, handlers),
      handleConditionChange: () => sendStatus(host),
      handleBufferChange: createWatermarkListener(engine, (isPaused) =>
        sendFrame(host, 0xae, [isPaused ? 0x10 : 0]),
      ),
    };
  },
};
