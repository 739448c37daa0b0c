import type { PrinterStatus } from '@/types/printer';
import { DOTS_PER_MM } from '@/utils/stripGeometry';

import { expandUuid } from '../BleTransport';
import { concatBytes, hasBits, parseHex } from '../bytes';
import type { PrinterProtocol } from '../PrinterProtocol';
import { type PrinterSession, REPLY_TIMEOUT_MS } from '../PrinterSession';
import { parseCreditRecord } from './creditRecords';
import { encodeRasterBlocks } from './rasterBlocks';

const CREDIT_UUID = expandUuid('ff03');

const SET_DENSITY = parseHex('10 FF 10 00');
const START_JOB = concatBytes([parseHex('10 FF FE 01'), new Uint8Array(12)]);
const FEED_ROWS = parseHex('1B 4A');
const END_JOB = parseHex('10 FF FE 45');
const BATTERY_QUERY = parseHex('10 FF 50 F1');
const STATE_QUERY = parseHex('10 FF 40');

const JOB_COMPLETE_RECORD = 0xaa;
const ALERT_RECORD = 0xff;
const ALERTS: Partial<Record<number, Partial<PrinterStatus>>> = {
  1: { isPaperOut: true },
  2: { isCoverOpen: true },
  3: { isOverheated: true },
  4: { isBatteryLow: true },
  5: { isCoverOpen: false },
};

async function queryStatus(session: PrinterSession): Promise<boolean> {
  const battery = await session.requestEvent(BATTERY_QUERY, 'reply');
  if (!battery) return false;
  session.updateStatus({ batteryPercent: Math.min(100, battery.bytes[1]) });
  const state = await session.requestEvent(STATE_QUERY, 'reply');
  if (state) {
    const [flags] = state.bytes;
    session.updateStatus({
      isBusy: hasBits(flags, 0x01),
      isPaperOut: hasBits(flags, 0x04),
      isBatteryLow: hasBits(flags, 0x08),
      isOverheated: hasBits(flags, 0x10),
    });
  }
  return true;
}

export const peripageProtocol: PrinterProtocol = {
  gattProfiles: [
    {
      serviceUuid: expandUuid('ff00'),
      commandUuid: expandUuid('ff02'),
      notifyUuids: [expandUuid('ff01'), CREDIT_UUID],
    },
  ],
  limits: { maxChunkSize: 100, bytesPerSecond: Infinity, hasCreditBackpressure: true },
  defaultFeedLengthMm: 12,

  parseRecord(bytes, { characteristicUuid, pendingCommand }) {
    if (characteristicUuid === CREDIT_UUID) return parseCreditRecord(bytes);
    if (bytes[0] === JOB_COMPLETE_RECORD) return { byteCount: 1, event: { type: 'jobComplete' } };
    if (bytes[0] === ALERT_RECORD) {
      if (bytes.length < 2) return null;
      const status = ALERTS[bytes[1]];
      return { byteCount: 2, event: status && { type: 'status', status } };
    }
    if (pendingCommand !== BATTERY_QUERY && pendingCommand !== STATE_QUERY) return { byteCount: 1 };
    const byteCount = pendingCommand === BATTERY_QUERY ? 2 : 1;
    if (bytes.length < byteCount) return null;
    return { byteCount, event: { type: 'reply', bytes: bytes.subarray(0, byteCount) } };
  },

  async probePrinter(session) {
    const hasCredits = await session.waitUntil(() => session.hasEvent('credit'), REPLY_TIMEOUT_MS);
    // If the first grant was lost, this command starts the notifications.
    if (!hasCredits) await session.writeCommands(START_JOB);
    return queryStatus(session);
  },
  queryStatus,

  async printJob(transfer, { bitmap, density, feedLengthMm }) {
    await transfer.session.writeCommands(concatBytes([SET_DENSITY, [density - 1]]));
    await transfer.session.writeCommands(START_JOB);
    // Block boundaries print as horizontal lines, so the image is one block.
    await transfer.sendRaster(encodeRasterBlocks(bitmap, bitmap.rowCount));
    const endCommands = concatBytes([FEED_ROWS, [feedLengthMm * DOTS_PER_MM], END_JOB]);
    const isConfirmed = await transfer.requestCompletion(endCommands);
    // The completion record also arrives when no paper moved.
    await queryStatus(transfer.session);
    transfer.throwIfInterrupted();
    return isConfirmed;
  },
};
