import { expandUuid } from '../BleTransport';
import { parseHex } from '../bytes';
import type { PrinterEvent, PrinterProtocol } from '../PrinterProtocol';
import { type PrinterSession, REPLY_TIMEOUT_MS } from '../PrinterSession';
import { isHeadStopped } from '../printerStatus';
import { parseCreditRecord } from './creditRecords';
import { encodeRasterBlocks } from './rasterBlocks';

const INITIALIZE = parseHex('1B 40');
const DENSITY_COMMANDS = { 1: '1F 11 02 01', 2: '1F 11 02 02', 3: '1F 11 02 04' };
const M02_SETUP = parseHex('1F 11 37 64  1F 11 0B  1F 11 35 00');
/** Battery, paper, cover and temperature. */
const STATUS_QUERIES = ['1F 11 08', '1F 11 11', '1F 11 12', '1F 11 13'].map(parseHex);
const FEED_UNIT_MM = 2;
const DEFAULT_FEED_LENGTH_MM = 8;
/** The first subscription can open a system pairing prompt. */
const PAIRING_TIMEOUT_MS = 6000;

const STATUS_RECORD = 0x1a;
const DEFAULT_RECORD_SIZE = 3;
const RECORD_SIZES: Partial<Record<number, number>> = { 0x07: 5, 0x08: 17, 0x0d: 14, 0x3b: 7 };
const LOW_BATTERY_PERCENTS: Partial<Record<number, number>> = {
  0xa1: 10,
  0xa2: 5,
  0xa3: 3,
  0xa4: 0,
};

function decodeRecord(kind: number, value: number): PrinterEvent | undefined {
  switch (kind) {
    case 0x03:
      return { type: 'status', status: { isOverheated: value === 0xa9 } };
    case 0x04: {
      const batteryPercent = value <= 100 ? value : (LOW_BATTERY_PERCENTS[value] ?? null);
      return { type: 'status', status: { batteryPercent } };
    }
    case 0x05:
      return { type: 'status', status: { isCoverOpen: value === 0x99 } };
    case 0x06:
      return { type: 'status', status: { isPaperOut: value === 0x88 } };
    case 0x0b:
      return value === 0xb8 ? { type: 'jobFailed' } : undefined;
    case 0x0f:
      return { type: value === 0x0c ? 'jobComplete' : 'jobFailed' };
    default:
      return undefined;
  }
}

function encodeFeed(lengthMm: number): Uint8Array {
  return new Uint8Array([0x1b, 0x64, Math.round(lengthMm / FEED_UNIT_MM)]);
}

async function queryStatus(session: PrinterSession, firstTimeoutMs?: number): Promise<boolean> {
  const [firstQuery, ...otherQueries] = STATUS_QUERIES;
  if (!(await session.requestEvent(firstQuery, 'status', firstTimeoutMs))) return false;
  for (const query of otherQueries) await session.requestEvent(query, 'status');
  return true;
}

/** Creates the protocol of the Phomemo T02 or M02 model that advertises `name`. */
export function createPhomemoProtocol(name: string): PrinterProtocol {
  const setupCommands = /M02|^Mr\.in/.test(name) ? [M02_SETUP] : [];
  return {
    gattProfiles: [
      {
        serviceUuid: expandUuid('ff00'),
        commandUuid: expandUuid('ff02'),
        notifyUuids: [expandUuid('ff01'), expandUuid('ff03')],
      },
    ],
    limits: { maxChunkSize: 128, bytesPerSecond: 6400, extraCreditCount: 7 },
    defaultFeedLengthMm: DEFAULT_FEED_LENGTH_MM,
    isReplyOptional: true,

    parseRecord(bytes) {
      if (bytes[0] !== STATUS_RECORD) return parseCreditRecord(bytes);
      const byteCount = RECORD_SIZES[bytes[1]] ?? DEFAULT_RECORD_SIZE;
      if (bytes.length < byteCount) return null;
      return { byteCount, event: decodeRecord(bytes[1], bytes[2]) };
    },

    probePrinter: (session) => queryStatus(session, PAIRING_TIMEOUT_MS),
    queryStatus,

    async printJob(transfer, { bitmap, density, feedLengthMm }) {
      const densityCommand = parseHex(DENSITY_COMMANDS[density]);
      await transfer.session.writeCommands(INITIALIZE, densityCommand, ...setupCommands);
      await transfer.sendRaster(encodeRasterBlocks(bitmap));
      return transfer.requestCompletion(encodeFeed(feedLengthMm));
    },

    // Consumes the completion record of the buffered rows, so that it cannot confirm the next job.
    async abortJob(session) {
      await session.requestEvent(
        encodeFeed(DEFAULT_FEED_LENGTH_MM),
        'jobComplete',
        session.flowControl.estimateRemainingPrintMs() + REPLY_TIMEOUT_MS,
        () => isHeadStopped(session.status),
      );
    },
  };
}
