import type { MonoBitmap } from '@/types/bitmap';
import { BYTES_PER_ROW, DOTS_PER_MM } from '@/utils/stripGeometry';

import { expandUuid } from '../BleTransport';
import { encodeUint16Le, hasPrefix, parseHex, reverseBits } from '../bytes';
import type { JobTransfer } from '../JobTransfer';
import { PrinterError } from '../PrinterError';
import type { PrinterEvent, PrinterProtocol, RasterPacket } from '../PrinterProtocol';
import { getRow } from '../rasterRows';
import { encodeFrame, parseFrame } from './frames';

const PREFIX = parseHex('22 21');
const Command = {
  status: 0xa1,
  intensity: 0xa2,
  printRequest: 0xa9,
  jobComplete: 0xaa,
  cancel: 0xac,
  endOfData: 0xad,
};
const STATUS_QUERY = encodeFrame(PREFIX, Command.status, [0]);
const INTENSITIES = { 1: 88, 2: 93, 3: 98 };
const MIN_ROW_COUNT = 90;

const PrintRequestResult = { accepted: 0, busy: 1 };
const PRINT_REQUEST_TIMEOUT_MS = 5000;
const PRINT_REQUEST_RETRY_DELAY_MS = 400;
const MAX_PRINT_REQUEST_COUNT = 25;

const PAUSE_RECORDS = ['2221AE0101001070FF', '2221AE0001000000', '2221A800010020E0FF', 'AA01'];
const RESUME_RECORDS = ['2221AE0101000000FF', '2221AE0001001000', '2221A80001003090FF', 'AA00'];
/** Firmware versions differ, and some send the cat protocol's frames. */
const FLOW_CONTROL_RECORDS = [
  ...[...PAUSE_RECORDS, '5178AE0101001070FF'].map((hex) => [parseHex(hex), 'pause'] as const),
  ...[...RESUME_RECORDS, '5178AE0101000000FF'].map((hex) => [parseHex(hex), 'resume'] as const),
];

function decodePayload(command: number, payload: Uint8Array): PrinterEvent | undefined {
  if (command === Command.printRequest) return { type: 'reply', bytes: payload };
  if (command === Command.jobComplete) return { type: 'jobComplete' };
  if (command !== Command.status || payload.length < 4) return undefined;
  const errorCode = payload[6] ? payload[7] : 0;
  const status = {
    isBusy: payload[0] !== 0,
    batteryPercent: Math.min(100, payload[3]),
    isPaperOut: errorCode === 0x01 || errorCode === 0x09,
    isOverheated: errorCode === 0x04,
    isBatteryLow: errorCode === 0x08,
  };
  return { type: 'status', status };
}

async function requestPrint(transfer: JobTransfer, rowCount: number): Promise<void> {
  const payload = [...encodeUint16Le(rowCount), BYTES_PER_ROW, 0];
  const request = encodeFrame(PREFIX, Command.printRequest, payload);
  for (let attemptCount = 1; ; attemptCount++) {
    const reply = await transfer.requestEvent(request, 'reply', PRINT_REQUEST_TIMEOUT_MS);
    if (!reply) throw new PrinterError('noResponse', 'The print request was not answered.');
    const [result] = reply.bytes;
    if (result === PrintRequestResult.accepted) return;
    if (result !== PrintRequestResult.busy || attemptCount === MAX_PRINT_REQUEST_COUNT) {
      throw new PrinterError('rejected', `The print request returned result ${result}.`);
    }
    await transfer.waitForDuration(PRINT_REQUEST_RETRY_DELAY_MS);
  }
}

function* encodeRows(bitmap: MonoBitmap, rowCount: number): Generator<RasterPacket> {
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    yield { bytes: reverseBits(getRow(bitmap, rowIndex)), rowCount: 1 };
  }
}

export const mxw01Protocol: PrinterProtocol = {
  gattProfiles: [
    {
      serviceUuid: expandUuid('ae30'),
      commandUuid: expandUuid('ae01'),
      rasterUuid: expandUuid('ae03'),
      notifyUuids: [expandUuid('ae02')],
    },
  ],
  limits: { maxChunkSize: 144, chunkAlignment: BYTES_PER_ROW, bytesPerSecond: 6000 },
  // The printer advances to its tear edge by itself.
  defaultFeedLengthMm: 0,

  parseRecord(bytes) {
    for (const [record, type] of FLOW_CONTROL_RECORDS) {
      if (hasPrefix(bytes, record)) return { byteCount: record.length, event: { type } };
    }
    const isIncomplete = FLOW_CONTROL_RECORDS.some(([record]) => hasPrefix(record, bytes));
    return isIncomplete ? null : parseFrame(bytes, PREFIX, decodePayload);
  },

  async queryStatus(session) {
    return (await session.requestEvent(STATUS_QUERY, 'status')) !== undefined;
  },

  async printJob(transfer, { bitmap, density, feedLengthMm }) {
    const rowCount = Math.max(MIN_ROW_COUNT, bitmap.rowCount + feedLengthMm * DOTS_PER_MM);
    const intensityCommand = encodeFrame(PREFIX, Command.intensity, [INTENSITIES[density]]);
    await transfer.session.writeCommands(intensityCommand);
    await transfer.requireIdle(STATUS_QUERY);
    await requestPrint(transfer, rowCount);
    await transfer.sendRaster(encodeRows(bitmap, rowCount));
    return transfer.requestCompletion(encodeFrame(PREFIX, Command.endOfData, [0]));
  },

  abortJob: (session) => session.writeCommands(encodeFrame(PREFIX, Command.cancel, [0])),
};
