// Failures that users of other drivers reported. Each title cites the GitHub thread.
import packageJson from '@/package.json';
import { createPatternBitmap } from '@/test/printer/createPatternBitmap';
import {
  createAdvertisement,
  createConnectedFixture,
  createPrinterFixture,
  isPrintoutOf,
} from '@/test/printer/printerFixture';
import { DENSITIES } from '@/types/print';

import { parseHex } from './bytes';
import { detectPrinter } from './detectPrinter';
import { chooseWriteType } from './gattEndpoints';
import type { RasterJob } from './PrinterProtocol';

const BITMAP = createPatternBitmap(600);
const BLOCK_HEADER_PATTERN = /1d7630003000..../g;

async function encodeJobAsHex(name: string, settings?: Partial<RasterJob>): Promise<string> {
  const { printBitmap, getWrittenBytes } = await createConnectedFixture(name);
  await printBitmap(BITMAP, settings);
  return getWrittenBytes().toString('hex');
}

it('rbaron/catprinter#89: obeys pause frames from an X5 that slows down', async () => {
  const { printer, printBitmap } = await createConnectedFixture('X5', { rowDurationMs: 60 });
  await printBitmap(BITMAP);
  expect(isPrintoutOf(printer.engine.printouts[0], BITMAP)).toBe(true);
});

it('TiMini-Print#20: keeps an MX10 supplied at MTU 23 when timers fire a frame late', async () => {
  const options = { mtu: 23, writeLatencyMs: 0 };
  const { clock, printer, printBitmap } = await createConnectedFixture('MX10', options);
  const setTimer = clock.setTimer.bind(clock);
  clock.setTimer = (callback, delayMs) => setTimer(callback, delayMs + 17);
  await printBitmap(BITMAP);
  expect(printer.engine.underrunCount).toBe(0);
});

it('TiMini-Print#25: reports an MXW01 job only after its last row has printed', async () => {
  const { printer, printBitmap } = await createConnectedFixture('MXW01', { rowDurationMs: 60 });
  await printBitmap(BITMAP);
  expect(printer.engine.printouts[0].state).toBe('finished');
});

it.each([
  ['MX10', 'mxw01'],
  ['MXW01', 'cat'],
] as const)('Thermal_Printer#68: probes a unit named %s that speaks %s', async (name, family) => {
  const { connectPrinter } = createPrinterFixture(name, { family });
  expect(await connectPrinter()).toMatchObject({ family });
});

it('Thermal_Printer#68: reports overheating as its own error', async () => {
  const { clock, printer, printBitmap } = await createConnectedFixture('MXW01');
  clock.setTimer(() => printer.setCondition({ isOverheated: true }), 2000);
  await expect(printBitmap(BITMAP)).rejects.toMatchObject({ code: 'overheated' });
});

it('dropalltables/catprinter#4: repeats the first query when its reply is lost', async () => {
  const { printer, connectPrinter } = createPrinterFixture('MXW01');
  printer.linkFaults.shouldDropNotification = () => printer.writes.length === 1;
  expect(await connectPrinter()).toMatchObject({ family: 'mxw01' });
});

it('Thermal_Printer#63: encodes a small feed as 16 bits', async () => {
  expect(await encodeJobAsHex('MX10', { feedLengthMm: 2 })).toContain('5178a10002001000');
});

it('Cat-Printer#82: feeds a GT01 more than 128 and fewer than 256 steps by default', async () => {
  const { printer, printBitmap } = await createConnectedFixture('GT01');
  await printBitmap(BITMAP);
  expect(printer.engine.printouts[0].feedRowCount).toBe(144);
});

it.each([
  ['GB02', ['5178af0002009821', '5178af000200e02e', '5178af000200803e']],
  ['MXW01', ['2221a200010058', '2221a20001005d', '2221a200010062']],
  ['T02', ['1f110201', '1f110202', '1f110204']],
  ['PeriPage_1A2B_BLE', ['10ff100000', '10ff100001', '10ff100002']],
  ['LX-D02', ['5a0c01', '5a0c03', '5a0c05']],
])(
  'rbaron/catprinter#36: sends %s a different command for each density',
  async (name, commands) => {
    for (const density of DENSITIES) {
      expect(await encodeJobAsHex(name, { density })).toContain(commands[density - 1]);
    }
  },
);

it('Cat-Printer#71: sends the density command to an MX06', async () => {
  expect(await encodeJobAsHex('MX06', { density: 3 })).toContain('5178f20002000196');
});

it('Cat-Printer#121: recognizes MXTP-01 by its prefix', () => {
  const detection = detectPrinter(createAdvertisement('MXTP-01'));
  expect(detection).toEqual({ kind: 'supported', family: 'cat' });
});

it('phomymo#2: sends an M02X its own setup and feed commands', async () => {
  const hex = await encodeJobAsHex('M02X');
  expect(hex).toMatch(/1b401f1102021f1137641f110b1f1135001d7630.*1b6404$/);
});

it('phomymo#2: never lets image bytes be read as the command 1F 11 15', async () => {
  const { clock, link, printer, printBitmap } = await createConnectedFixture('M02X');
  const bitmap = { rowCount: 600, bytes: parseHex('1F1115'.repeat(16 * 600)) };
  clock.setTimer(() => link.cancelJob(), 700);
  await expect(printBitmap(bitmap)).rejects.toMatchObject({ code: 'cancelled' });
  await printBitmap(bitmap);
  expect(printer.violations).toEqual([]);
});

it.each(['M02 Pro', 'M02PRO', 'M02S', 'Mr.in_M02S', 'PeriPage+1A2B_BLE', 'Paperang_P2S'])(
  'phomymo#6, peripage-python#17: rejects the wider %s',
  (name) => {
    const detection = detectPrinter(createAdvertisement(name));
    expect(detection).toEqual({ kind: 'unsupported', reason: 'wideHead' });
  },
);

it('peripage-python#17: sends a PeriPage one raster block', async () => {
  const hex = await encodeJobAsHex('PeriPage_1A2B_BLE');
  expect(hex.match(BLOCK_HEADER_PATTERN)).toEqual(['1d76300030005802']);
});

it('WebBluetoothReceiptPrinter#1: sends ESC/POS raster blocks of at most 255 rows', async () => {
  const headers = (await encodeJobAsHex('PT-210')).match(BLOCK_HEADER_PATTERN);
  expect(headers?.map((header) => header.slice(-4))).toEqual(['ff00', 'ff00', '5a00', '6000']);
});

it('escpos#9: refuses a bitmap with fewer bytes than its rowCount declares', async () => {
  const { printer, printBitmap } = await createConnectedFixture('PT-210');
  await expect(printBitmap({ ...BITMAP, rowCount: 601 })).rejects.toThrow('bytes.length');
  expect(printer.writes).toEqual([]);
});

it('react-native-ble-plx#458: sizes writes to the MTU at the start of each job', async () => {
  const { printer, printBitmap } = await createConnectedFixture('MX10', { mtu: 23 });
  printer.mtu = 104;
  await printBitmap(BITMAP);
  expect(Math.max(...printer.writes.map(({ length }) => length))).toBe(101);
});

it('react-native-ble-plx#458: writes with response when nothing else is permitted', () => {
  const permissions = { isWritableWithResponse: true, isWritableWithoutResponse: false };
  const characteristic = { serviceUuid: '', uuid: '', isNotifiable: false, ...permissions };
  expect(chooseWriteType(characteristic)).toBe('withResponse');
});

it('react-native-ble-plx#1289: fails a job 5 s after a write hangs', async () => {
  const { clock, printer, printBitmap } = await createConnectedFixture('MX10');
  const startTimeMs = clock.getTimeMs();
  printer.linkFaults.shouldHangNextWrite = true;
  await expect(printBitmap(BITMAP)).rejects.toMatchObject({ code: 'noResponse' });
  expect(clock.getTimeMs() - startTimeMs).toBe(5000);
});

it('react-native-ble-plx#1303: pins the release that survives a disconnection on Android', () => {
  expect(packageJson.dependencies['react-native-ble-plx']).toBe('3.5.1');
});
