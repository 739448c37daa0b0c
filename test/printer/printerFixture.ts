import { FakeBleTransport } from '@/dev/printer/FakeBleTransport';
import type { FakePrintout } from '@/dev/printer/FakePrintEngine';
import { FakePrinter, type FakePrinterOptions } from '@/dev/printer/FakePrinter';
import { BlePrinterLink } from '@/printer/BlePrinterLink';
import type { BleAdvertisement } from '@/printer/BleTransport';
import { detectPrinter } from '@/printer/detectPrinter';
import type { RasterJob } from '@/printer/PrinterProtocol';
import { getProtocol } from '@/printer/protocols';
import { getRow } from '@/printer/rasterRows';
import type { MonoBitmap } from '@/types/bitmap';
import type { PrinterFamily } from '@/types/printer';

import { SimulatedClock } from './SimulatedClock';

/** One model of each protocol family. */
export const FAMILY_MODEL_NAMES = ['X6h', 'MXW01', 'T02', 'PeriPage_1A2B_BLE', 'LX-D02', 'PT-210'];

export function createAdvertisement(name: string): BleAdvertisement {
  return {
    deviceId: name,
    name,
    rssi: null,
    serviceUuids: [],
    manufacturerData: new Uint8Array(0),
  };
}

function detectFamily(name: string): PrinterFamily {
  const detection = detectPrinter(createAdvertisement(name));
  if (detection.kind !== 'supported') throw new Error(`"${name}" is not a supported printer name.`);
  return detection.family;
}

/** Creates a link and the fake printer named `name`, in simulated time. */
export function createPrinterFixture(name: string, options: Partial<FakePrinterOptions> = {}) {
  const clock = new SimulatedClock();
  const family = detectFamily(name);
  const printer = new FakePrinter({ name, family, writeLatencyMs: 3, ...options }, clock);
  const transport = new FakeBleTransport([printer], clock);
  const link = new BlePrinterLink(transport, clock);
  const identity = { id: printer.advertisement.deviceId, name, family };

  function printBitmap(bitmap: MonoBitmap, settings: Partial<RasterJob> = {}) {
    const feedLengthMm = getProtocol(identity).defaultFeedLengthMm;
    return clock.runUntilSettled(link.sendJob({ bitmap, density: 2, feedLengthMm, ...settings }));
  }

  return {
    clock,
    printer,
    transport,
    link,
    identity,
    connectPrinter: () => clock.runUntilSettled(link.connectPrinter(identity)),
    printBitmap,
    getWrittenBytes: () => Buffer.concat(printer.writes),
  };
}

/** Like `createPrinterFixture`, but connected, and with the probe's writes forgotten. */
export async function createConnectedFixture(name: string, options?: Partial<FakePrinterOptions>) {
  const fixture = createPrinterFixture(name, options);
  await fixture.connectPrinter();
  fixture.printer.writes.length = 0;
  return fixture;
}

/** Whether `printout` is `bitmap` dot for dot, followed by nothing but blank padding rows. */
export function isPrintoutOf(printout: FakePrintout | undefined, bitmap: MonoBitmap): boolean {
  if (!printout || printout.rows.length < bitmap.rowCount) return false;
  return printout.rows.every((row, index) => Buffer.compare(row, getRow(bitmap, index)) === 0);
}
