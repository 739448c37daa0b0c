import { encodeUint16Be, readUint16Be } from '@/printer/bytes';

import { createWatermarkListener, type FakeModel } from './FakeModel';

const MAC_ADDRESS = [0xc0, 0, 0, 0, 0x12, 0x34];
/** The published response to a zero challenge for `MAC_ADDRESS`. */
const EXPECTED_RESPONSE_BYTE = 0xad;
const REPLY_SIZE = 12;
const PACKET_SIZE = 100;

export const lxD02Model: FakeModel = {
  serviceUuid: 'ffe6',
  writeUuids: ['ffe1'],
  notifyUuids: ['ffe2'],
  bufferCapacity: 8192,
  createFirmware(host) {
    const { engine } = host;
    let isAuthenticated = false;
    let packetCount = 0;
    let nextPacketIndex = 0;

    function sendReply(...fields: number[]) {
      const reply = new Uint8Array(REPLY_SIZE);
      reply.set([0x5a, ...fields]);
      host.sendNotification('ffe2', reply);
    }

    function sendStatus() {
      const { batteryPercent, isPaperOut, isCoverOpen, isOverheated } = host.condition;
      sendReply(0x02, batteryPercent, Number(isPaperOut || isCoverOpen), 0, Number(isOverheated));
    }

    function requestNextPacket() {
      if (nextPacketIndex < packetCount) sendReply(0x05, ...encodeUint16Be(nextPacketIndex));
    }

    function executePacket(packet: Uint8Array) {
      const packetIndex = readUint16Be(packet, 1);
      if (packetIndex > nextPacketIndex) requestNextPacket();
      if (packetIndex !== nextPacketIndex) return;
      nextPacketIndex++;
      engine.addRow(packet.slice(3, 51));
      engine.addRow(packet.slice(51, 99));
      if (nextPacketIndex === packetCount) {
        engine.endJob(() => sendReply(0x06, ...encodeUint16Be(packetCount)));
      }
    }

    const messageHandlers: Partial<Record<number, (payload: Uint8Array) => void>> = {
      0x01: () => sendReply(0x01, 0, 0, ...MAC_ADDRESS),
      0x0a: () => sendReply(0x0a),
      0x0b: (payload) => {
        isAuthenticated = payload.every((value) => value === EXPECTED_RESPONSE_BYTE);
        sendStatus();
        sendReply(0x0b, Number(isAuthenticated));
      },
      0x0c: ([density]) => {
        if (density > 6) host.reportViolation(`Density ${density} exceeds 6.`);
      },
      0x04: (payload) => {
        const isJobEnd = payload[2] === 1;
        if (isJobEnd || !isAuthenticated) return;
        packetCount = readUint16Be(payload, 0);
        nextPacketIndex = 0;
        engine.startJob();
      },
    };

    return {
      // Each write is one message.
      executeCommand(bytes) {
        const handler = bytes[0] === 0x5a ? messageHandlers[bytes[1]] : undefined;
        if (handler) handler(bytes.subarray(2));
        else if (bytes[0] === 0x55 && bytes.length === PACKET_SIZE) executePacket(bytes);
        else host.reportViolation(`Invalid message of ${bytes.length} bytes.`);
        return bytes.length;
      },
      handleConditionChange: sendStatus,
      handleBufferChange: createWatermarkListener(engine, (isPaused) =>
        isPaused ? sendReply(0x08) : requestNextPacket(),
      ),
    };
  },
};
