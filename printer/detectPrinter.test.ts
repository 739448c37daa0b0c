import { createAdvertisement } from '@/test/printer/printerFixture';

import { expandUuid } from './BleTransport';
import { detectPrinter } from './detectPrinter';

it.each([
  ['GB01', 'cat'],
  ['X6h-1F2E', 'cat'],
  ['MXW01', 'mxw01'],
  ['X1', 'mxw01'],
  ['M02X', 'phomemo'],
  ['Mr.in_M02', 'phomemo'],
  ['PeriPage_1A2B_BLE', 'peripage'],
  ['LX-D01', 'lxD02'],
  ['PT-210_2F1C', 'escPos'],
])('detects %s as %s', (name, family) => {
  expect(detectPrinter(createAdvertisement(name))).toEqual({ kind: 'supported', family });
});

it.each([
  ['af30', 'cat'],
  ['ae30', 'cat'],
  ['18f0', 'escPos'],
])('detects an unknown name that advertises %s as %s', (shortUuid, family) => {
  const advertisement = { ...createAdvertisement('Mini'), serviceUuids: [expandUuid(shortUuid)] };
  expect(detectPrinter(advertisement)).toEqual({ kind: 'supported', family });
});

it('prefers MXW01 for a cat name whose manufacturer data ends in 0x59', () => {
  const manufacturerData = new Uint8Array([0x12, 0x59]);
  const detection = detectPrinter({ ...createAdvertisement('MX10'), manufacturerData });
  expect(detection).toEqual({ kind: 'supported', family: 'mxw01' });
});

it('reports the Paperang P1 as an unsupported protocol', () => {
  const detection = detectPrinter(createAdvertisement('Paperang'));
  expect(detection).toEqual({ kind: 'unsupported', reason: 'unsupportedProtocol' });
});

it.each(['Galaxy Buds', 'X10 Speaker', 'M020', 'MPT-III'])('does not recognize %s', (name) => {
  expect(detectPrinter(createAdvertisement(name))).toEqual({ kind: 'unknown' });
});
