import { ENGLISH_CONTEXT } from '@/test/templateFixture';
import type { FieldErrors, FieldValues, TemplateKind } from '@/types/template';

import { TEMPLATES } from './definitions';

test.each<[string, TemplateKind, FieldValues, FieldErrors]>([
  ['blank required text', 'card', { name: ' \u3000' }, { name: { code: 'required' } }],
  [
    'text over its limit',
    'card',
    { name: 'a'.repeat(41) },
    { name: { code: 'tooLong', limit: 40 } },
  ],
  [
    'too many lines',
    'label',
    { labels: 'a\n'.repeat(31) },
    { labels: { code: 'tooManyRows', limit: 30 } },
  ],
  [
    'a long item',
    'todo',
    { items: `a\n${'b'.repeat(81)}` },
    { items: { code: 'entryTooLong', limit: 80 } },
  ],
  ['a list without rows', 'todo', { items: '\n' }, { items: { code: 'emptyList' } }],
  ['a missing password', 'wifiCard', { networkName: 'a' }, { password: { code: 'required' } }],
  [
    'a QR code over 800 bytes',
    'qrCode',
    { content: '错'.repeat(267) },
    { content: { code: 'qrTooLong' } },
  ],
  ['an accent in a barcode', 'barcode', { code: 'CAFÉ' }, { code: { code: 'notAscii' } }],
  ['a short EAN', 'barcode', { format: 'ean13', code: '123' }, { code: { code: 'eanLength' } }],
  [
    'a wrong check digit',
    'barcode',
    { format: 'ean13', code: '4006381333932' },
    { code: { code: 'eanCheckDigit' } },
  ],
  [
    'a past event',
    'countdown',
    { event: 'a', eventDate: '2027-09-21' },
    { eventDate: { code: 'pastDate' } },
  ],
])('%s is rejected', (_name, kind, values, expectedErrors) => {
  expect(TEMPLATES[kind].findErrors(values, ENGLISH_CONTEXT)).toEqual(expectedErrors);
});

test.each<[string, TemplateKind, FieldValues]>([
  ['text at its limit', 'card', { name: 'a'.repeat(40) }],
  ['a list of blank rows', 'todo', { blankRowCount: '5' }],
  ['an empty required field that is hidden', 'wifiCard', { networkName: 'a', security: 'open' }],
  ['an event today', 'countdown', { event: 'a', eventDate: '2027-09-22' }],
])('%s is accepted', (_name, kind, values) => {
  expect(TEMPLATES[kind].findErrors(values, ENGLISH_CONTEXT)).toEqual({});
});
