import { decodeBarcode } from '@/test/decodeBarcode';
import { renderBlocks } from '@/test/renderBlocks';
import type { BarcodeFormat } from '@/types/strip';

import { canEncodeBarcode } from './barcode';

test.each<[BarcodeFormat, string]>([
  ['qr', 'https://example.com/错题?id=1'],
  ['qr', 'Long text. '.repeat(40)],
  ['code128', 'A1'],
  ['code128', 'SHELF-2027-A'],
  ['ean13', '6901234567892'],
])('a %s code decodes from the final dots (case %#)', async (format, value) => {
  const bitmap = await renderBlocks({ type: 'barcode', format, value });
  expect(decodeBarcode(bitmap, format)).toBe(value);
});

test('bars too wide for the paper run along it', async () => {
  const value = 'WAREHOUSE-7/AISLE-12/SHELF-C';
  const bitmap = await renderBlocks({ type: 'barcode', format: 'code128', value });
  expect(decodeBarcode(bitmap, 'code128', true)).toBe(value);
});

test.each<[BarcodeFormat, string]>([
  ['qr', ''],
  ['qr', '错'.repeat(1000)],
  ['code128', '错题'],
  ['ean13', '6901234567890'],
])('%s refuses a value that it cannot hold (case %#)', (format, value) => {
  expect(canEncodeBarcode(format, value)).toBe(false);
});
