import { add } from 'date-fns/add';

import type { IconNode, ViewNode } from '@/types/view';

import { joinWithTearLines } from '../blocks';
import { formatDate } from '../calendarDates';
import { defineTemplate } from '../defineTemplate';
import {
  createChoiceField,
  createDateField,
  createKeyField,
  createLinesField,
  createNumberField,
  createTextField,
} from '../fields';
import {
  BLACK_FILL,
  createBox,
  createCaption,
  createCircle,
  createHeadline,
  createIcon,
  createRow,
  createRule,
  createText,
  createViewBlock,
  FLEXIBLE,
} from '../nodes';
import { MOTIFS } from '../ornaments';
import { estimateTextWidth } from '../textSize';

interface NameTag {
  name: string;
  group: string;
  greeting: string;
  icon: IconNode['name'];
}

const NAME_TAG_DESIGNS = {
  school: ({ name, group, icon }) =>
    createRow(
      { gap: 12, padding: 10, paddingRight: 20, borderWidth: 3, borderRadius: 46 },
      createCircle(68, BLACK_FILL, createIcon(icon, 42, { isInverted: true })),
      createBox(
        FLEXIBLE,
        createHeadline(name, 240, 40, { font: 'kai', align: 'left' }),
        createCaption(group, { align: 'left' }),
      ),
    ),

  hello: ({ name, group, greeting }) =>
    createBox(
      { ...BLACK_FILL, gap: 8, padding: 4, paddingVertical: 12, borderRadius: 20 },
      createCaption(greeting, { size: 28, isInverted: true }),
      createBox(
        { padding: 16, backgroundColor: 'white' },
        createHeadline(name, 316, 64, { font: 'handwritten' }),
      ),
      createCaption(group, { size: 22, isInverted: true, style: { marginHorizontal: 12 } }),
    ),

  slim: ({ name, group }) =>
    createBox(
      { paddingLeft: 14, borderLeftWidth: 10 },
      createHeadline(name, 332, 36, { align: 'left' }),
      createCaption(group, { align: 'left' }),
    ),
} satisfies Record<string, (tag: NameTag) => ViewNode>;

export const nameTags = defineTemplate({
  fields: {
    names: createLinesField({ isRequired: true, maxLength: 40, maxRowCount: 60 }),
    group: createTextField({ maxLength: 40 }),
    design: createKeyField(NAME_TAG_DESIGNS),
    motif: createKeyField(MOTIFS, { visibleWhen: { key: 'design', options: ['school'] } }),
  },
  buildBlocks({ names, group, design, motif }, { t }) {
    const tag = { group, greeting: t('templates.print.greeting'), icon: MOTIFS[motif] };
    return joinWithTearLines(
      names.map((name) => createViewBlock(NAME_TAG_DESIGNS[design]({ ...tag, name }))),
    );
  },
});

export const priceTag = defineTemplate({
  fields: {
    product: createTextField({ isRequired: true, maxLength: 60 }),
    price: createTextField({ isRequired: true, maxLength: 16 }),
    previousPrice: createTextField({ maxLength: 16 }),
    caption: createTextField({ maxLength: 60 }),
  },
  buildBlocks({ product, price, previousPrice, caption }) {
    const node = createBox(
      { borderWidth: 4 },
      createBox(
        { ...BLACK_FILL, padding: 10, paddingTop: 6 },
        createHeadline(product, 328, 32, { isInverted: true }),
      ),
      createBox(
        { padding: 12 },
        previousPrice &&
          createBox(
            { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: 4 },
            createText(previousPrice, {
              size: Math.min(26, Math.floor(310 / estimateTextWidth(previousPrice))),
            }),
            createRule({ position: 'absolute', top: '52%', left: 0, right: 0 }),
          ),
        createHeadline(price, 320, 92),
        createCaption(caption),
      ),
    );
    return [createViewBlock(node)];
  },
});

export const useByLabel = defineTemplate({
  fields: {
    food: createTextField({ isRequired: true, maxLength: 60 }),
    storedDate: createDateField(),
    shelfLife: createNumberField({ min: 1, max: 36, defaultValue: 3 }),
    shelfLifeUnit: createChoiceField(['days', 'weeks', 'months']),
    caption: createTextField({ maxLength: 60 }),
  },
  buildBlocks({ food, storedDate, shelfLife, shelfLifeUnit, caption }, { t, language }) {
    const expiryDate = add(storedDate, { [shelfLifeUnit]: shelfLife });
    const rowStyle = {
      justifyContent: 'space-between',
      paddingHorizontal: 12,
      paddingVertical: 8,
    } as const;
    const node = createBox(
      { borderWidth: 3 },
      createBox(
        { padding: 12 },
        createHeadline(food, 326, 42, { align: 'left' }),
        createCaption(caption, { align: 'left' }),
      ),
      createRule(),
      createRow(
        rowStyle,
        createText(t('templates.print.stored'), { size: 22 }),
        createText(formatDate(storedDate, 'fullDate', language), { size: 22 }),
      ),
      createRow(
        { ...rowStyle, ...BLACK_FILL },
        createText(t('templates.print.useBy'), { size: 24, isInverted: true }),
        createText(formatDate(expiryDate, 'fullDate', language), { size: 28, isInverted: true }),
      ),
    );
    return [createViewBlock(node)];
  },
});
