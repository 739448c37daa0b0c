import { parseHex, readUint16Le, reverseBits } from '@/printer/bytes';
import { BYTES_PER_ROW } from '@/utils/stripGeometry';

import {
  createWatermarkListener,
  type FakeModel,
  type FirmwareHost,
  INCOMPLETE,
} from './FakeModel';
import { executeFrame, type FrameHandlers, ignoreCommand } from './frameDecoder';

const PREFIX = [0x22, 0x21];
const PAUSE_RECORD = parseHex('22 21 AE 00 01 00 00 00');
const RESUME_RECORD = parseHex('22 21 AE 00 01 00 10 00');
const HEAD_TEMPERATURE_CELSIUS = 25;

/** Replies have no checksum, as in published captures. */
function sendFrame(host: FirmwareHost, command: number, payload: number[]): void {
  host.sendNotification('ae02', [...PREFIX, command, 0, payload.length, 0, ...payload, 0]);
}

function sendStatus(host: FirmwareHost): void {
  const { isPaperOut, isCoverOpen, isOverheated, batteryPercent } = host.condition;
  const errorCode = isPaperOut || isCoverOpen ? 0x01 : isOverheated ? 0x04 : 0;
  const state = host.engine.isBusy() ? 1 : 0;
  const errorFields = [errorCode ? 1 : 0, errorCode];
  sendFrame(host, 0xa1, [state, 0, 0, batteryPercent, HEAD_TEMPERATURE_CELSIUS, 0, ...errorFields]);
}

export const mxw01Model: FakeModel = {
  serviceUuid: 'ae30',
  writeUuids: ['ae01', 'ae03'],
  notifyUuids: ['ae02'],
  bufferCapacity: 8192,
  createFirmware(host) {
    const { engine } = host;
    let remainingRowCount = 0;
    const handlers: FrameHandlers = {
      0xa1: () => sendStatus(host),
      0xa2: ignoreCommand,
      0xa9: (payload) => {
        sendFrame(host, 0xa9, [engine.isBusy() ? 1 : 0]);
        if (engine.isBusy()) return;
        remainingRowCount = readUint16Le(payload, 0);
        engine.startJob();
      },
      0xac: () => engine.abortJobs(),
      0xad: () => {
        if (remainingRowCount !== 0) host.reportViolation(`${remainingRowCount} rows are missing.`);
        engine.endJob(() => sendFrame(host, 0xaa, [0, 0, 0]));
      },
    };
    return {
      executeCommand(bytes, shortUuid) {
        if (shortUuid === 'ae01') return executeFrame(host, bytes, PREFIX, handlers);
        if (bytes.length < BYTES_PER_ROW) return INCOMPLETE;
        remainingRowCount--;
        engine.addRow(reverseBits(bytes.subarray(0, BYTES_PER_ROW)));
        return BYTES_PER_ROW;
      },
      handleConditionChange: () => sendStatus(host),
      handleBufferChange: createWatermarkListener(engine, (isPaused) =>
        host.sendNotification('ae02', isPaused ? PAUSE_RECORD : RESUME_RECORD),
      ),
    };
  },
};
