import type { MonoBitmap } from '@/types/bitmap';
import { DOTS_PER_MM } from '@/utils/stripGeometry';

import { ATT_HEADER_SIZE, expandUuid } from '../BleTransport';
import { concatBytes, encodeUint16Be, readUint16Be } from '../bytes';
import { computeCrc16 } from '../checksums';
import type { JobTransfer } from '../JobTransfer';
import { PrinterError } from '../PrinterError';
import type { PrinterEvent, PrinterProtocol, RasterPacket } from '../PrinterProtocol';
import { getRow } from '../rasterRows';

const MESSAGE_PREFIX = 0x5a;
const PACKET_PREFIX = 0x55;
const Message = {
  deviceInfo: 0x01,
  status: 0x02,
  job: 0x04,
  retransmit: 0x05,
  jobComplete: 0x06,
  packetInterval: 0x07,
  pause: 0x08,
  challenge: 0x0a,
  challengeResponse: 0x0b,
  density: 0x0c,
};
/** The bytes of each reply that carry meaning. Any that follow are skipped. */
const REPLY_SIZES: Partial<Record<number, number>> = {
  [Message.deviceInfo]: 10,
  [Message.status]: 7,
  [Message.retransmit]: 4,
  [Message.jobComplete]: 2,
  [Message.packetInterval]: 3,
  [Message.pause]: 2,
  [Message.challenge]: 2,
  [Message.challengeResponse]: 3,
};
const DENSITY_LEVELS = { 1: 1, 2: 3, 3: 5 };
const HANDSHAKE_PAYLOAD_SIZE = 10;
const PACKET_SIZE = 100;
const ROWS_PER_PACKET = 2;

function encodeMessage(message: number, payload: ArrayLike<number>): Uint8Array {
  return concatBytes([[MESSAGE_PREFIX, message], payload]);
}

function encodePacket(bitmap: MonoBitmap, packetIndex: number): RasterPacket {
  const rowIndex = packetIndex * ROWS_PER_PACKET;
  const header = [PACKET_PREFIX, ...encodeUint16Be(packetIndex)];
  const bytes = concatBytes([header, getRow(bitmap, rowIndex), getRow(bitmap, rowIndex + 1), [0]]);
  return { bytes, rowCount: ROWS_PER_PACKET };
}

function decodeReply(bytes: Uint8Array): PrinterEvent {
  switch (bytes[1]) {
    case Message.status: {
      const status = {
        batteryPercent: Math.min(100, bytes[2]),
        isPaperOut: bytes[3] !== 0,
        isOverheated: bytes[5] !== 0,
        isBatteryLow: bytes[6] !== 0,
      };
      return { type: 'status', status };
    }
    case Message.retransmit:
      return { type: 'retransmit', packetIndex: Math.max(0, readUint16Be(bytes, 2) - 1) };
    case Message.jobComplete:
      return { type: 'jobComplete' };
    case Message.packetInterval:
      return { type: 'rateLimit', bytesPerSecond: (PACKET_SIZE * 1000) / bytes[2] };
    case Message.pause:
      return { type: 'pause' };
    default:
      return { type: 'reply', bytes };
  }
}

/** Sends packets, and repeats those that the printer requests. Returns whether it confirmed. */
async function sendPackets(transfer: JobTransfer, bitmap: MonoBitmap, packetCount: number) {
  const { session } = transfer;
  const isComplete = () => session.hasEvent('jobComplete');
  let packetIndex = 0;
  do {
    packetIndex = session.takeEvent('retransmit')?.packetIndex ?? packetIndex;
    if (packetIndex < packetCount) await transfer.sendChunk(encodePacket(bitmap, packetIndex++));
    if (packetIndex >= packetCount) {
      const hasReply = () => isComplete() || session.hasEvent('retransmit');
      if (!(await transfer.waitUntil(hasReply, transfer.completionTimeoutMs))) return false;
    }
  } while (packetIndex < packetCount || !isComplete());
  return true;
}

export const lxD02Protocol: PrinterProtocol = {
  gattProfiles: [
    {
      serviceUuid: expandUuid('ffe6'),
      commandUuid: expandUuid('ffe1'),
      notifyUuids: [expandUuid('ffe2')],
    },
  ],
  limits: { maxChunkSize: PACKET_SIZE, bytesPerSecond: 5000 },
  defaultFeedLengthMm: 0,

  parseRecord(bytes) {
    if (bytes[0] !== MESSAGE_PREFIX) return { byteCount: 1 };
    if (bytes.length < 2) return null;
    const byteCount = REPLY_SIZES[bytes[1]];
    if (byteCount === undefined) return { byteCount: 1 };
    if (bytes.length < byteCount) return null;
    return { byteCount, event: decodeReply(bytes.subarray(0, byteCount)) };
  },

  async probePrinter(session) {
    const requestReply = (message: number, fillValue: number) => {
      const payload = new Uint8Array(HANDSHAKE_PAYLOAD_SIZE).fill(fillValue);
      return session.requestEvent(encodeMessage(message, payload), 'reply');
    };
    const deviceInfo = await requestReply(Message.deviceInfo, 0);
    if (!deviceInfo || !(await requestReply(Message.challenge, 0))) return false;
    // Every challenge byte is zero, so every response byte is the same.
    const macAddress = deviceInfo.bytes.subarray(4, 10);
    const responseByte = computeCrc16([0, ...macAddress]) >> 8;
    const result = await requestReply(Message.challengeResponse, responseByte);
    return result?.bytes[2] === 1;
  },

  // The printer has no status query: it sends its status unsolicited.
  queryStatus: () => Promise.resolve(true),

  async printJob(transfer, { bitmap, density, feedLengthMm }) {
    const { session } = transfer;
    const { mtu } = session.flowControl;
    if (mtu - ATT_HEADER_SIZE < PACKET_SIZE) {
      throw new PrinterError('mtuTooSmall', `MTU ${mtu} cannot carry ${PACKET_SIZE}-byte packets.`);
    }
    const packetCount = Math.ceil((bitmap.rowCount + feedLengthMm * DOTS_PER_MM) / ROWS_PER_PACKET);
    await session.writeCommands(encodeMessage(Message.density, [DENSITY_LEVELS[density]]));
    session.takeEvent('retransmit');
    await session.writeCommands(encodeMessage(Message.job, [...encodeUint16Be(packetCount), 0, 0]));
    session.takeEvent('jobComplete');
    const isConfirmed = await sendPackets(transfer, bitmap, packetCount);
    await session.writeCommands(encodeMessage(Message.job, [...encodeUint16Be(packetCount), 1, 0]));
    return isConfirmed;
  },
};
