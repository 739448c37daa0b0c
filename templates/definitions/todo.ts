import type { FieldErrors } from '@/types/template';
import type { PrintFont } from '@/types/styledText';
import type { ViewNode } from '@/types/view';

import { defineTemplate } from '../defineTemplate';
import { createKeyField, createListField, createNumberField, createTextField } from '../fields';
import {
  BLACK_FILL,
  createBox,
  createCircle,
  createHeadline,
  createIcon,
  createRow,
  createRule,
  createSquare,
  createText,
  createViewBlock,
  FLEXIBLE,
  type Child,
} from '../nodes';
import { createDashedRule, createPath, createWave, createZigzag } from '../ornaments';

interface TodoList {
  title: string;
  /** An empty item is a row to fill in by hand. */
  items: string[];
  totalLabel: string;
}

const CHECKBOX = createSquare(24, { borderWidth: 2, borderRadius: 4 });
const CLIP_OUTLINE =
  'M0 46V30q0 -12 12 -12H42a18 18 0 0 1 36 0H108q12 0 12 12V46ZM53 18a7 7 0 0 0 14 0a7 7 0 0 0 -14 0';

function createItemRow(leading: Child, item: string, font: PrintFont, trailing?: Child) {
  return createRow(
    { minHeight: 52, gap: 12, paddingVertical: 8 },
    leading,
    createBox(FLEXIBLE, createText(item, { font, lineHeight: 1.3 })),
    trailing,
  );
}

const DESIGNS = {
  checklist: ({ title, items }) =>
    createBox(
      {},
      createHeadline(title, 356, 44, { align: 'left' }),
      createRule({ height: 6, marginTop: 8 }),
      ...items.flatMap((item) => [createItemRow(CHECKBOX, item, 'sans'), createDashedRule()]),
    ),

  clipboard: ({ title, items }) =>
    createBox(
      { paddingTop: 28 },
      createBox(
        {
          borderWidth: 6,
          borderRadius: 20,
          paddingHorizontal: 16,
          paddingTop: 22,
          paddingBottom: 6,
        },
        createHeadline(title, 312, 34, { style: { marginBottom: 10 } }),
        ...items.flatMap((item) => [createRule(), createItemRow(CHECKBOX, item, 'sans')]),
      ),
      createPath(CLIP_OUTLINE, 120, 46, {
        fill: 'black',
        style: { position: 'absolute', top: 0, left: 120 },
      }),
    ),

  numbered: ({ title, items }) =>
    createBox(
      { gap: 8 },
      createBox(
        { ...BLACK_FILL, borderRadius: 12, padding: 10 },
        createHeadline(title, 336, 34, { isInverted: true }),
      ),
      ...items.map((item, index) => {
        const number = createText(String(index + 1).padStart(2, '0'), {
          font: 'song',
          size: 28,
          isBold: true,
        });
        return createBox(
          { borderWidth: 2, borderRadius: 12, paddingHorizontal: 12 },
          createItemRow(number, item, 'sans', createCircle(26, { borderWidth: 2 })),
        );
      }),
    ),

  receipt: ({ title, items, totalLabel }) =>
    createBox(
      { gap: 10 },
      createZigzag(),
      createHeadline(title, 356, 38, { font: 'song' }),
      createDashedRule(360, 10),
      createBox(
        {},
        ...items.map((item) => createItemRow(createIcon('asterisk', 16), item, 'song', CHECKBOX)),
      ),
      createDashedRule(360, 10),
      createRow(
        { justifyContent: 'space-between' },
        createText(totalLabel, { font: 'song', isBold: true }),
        createText(`____ / ${items.length} `, { font: 'song', isBold: true }),
      ),
      createZigzag(),
    ),

  timeline: ({ title, items }) =>
    createBox(
      {},
      createBox({ ...BLACK_FILL, position: 'absolute', top: 26, bottom: 10, left: 24, width: 4 }),
      createRow(
        { gap: 12, marginBottom: 6, alignItems: 'flex-start' },
        createCircle(52, BLACK_FILL, createIcon('flag-variant', 32, { isInverted: true })),
        createHeadline(title, 292, 38, {
          font: 'kai',
          align: 'left',
          style: { ...FLEXIBLE, alignSelf: 'center' },
        }),
      ),
      ...items.flatMap((item) => [
        createItemRow(
          createCircle(28, { marginHorizontal: 12, borderWidth: 4, backgroundColor: 'white' }),
          item,
          'kai',
        ),
        createBox({ marginLeft: 64 }, createDashedRule(296)),
      ]),
      createCircle(16, { ...BLACK_FILL, marginLeft: 18 }),
    ),

  hearts: ({ title, items }) =>
    createBox(
      {
        borderWidth: 3,
        borderRadius: 30,
        paddingHorizontal: 21,
        paddingTop: 14,
        paddingBottom: 22,
      },
      createRow(
        { gap: 8, marginBottom: 4 },
        createIcon('flower-tulip', 34),
        createHeadline(title, 224, 38, { font: 'handwritten', style: FLEXIBLE }),
        createIcon('flower-tulip', 34),
      ),
      createWave(312),
      ...items.flatMap((item) => [
        createItemRow(createIcon('heart-outline', 28), item, 'handwritten'),
        createDashedRule(312),
      ]),
    ),
} satisfies Record<string, (list: TodoList) => ViewNode>;

const titleField = createTextField({ maxLength: 40 });
const blankRowCountField = createNumberField({ min: 0, max: 20, defaultValue: 0 });

interface ListValues {
  items: string[][];
  blankRowCount: number;
}

function findListErrors({ items, blankRowCount }: ListValues): FieldErrors {
  return items.length + blankRowCount === 0 ? { items: { code: 'emptyList' } } : {};
}

function appendBlankRows({ items, blankRowCount }: ListValues): string[][] {
  return [...items, ...Array.from({ length: blankRowCount }, () => [''])];
}

export const todo = defineTemplate({
  fields: {
    title: titleField,
    items: createListField({ maxLength: 80, maxRowCount: 40 }),
    blankRowCount: blankRowCountField,
    design: createKeyField(DESIGNS),
  },
  findErrors: findListErrors,
  buildBlocks: (values, { t }) => [
    createViewBlock(
      DESIGNS[values.design]({
        title: values.title || t('templates.print.todo'),
        items: appendBlankRows(values).map(([item]) => item),
        totalLabel: t('templates.print.done'),
      }),
    ),
  ],
});

export const shoppingList = defineTemplate({
  fields: {
    title: titleField,
    items: createListField({
      maxLength: 40,
      maxRowCount: 40,
      getColumnLabels: ({ t }) => [t('templates.columns.item'), t('templates.columns.quantity')],
    }),
    blankRowCount: blankRowCountField,
  },
  findErrors: findListErrors,
  buildBlocks(values, { t }) {
    const header = createRow(
      { gap: 12, paddingBottom: 10, borderBottomWidth: 4 },
      createSquare(
        56,
        { ...BLACK_FILL, borderRadius: 14 },
        createIcon('cart', 36, { isInverted: true }),
      ),
      createHeadline(values.title || t('tools.names.shoppingList'), 288, 36, {
        align: 'left',
        style: FLEXIBLE,
      }),
    );
    const rows = appendBlankRows(values).flatMap(([item, quantity = '']) => [
      createItemRow(
        CHECKBOX,
        item,
        'sans',
        createText(quantity, {
          size: 22,
          isBold: true,
          align: 'right',
          style: { maxWidth: 140, marginRight: 2 },
        }),
      ),
      createDashedRule(),
    ]);
    return [createViewBlock(createBox({}, header, ...rows))];
  },
});
