import fc from 'fast-check';

import { createPatternBitmap } from '@/test/printer/createPatternBitmap';
import {
  createConnectedFixture,
  createPrinterFixture,
  isPrintoutOf,
} from '@/test/printer/printerFixture';
import { PRINTER_FAMILIES, type PrinterFamily } from '@/types/printer';

import { parseHex } from '../bytes';
import { computeCrc16, computeCrc8 } from '../checksums';
import { getProtocol } from '.';
import { getCatProfile } from './catProfiles';
import { encodeRuns } from './catRunLength';

const CONTEXT = { characteristicUuid: '', pendingCommand: null };

function parseEvent(family: PrinterFamily, hex: string) {
  return getProtocol({ name: 'X6h', family }).parseRecord(parseHex(hex), CONTEXT)?.event;
}

it('computes the standard check values of both checksums', () => {
  const bytes = Buffer.from('123456789');
  expect([computeCrc8(bytes), computeCrc16(bytes)]).toEqual([0xf4, 0x31c3]);
});

describe('row encoding', () => {
  const padding = '00'.repeat(47);

  it.each([
    ['GB02', `5178a200300003${padding}`],
    ['GT01', '5178bf000500827f7f7f01'],
    ['MXW01', `2221a90004005a00300099ff03${padding}`],
    ['T02', `1d76300030000100c0${padding}`],
    ['LX-D02', `5a0400010000550000c0${padding}`],
  ])('%s encodes a row that starts with two black dots', async (name, expectedHex) => {
    const { printBitmap, getWrittenBytes } = await createConnectedFixture(name);
    await printBitmap({ rowCount: 1, bytes: parseHex(`C0${padding}`) });
    expect(getWrittenBytes().toString('hex')).toContain(expectedHex);
  });

  it('uses runs for a row of 48 runs', () => {
    expect(encodeRuns(parseHex('FF00'.repeat(24)))).toHaveLength(48);
  });

  it('uses raw bytes for a row of 49 runs', () => {
    expect(encodeRuns(parseHex(`${'FF00'.repeat(23)}FF01`))).toBeNull();
  });

  it('round-trips any row through the run-length encoding', async () => {
    const { printer, printBitmap } = await createConnectedFixture('GT01');
    const byte = fc.oneof({ arbitrary: fc.constantFrom(0, 0xff), weight: 8 }, fc.nat(255));
    const property = fc.asyncProperty(
      fc.array(byte, { minLength: 48, maxLength: 48 }),
      async (row) => {
        const bitmap = { rowCount: 1, bytes: new Uint8Array(row) };
        await printBitmap(bitmap);
        return isPrintoutOf(printer.engine.printouts.at(-1), bitmap);
      },
    );
    await fc.assert(property, { seed: 1 });
  });
});

describe('replies', () => {
  it.each<[PrinterFamily, string, object]>([
    ['cat', '5178A301 0300 000E28 0EFF', { status: { batteryPercent: 100, isPaperOut: false } }],
    ['cat', '5178A301 0100 01 07FF', { status: { batteryPercent: null, isPaperOut: true } }],
    ['cat', '5178AE01 0100 10 70FF', { type: 'pause' }],
    ['mxw01', '2221A103 0A00 0000005D13000000AD00 00', { status: { batteryPercent: 93 } }],
    ['mxw01', '2221A103 0A00 0000005D130001090000 00', { status: { isPaperOut: true } }],
    ['mxw01', '2221AE01 0100 10 70FF', { type: 'pause' }],
    ['mxw01', '2221AE00 0100 10 00', { type: 'resume' }],
    ['mxw01', 'AA01', { type: 'pause' }],
    ['phomemo', '1A04A3', { status: { batteryPercent: 3 } }],
    ['phomemo', '1A0599', { status: { isCoverOpen: true } }],
    ['phomemo', '1A0F01', { type: 'jobFailed' }],
    ['phomemo', '02B600', { type: 'maxWriteSize', byteCount: 182 }],
    ['peripage', 'FF03', { status: { isOverheated: true } }],
    ['lxD02', '5A050010', { type: 'retransmit', packetIndex: 15 }],
    ['lxD02', '5A0728', { type: 'rateLimit', bytesPerSecond: 2500 }],
    ['escPos', '1E', { status: { isPaperOut: false } }],
  ])('%s parses %s', (family, hex, expectedEvent) => {
    expect(parseEvent(family, hex)).toMatchObject(expectedEvent);
  });

  it.each(PRINTER_FAMILIES)('%s always advances through arbitrary bytes', (family) => {
    const protocol = getProtocol({ name: '', family });
    const property = fc.property(fc.uint8Array({ minLength: 80, maxLength: 80 }), (bytes) => {
      const byteCount = protocol.parseRecord(bytes, CONTEXT)?.byteCount ?? 0;
      return byteCount >= 1 && byteCount <= bytes.length;
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('cat profiles', () => {
  it.each([
    ['X6', { hasRunLengthRows: false, speed: 10 }],
    ['X6-1A2B', { hasRunLengthRows: true, speed: 30 }],
    ['X6h-1A2B', { hasRunLengthRows: true, hasJobMarkers: false }],
    ['Unlisted', { hasRunLengthRows: false, speed: 32 }],
  ])('selects the profile of %s', (name, expectedProfile) => {
    expect(getCatProfile(name)).toMatchObject(expectedProfile);
  });
});

describe('LX-D02', () => {
  it('retransmits a lost packet', async () => {
    const { clock, printer, printBitmap } = await createConnectedFixture('LX-D02');
    const bitmap = createPatternBitmap(200);
    clock.setTimer(() => (printer.linkFaults.shouldDropNextWrite = true), 500);
    expect(await printBitmap(bitmap)).toEqual({ isConfirmed: true });
    expect(isPrintoutOf(printer.engine.printouts[0], bitmap)).toBe(true);
  });

  it('refuses a job when a packet exceeds the MTU', async () => {
    const { printBitmap } = await createConnectedFixture('LX-D02', { mtu: 23 });
    await expect(printBitmap(createPatternBitmap(2))).rejects.toMatchObject({
      code: 'mtuTooSmall',
    });
  });
});

describe('PeriPage', () => {
  it('prints after its first credit grant is lost', async () => {
    const { printer, connectPrinter, printBitmap } = createPrinterFixture('PeriPage_1A2B_BLE');
    printer.linkFaults.shouldDropNotification = () => printer.writes.length === 0;
    await connectPrinter();
    expect(await printBitmap(createPatternBitmap(200))).toEqual({ isConfirmed: true });
  });
});
