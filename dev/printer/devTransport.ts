import { Platform } from 'react-native';

import { FakeBleTransport } from './FakeBleTransport';
import { FakePrinter, type FakePrinterOptions } from './FakePrinter';
import { scaledClock } from './scaledClock';

declare global {
  /** Gives the end-to-end tests and the browser console access to the fake printers. */
  var devBleTransport: FakeBleTransport;
}

const X6H: FakePrinterOptions = { name: 'X6h', family: 'cat', rowDurationMs: 8 };

const BROWSER_PRINTERS: FakePrinterOptions[] = [
  X6H,
  { name: 'M02', family: 'phomemo', rssi: -66 },
  { name: 'PeriPage_1A2B_BLE', family: 'peripage', rssi: -84 },
  { name: 'MXW01', family: 'mxw01', isPoweredOn: false },
  { name: 'LX-D02', family: 'lxD02', isPoweredOn: false },
  { name: 'PT-210', family: 'escPos', isPoweredOn: false },
  // A model with a wider head, and one that only a manual model choice can drive.
  { name: 'M02 Pro', family: 'phomemo', isPoweredOn: false },
  { name: 'Mini Pocket', family: 'cat', isPoweredOn: false },
];

export const devTransport = new FakeBleTransport(
  (Platform.OS === 'web' ? BROWSER_PRINTERS : [X6H]).map(
    (options) => new FakePrinter(options, scaledClock),
  ),
  scaledClock,
);
globalThis.devBleTransport = devTransport;
