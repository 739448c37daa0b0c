import { canEncodeBarcode } from '@/raster/barcode';
import { createSpacer } from '@/stripBuilders/study/commonBlocks';
import type { StripBlock } from '@/types/strip';
import type { FieldErrors } from '@/types/template';

import { buildCenteredText, buildTitleBlocks } from '../blocks';
import { buildWifiPayload, normalizeEan13 } from '../codePayloads';
import { defineTemplate } from '../defineTemplate';
import { createChoiceField, createKeyField, createTextField } from '../fields';
import { BLACK_FILL, CENTERED, createIcon, createRow, createText, createViewBlock } from '../nodes';

const QR_SIDES = { large: 384, medium: 280, small: 176 };
/** Keeps a module at least 3 dots wide. */
const MAX_QR_BYTE_COUNT = 800;
const PRINTABLE_ASCII = /^[ -~]*$/;

export const qrCode = defineTemplate({
  fields: {
    content: createTextField({
      isRequired: true,
      isMultiline: true,
      isLiteral: true,
      maxLength: MAX_QR_BYTE_COUNT,
    }),
    title: createTextField({ maxLength: 40 }),
    caption: createTextField({ maxLength: 80 }),
    size: createKeyField(QR_SIDES),
  },
  findErrors: ({ content }): FieldErrors =>
    new TextEncoder().encode(content).length > MAX_QR_BYTE_COUNT
      ? { content: { code: 'qrTooLong' } }
      : {},
  buildBlocks: ({ content, title, caption, size }) => [
    ...buildCenteredText(title, { size: 30, isBold: true }),
    { type: 'barcode', format: 'qr', value: content, height: QR_SIDES[size] },
    ...buildCenteredText(caption, { size: 22 }),
  ],
});

export const wifiCard = defineTemplate({
  fields: {
    networkName: createTextField({
      isRequired: true,
      isLiteral: true,
      keepsWhitespace: true,
      maxLength: 32,
    }),
    password: createTextField({
      isRequired: true,
      isLiteral: true,
      keepsWhitespace: true,
      // The default iOS keyboard replaces quotes and hyphens with typographic ones.
      keyboardType: 'ascii-capable',
      maxLength: 64,
      visibleWhen: { key: 'security', options: ['wpa', 'wep'] },
    }),
    security: createChoiceField(['wpa', 'wep', 'open']),
  },
  buildBlocks(network, { t }) {
    const header = createRow(
      { ...BLACK_FILL, ...CENTERED, gap: 12, padding: 10, borderRadius: 16 },
      createIcon('wifi', 40, { isInverted: true }),
      createText(t('templates.print.scanToJoin'), { size: 30, isInverted: true }),
    );
    const buildCredential = (name: string, value: string): StripBlock[] => [
      { type: 'rule', style: 'dotted' },
      createSpacer(8),
      ...buildCenteredText(name, { size: 18 }),
      // The serif font tells I from l and 1.
      ...buildCenteredText(value, { size: 30, font: 'song' }),
      createSpacer(8),
    ];
    return [
      createViewBlock(header),
      { type: 'barcode', format: 'qr', value: buildWifiPayload(network) },
      ...buildCredential(t('templates.fields.networkName'), network.networkName),
      ...(network.security === 'open'
        ? []
        : buildCredential(t('templates.fields.password'), network.password)),
    ];
  },
});

export const barcode = defineTemplate({
  fields: {
    code: createTextField({ isRequired: true, isLiteral: true, maxLength: 40 }),
    format: createChoiceField(['code128', 'ean13']),
    title: createTextField({ maxLength: 40 }),
  },
  findErrors({ code, format }): FieldErrors {
    if (format === 'code128')
      return PRINTABLE_ASCII.test(code) ? {} : { code: { code: 'notAscii' } };
    const digits = normalizeEan13(code);
    if (!/^\d{13}$/.test(digits)) return { code: { code: 'eanLength' } };
    return canEncodeBarcode(format, digits) ? {} : { code: { code: 'eanCheckDigit' } };
  },
  buildBlocks({ code, format, title }) {
    const value = format === 'ean13' ? normalizeEan13(code) : code;
    return [
      ...buildTitleBlocks(title),
      { type: 'barcode', format, value, height: 112 },
      createSpacer(4),
      ...buildCenteredText(value),
    ];
  },
});
