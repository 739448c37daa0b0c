import type { ViewNode } from '@/types/view';

import {
  appendBlankRows,
  blankRowCountField,
  CHECKBOX,
  createItemRow,
  findListErrors,
} from '../checklist';
import { defineTemplate } from '../defineTemplate';
import { createKeyField, createListField, createTextField } from '../fields';
import {
  BLACK_FILL,
  createBox,
  createCircle,
  createHeadline,
  createIcon,
  createRow,
  createRule,
  createText,
  createViewBlock,
  FLEXIBLE,
} from '../nodes';
import { createDashedRule, createPath, createWave, createZigzag } from '../ornaments';

interface TodoList {
  title: string;
  /** An empty item is a row to fill in by hand. */
  items: string[];
  totalLabel: string;
}

const CLIP_OUTLINE =
  'M0 46V30q0 -12 12 -12H42a18 18 0 0 1 36 0H108q12 0 12 12V46ZM53 18a7 7 0 0 0 14 0a7 7 0 0 0 -14 0';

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
          lineHeight: 1.15,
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

export const todo = defineTemplate({
  fields: {
    title: createTextField({ maxLength: 40 }),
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
