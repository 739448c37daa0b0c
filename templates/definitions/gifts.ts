import { joinWithTearLines } from '../blocks';
import { defineTemplate } from '../defineTemplate';
import { createKeyField, createNumberField, createTextField } from '../fields';
import {
  BLACK_FILL,
  CENTERED,
  createBox,
  createCaption,
  createCircle,
  createDivider,
  createHeadline,
  createIcon,
  createRow,
  createText,
  createViewBlock,
  FLEXIBLE,
} from '../nodes';
import { createDashedRule, createPath, MOTIFS } from '../ornaments';

const TAG_TOP = 'M2 72V62L70 2H290L358 62V72M166 36a14 14 0 1 0 28 0a14 14 0 1 0 -28 0';
const BOOKMARK_TAIL = 'M2 0V66L180 12L358 66V0';

/** A dotted line with `name` on it; without a name it is filled in by hand. */
function createNameLine(label: string, name: string) {
  return createRow(
    { alignItems: 'flex-end' },
    createText(label, { font: 'song', size: 22, style: { width: 68 } }),
    createBox(
      { ...FLEXIBLE, minHeight: 44, justifyContent: 'flex-end' },
      createText(name, { font: 'handwritten', size: 28, align: 'center' }),
      createDashedRule(244),
    ),
  );
}

export const giftTag = defineTemplate({
  fields: {
    message: createTextField({ isRequired: true, maxLength: 80 }),
    recipient: createTextField({ maxLength: 40 }),
    sender: createTextField({ maxLength: 40 }),
  },
  buildBlocks({ message, recipient, sender }, { t }) {
    const sparkle = createIcon('star-four-points', 22);
    const node = createBox(
      {},
      createPath(TAG_TOP, 360, 70, { strokeWidth: 4 }),
      createBox(
        { gap: 10, padding: 20, paddingTop: 0, borderWidth: 4, borderTopWidth: 0 },
        createRow({ ...CENTERED, gap: 14 }, sparkle, createIcon('gift', 68), sparkle),
        createHeadline(message, 308, 44, { font: 'kai' }),
        createNameLine(t('templates.fields.recipient'), recipient),
        createNameLine(t('templates.fields.sender'), sender),
      ),
    );
    return [createViewBlock(node)];
  },
});

/** The two notches and the perforation between a ticket and its stub. */
const PERFORATION = createRow(
  { gap: 6 },
  createPath('M2 0V2a14 14 0 0 1 0 28V32', 20, 32, { strokeWidth: 4 }),
  createDashedRule(308, 8),
  createPath('M18 0V2a14 14 0 0 0 0 28V32', 20, 32, { strokeWidth: 4 }),
);

export const coupon = defineTemplate({
  fields: {
    offer: createTextField({ isRequired: true, maxLength: 60 }),
    terms: createTextField({ maxLength: 100 }),
    couponCount: createNumberField({ min: 1, max: 20, defaultValue: 1 }),
  },
  buildBlocks({ offer, terms, couponCount }, { t }) {
    const star = createIcon('star', 20);
    const createCoupon = (serialNumber: number) =>
      createBox(
        {},
        createBox(
          { gap: 8, padding: 16, paddingBottom: 2, borderWidth: 4, borderBottomWidth: 0 },
          createDivider(
            {},
            star,
            createText(t('templates.print.coupon'), { size: 22, isBold: true }),
            star,
          ),
          createHeadline(offer, 316, 52, { font: 'song' }),
        ),
        PERFORATION,
        createRow(
          {
            gap: 12,
            padding: 16,
            paddingTop: 2,
            borderWidth: 4,
            borderTopWidth: 0,
            justifyContent: 'center',
          },
          createText(terms, { size: 20, style: FLEXIBLE }),
          createBox(
            { ...BLACK_FILL, paddingHorizontal: 10, paddingVertical: 4, borderRadius: 6 },
            createText(`No. ${String(serialNumber).padStart(2, '0')}`, {
              size: 20,
              isInverted: true,
            }),
          ),
        ),
      );
    return joinWithTearLines(
      Array.from({ length: couponCount }, (_, index) => createViewBlock(createCoupon(index + 1))),
    );
  },
});

export const bookmark = defineTemplate({
  fields: {
    quotation: createTextField({ isRequired: true, isMultiline: true, maxLength: 200 }),
    author: createTextField({ maxLength: 40 }),
    motif: createKeyField(MOTIFS),
  },
  buildBlocks({ quotation, author, motif }) {
    const node = createBox(
      {},
      createBox(
        {
          minHeight: 600,
          justifyContent: 'space-between',
          gap: 24,
          padding: 24,
          borderWidth: 4,
          borderBottomWidth: 0,
        },
        createCircle(32, { alignSelf: 'center', borderWidth: 4 }),
        createBox(
          { gap: 20 },
          createText(quotation, {
            font: 'kai',
            size: quotation.length > 60 ? 28 : 36,
            lineHeight: 1.6,
            align: 'center',
          }),
          author && createCaption(`— ${author}`, { font: 'song', size: 22 }),
        ),
        createDivider({ marginHorizontal: 30 }, createIcon(MOTIFS[motif], 56)),
      ),
      createPath(BOOKMARK_TAIL, 360, 70, { strokeWidth: 4 }),
    );
    return [createViewBlock(node)];
  },
});
