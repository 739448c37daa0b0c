import type { MonoBitmap } from '@/types/bitmap';
import { BYTES_PER_ROW, DOTS_PER_MM } from '@/utils/stripGeometry';

import { expandUuid } from '../BleTransport';
import { hasBits, parseHex } from '../bytes';
import type { PrinterProtocol, RasterPacket } from '../PrinterProtocol';
import { encodeRasterBlocks } from './rasterBlocks';

const INITIALIZE = parseHex('1B 40');
const COVER_QUERY = parseHex('10 04 02');
const PAPER_QUERY = parseHex('10 04 04');
const STATUS_TIMEOUT_MS = 1000;
const COMPLETION_MARGIN_MS = 2000;

/** Nothing is reported unsolicited, so a paper query follows each block if `reportsPaper`. */
function* encodeBlocks(bitmaps: MonoBitmap[], reportsPaper: boolean): Generator<RasterPacket> {
  for (const bitmap of bitmaps) {
    for (const block of encodeRasterBlocks(bitmap)) {
      yield block;
      if (reportsPaper) yield { bytes: PAPER_QUERY, rowCount: 0 };
    }
  }
}

export const escPosProtocol: PrinterProtocol = {
  gattProfiles: [
    {
      serviceUuid: expandUuid('18f0'),
      commandUuid: expandUuid('2af1'),
      notifyUuids: [expandUuid('2af0')],
    },
    // The transparent UART service of ISSC modules.
    {
      serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
      commandUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
      notifyUuids: ['49535343-1e4d-4bd9-ba61-23c647249616'],
    },
  ],
  limits: { maxChunkSize: 100, bytesPerSecond: 5000, prefersWriteWithResponse: true },
  defaultFeedLengthMm: 12,
  isReplyOptional: true,

  parseRecord([value], { pendingCommand }) {
    const isStatusByte = (value & 0x93) === 0x12;
    if (!isStatusByte) return { byteCount: 1 };
    const status =
      pendingCommand === COVER_QUERY
        ? { isCoverOpen: hasBits(value, 0x04) }
        : { isPaperOut: hasBits(value, 0x60) };
    return { byteCount: 1, event: { type: 'status', status } };
  },

  async queryStatus(session) {
    if (!(await session.requestEvent(PAPER_QUERY, 'status', STATUS_TIMEOUT_MS))) return false;
    await session.requestEvent(COVER_QUERY, 'status', STATUS_TIMEOUT_MS);
    return true;
  },

  async printJob(transfer, { bitmap, feedLengthMm }) {
    const { session } = transfer;
    // Some models have no dot feed command, so the feed is blank rows.
    const rowCount = feedLengthMm * DOTS_PER_MM;
    const feed = { rowCount, bytes: new Uint8Array(rowCount * BYTES_PER_ROW) };
    await session.writeCommands(INITIALIZE);
    await transfer.sendRaster(encodeBlocks([bitmap, feed], session.status.isPaperOut !== null));
    await transfer.waitForDuration(
      session.flowControl.estimateRemainingPrintMs() + COMPLETION_MARGIN_MS,
    );
    return false;
  },

  // Between blocks the printer is already waiting for a command.
  abortJob: () => Promise.resolve(),
};
