import { decodeBarcode } from '@/test/decodeBarcode';
import { renderBlocks } from '@/test/renderBlocks';
import { buildStripBlocks } from '@/test/templateFixture';
import type { FieldValues, TemplateKind } from '@/types/template';

function renderTemplate(kind: TemplateKind, values: FieldValues) {
  return renderBlocks(...buildStripBlocks(kind, values));
}

describe.each(['small', 'medium', 'large'])('a %s QR code', (size) => {
  test.each([
    ['a link', 'https://example.com/a?b=1&c=%20#d'],
    ['Chinese, emoji and a line break', '错题本 😀\n第二行'],
    ['the limit of 800 bytes', `${'床前明月光，疑是地上霜。'.repeat(22)}- Li Bai`],
  ])('decodes %s from the strip', async (_name, content) => {
    const bitmap = await renderTemplate('qrCode', {
      content,
      size,
      title: 'Scan',
      caption: '扫一扫',
    });

    expect(decodeBarcode(bitmap, 'qr')).toBe(content);
  });
});

test.each([
  [{ networkName: 'Home', password: 'sunflower88' }, 'WIFI:T:WPA;S:Home;P:sunflower88;;'],
  [{ networkName: '"a";P:b', password: 'c\\d,e' }, 'WIFI:T:WPA;S:\\"a\\"\\;P\\:b;P:c\\\\d\\,e;;'],
  [{ networkName: '我家 ', password: ' 12345', security: 'wep' }, 'WIFI:T:WEP;S:我家 ;P: 12345;;'],
  [{ networkName: 'Cafe', password: 'unused', security: 'open' }, 'WIFI:T:nopass;S:Cafe;;'],
])('the Wi-Fi card of %j decodes as %s', async (values, expectedPayload) => {
  expect(decodeBarcode(await renderTemplate('wifiCard', values), 'qr')).toBe(expectedPayload);
});

test('a business card decodes as an escaped vCard without its empty fields', async () => {
  const values = {
    design: 'scannable',
    name: '林晓雨',
    company: 'Ink; Paper, Co',
    phone: '+1 555',
  };

  expect(decodeBarcode(await renderTemplate('card', values), 'qr').split('\r\n')).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:林晓雨',
    'FN:林晓雨',
    'ORG:Ink\\; Paper\\, Co',
    'TEL:+1 555',
    'END:VCARD',
  ]);
});

test.each([
  ['code128', 'Box-0042 a', 'Box-0042 a'],
  ['ean13', '978-0-306-40615-7', '9780306406157'],
  ['ean13', '400638133393', '4006381333931'],
  ['ean13', '４００６３８１３３３９３１', '4006381333931'],
] as const)('the %s barcode of "%s" decodes as "%s"', async (format, code, expectedValue) => {
  const bitmap = await renderTemplate('barcode', { format, code, title: 'Notebook' });

  expect(decodeBarcode(bitmap, format)).toBe(expectedValue);
});

test('a barcode that is wider than the paper decodes along it', async () => {
  const code = 'SHELF-12/row-7/bin-0042/lot-2027-09-22-A';

  expect(decodeBarcode(await renderTemplate('barcode', { code }), 'code128', true)).toBe(code);
});
