import type { PrintFont } from '@/types/styledText';
import type { ViewNode } from '@/types/view';

import { buildVCardPayload, type Contact } from '../codePayloads';
import { defineTemplate } from '../defineTemplate';
import { createKeyField, createTextField } from '../fields';
import {
  BLACK_FILL,
  createBox,
  createCaption,
  createCircle,
  createDivider,
  createHeadline,
  createIcon,
  createRow,
  createRule,
  createText,
  createViewBlock,
  FLEXIBLE,
} from '../nodes';
import { createDashedRule, createDoubleFrame } from '../ornaments';
import { estimateTextWidth } from '../textSize';

const DETAIL_ICONS = [
  ['phone', 'phone'],
  ['email', 'email'],
  ['website', 'web'],
  ['address', 'map-marker'],
] as const;

/** In em: the narrowest line on which a design sets a detail. */
const DETAIL_WIDTH = 15;

/** Breaks an address that needs two lines at its @ sign instead of inside a word. */
function wrapEmail(email: string): string {
  return estimateTextWidth(email) > DETAIL_WIDTH ? email.replace('@', '@\n') : email;
}

function listDetails(contact: Contact) {
  return DETAIL_ICONS.map(([key, icon]) => ({
    icon,
    text: key === 'email' ? wrapEmail(contact.email) : contact[key],
  })).filter(({ text }) => text !== '');
}

function hasDetails(contact: Contact): boolean {
  return listDetails(contact).length > 0;
}

function createDetailRows(contact: Contact, { gap = 10, isInverted = false } = {}) {
  return listDetails(contact).map(({ icon, text }) =>
    createRow(
      { gap },
      createIcon(icon, 24, { isInverted }),
      createText(text, { size: 20, style: FLEXIBLE }),
    ),
  );
}

function createCenteredDetails(contact: Contact, font: PrintFont) {
  return listDetails(contact).map(({ text }) => createCaption(text, { font }));
}

/** Returns the first character of the first and last words; one character for a Chinese name. */
function getInitials(name: string): string {
  const [first, ...others] = name.split(/\s+/).map(([character]) => character);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

const DESIGNS = {
  modern: (contact) =>
    createBox(
      { borderWidth: 3 },
      createBox(
        { ...BLACK_FILL, padding: 16 },
        createHeadline(contact.name, 318, 46, { align: 'left', isInverted: true }),
        createText(contact.jobTitle, { size: 22, isInverted: true }),
      ),
      createBox(
        { padding: 16, gap: 8 },
        createText(contact.company, { isBold: true }),
        ...createDetailRows(contact),
      ),
    ),

  classic: (contact) =>
    createDoubleFrame(
      createCaption(contact.company, { font: 'song', style: { marginBottom: 10 } }),
      createHeadline(contact.name, 304, 48, { font: 'song' }),
      createCaption(contact.jobTitle, { font: 'song', size: 22 }),
      hasDetails(contact) &&
        createDivider({ marginHorizontal: 50, marginVertical: 8 }, createIcon('rhombus', 14)),
      ...createCenteredDetails(contact, 'song'),
    ),

  monogram: (contact) =>
    createBox(
      { gap: 4 },
      createDivider(
        { marginBottom: 6 },
        createCircle(
          108,
          { borderWidth: 2 },
          createCircle(
            94,
            BLACK_FILL,
            createHeadline(getInitials(contact.name), 66, 50, { font: 'song', isInverted: true }),
          ),
        ),
      ),
      createHeadline(contact.name, 350, 44, { font: 'kai' }),
      createCaption(contact.jobTitle, { font: 'kai', size: 22 }),
      createCaption(contact.company, { font: 'kai', size: 22 }),
      hasDetails(contact) &&
        createRule({ width: 48, height: 4, alignSelf: 'center', marginVertical: 8 }),
      ...createCenteredDetails(contact, 'sans'),
      createRule({ marginTop: 10 }),
    ),

  sidebar: (contact) =>
    createBox(
      { gap: 10, paddingVertical: 16, paddingLeft: 14 },
      createBox({
        ...BLACK_FILL,
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 0,
        width: 52,
        borderRadius: 26,
      }),
      createBox(
        { position: 'absolute', top: 24, left: 8 },
        createIcon('account-circle', 36, { isInverted: true }),
      ),
      createBox(
        { marginLeft: 54 },
        createHeadline(contact.name, 288, 48, { align: 'left' }),
        createText(contact.jobTitle, { size: 22 }),
        createText(contact.company, { size: 22, isBold: true }),
        createRule({ marginTop: 14, marginBottom: 4 }),
      ),
      ...createDetailRows(contact, { gap: 30, isInverted: true }),
    ),

  badge: (contact) =>
    createBox(
      { borderWidth: 4, borderRadius: 28, padding: 16, gap: 6 },
      createBox({
        width: 84,
        height: 18,
        marginBottom: 8,
        alignSelf: 'center',
        borderWidth: 3,
        borderRadius: 9,
      }),
      createCaption(contact.company, { size: 22, isBold: true }),
      createHeadline(contact.name, 316, 56),
      contact.jobTitle &&
        createBox(
          {
            ...BLACK_FILL,
            maxWidth: '100%',
            alignSelf: 'center',
            borderRadius: 20,
            paddingHorizontal: 18,
            paddingVertical: 5,
          },
          createCaption(contact.jobTitle, { size: 22, isInverted: true }),
        ),
      hasDetails(contact) && createBox({ marginVertical: 10 }, createDashedRule(320, 8)),
      ...createDetailRows(contact),
    ),

  scannable: (contact) =>
    createBox(
      { gap: 4 },
      createHeadline(contact.name, 356, 44),
      createCaption([contact.jobTitle, contact.company].filter(Boolean).join('\n'), { size: 22 }),
      createRule({ marginVertical: 6 }),
      ...createCenteredDetails(contact, 'sans'),
    ),
} satisfies Record<string, (contact: Contact) => ViewNode>;

export const card = defineTemplate({
  fields: {
    name: createTextField({ isRequired: true, maxLength: 40 }),
    jobTitle: createTextField({ maxLength: 50 }),
    company: createTextField({ maxLength: 60 }),
    phone: createTextField({ maxLength: 30, keyboardType: 'phone-pad' }),
    email: createTextField({ maxLength: 60, keyboardType: 'email-address', isLiteral: true }),
    website: createTextField({ maxLength: 80, keyboardType: 'url', isLiteral: true }),
    address: createTextField({ maxLength: 100 }),
    design: createKeyField(DESIGNS),
  },
  buildBlocks({ design, ...contact }) {
    const view = createViewBlock(DESIGNS[design](contact));
    if (design !== 'scannable') return [view];
    return [
      { type: 'barcode', format: 'qr', value: buildVCardPayload(contact), height: 336 },
      view,
    ];
  },
});
