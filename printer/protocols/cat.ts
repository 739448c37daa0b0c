import type { MonoBitmap } from '@/types/bitmap';
import type { Density } from '@/types/print';
import type { PrinterStatus } from '@/types/printer';
import { clampNumber } from '@/utils/clampNumber';
import { DOTS_PER_MM } from '@/utils/stripGeometry';

import { expandUuid } from '../BleTransport';
import { encodeUint16Le, hasBits, parseHex, reverseBits } from '../bytes';
import type { PrinterProtocol, RasterPacket } from '../PrinterProtocol';
import { getRow } from '../rasterRows';
import { type CatProfile, getCatProfile } from './catProfiles';
import { encodeRuns } from './catRunLength';
import { encodeFrame, parseFrame } from './frames';

const PREFIX = parseHex('51 78');
const Command = {
  feed: 0xa1,
  rawRow: 0xa2,
  status: 0xa3,
  quality: 0xa4,
  marker: 0xa6,
  flowControl: 0xae,
  energy: 0xaf,
  speed: 0xbd,
  mode: 0xbe,
  runLengthRow: 0xbf,
  density: 0xf2,
};

function encodeCommand(command: number, payload: ArrayLike<number>): Uint8Array {
  return encodeFrame(PREFIX, command, payload);
}

const STATUS_QUERY = encodeCommand(Command.status, [0]);
const START_MARKER = encodeCommand(Command.marker, parseHex('AA 55 17 38 44 5F 5F 5F 44 38 2C'));
const END_MARKER = encodeCommand(Command.marker, parseHex('AA 55 17 00 00 00 00 00 00 00 17'));
const ABORT_MARKER = encodeCommand(Command.marker, [0x05]);
const QUALITY_LEVEL = 0x33;
const IMAGE_MODE = 0x00;
const FEED_SPEED = 25;
const MAX_FEED_STEP_COUNT = 48;
const SPEED_REPEAT_ROW_COUNT = 200;

function decodeStatus(payload: Uint8Array, profile: CatProfile): PrinterStatus {
  const [flags, , batteryLevel] = payload;
  const hasBatteryLevel = profile.hasBatteryLevel && payload.length >= 3;
  return {
    isPaperOut: hasBits(flags, 0x01),
    isCoverOpen: hasBits(flags, 0x02),
    isOverheated: hasBits(flags, 0x04),
    isBatteryLow: hasBits(flags, 0x08),
    isBusy: hasBits(flags, 0x80),
    // Level 35 is nearly empty and level 40 is full.
    batteryPercent: hasBatteryLevel ? clampNumber((batteryLevel - 35) * 18 + 10, 0, 100) : null,
  };
}

function encodeJobStart(density: Density, profile: CatProfile): Uint8Array[] {
  const { densityLevels, energies, hasJobMarkers, speed } = profile;
  return [
    ...(densityLevels ? [encodeCommand(Command.density, [1, densityLevels[density - 1]])] : []),
    encodeCommand(Command.quality, [QUALITY_LEVEL]),
    ...(hasJobMarkers ? [START_MARKER] : []),
    encodeCommand(Command.energy, encodeUint16Le(energies[density - 1])),
    encodeCommand(Command.mode, [IMAGE_MODE]),
    encodeCommand(Command.speed, [speed]),
  ];
}

export function* encodeRows(bitmap: MonoBitmap, profile: CatProfile): Generator<RasterPacket> {
  for (let rowIndex = 0; rowIndex < bitmap.rowCount; rowIndex++) {
    if (profile.repeatsSpeed && rowIndex > 0 && rowIndex % SPEED_REPEAT_ROW_COUNT === 0) {
      yield { bytes: encodeCommand(Command.speed, [profile.speed]), rowCount: 0 };
    }
    const row = getRow(bitmap, rowIndex);
    const runs = profile.hasRunLengthRows ? encodeRuns(row) : null;
    const bytes = runs
      ? encodeCommand(Command.runLengthRow, runs)
      : encodeCommand(Command.rawRow, reverseBits(row));
    yield { bytes, rowCount: 1 };
  }
}

function encodeJobEnd(feedLengthMm: number, profile: CatProfile): Uint8Array[] {
  const commands = [encodeCommand(Command.speed, [FEED_SPEED])];
  const stepCount = feedLengthMm * DOTS_PER_MM;
  for (let remaining = stepCount; remaining > 0; remaining -= MAX_FEED_STEP_COUNT) {
    const payload = encodeUint16Le(Math.min(remaining, MAX_FEED_STEP_COUNT));
    commands.push(encodeCommand(Command.feed, payload));
  }
  return profile.hasJobMarkers ? [...commands, END_MARKER] : commands;
}

/** Creates the protocol of the "cat" printer model that advertises `name`. */
export function createCatProtocol(name: string): PrinterProtocol {
  const profile = getCatProfile(name);
  return {
    gattProfiles: [
      {
        serviceUuid: expandUuid('ae30'),
        commandUuid: expandUuid('ae01'),
        notifyUuids: [expandUuid('ae02')],
      },
    ],
    limits: { maxChunkSize: 177, bytesPerSecond: 10_000 },
    defaultFeedLengthMm: profile.feedLengthMm,

    parseRecord: (bytes) =>
      parseFrame(bytes, PREFIX, (command, payload) => {
        if (command === Command.flowControl) return { type: payload[0] ? 'pause' : 'resume' };
        if (command !== Command.status) return undefined;
        return { type: 'status', status: decodeStatus(payload, profile) };
      }),

    async queryStatus(session) {
      return (await session.requestEvent(STATUS_QUERY, 'status')) !== undefined;
    },

    async printJob(transfer, { bitmap, density, feedLengthMm }) {
      await transfer.requireIdle(STATUS_QUERY);
      await transfer.session.writeCommands(...encodeJobStart(density, profile));
      await transfer.sendRaster(encodeRows(bitmap, profile));
      await transfer.session.writeCommands(...encodeJobEnd(feedLengthMm, profile));
      // There is no completion frame: an idle status after the last row confirms the job.
      return transfer.waitUntilIdle(STATUS_QUERY, transfer.completionTimeoutMs);
    },

    abortJob: (session) => session.writeCommands(profile.hasJobMarkers ? END_MARKER : ABORT_MARKER),
  };
}
