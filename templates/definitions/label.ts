import type { IconNode, ViewNode } from '@/types/view';

import { joinWithTearLines } from '../blocks';
import { defineTemplate } from '../defineTemplate';
import { createKeyField, createLinesField, createTextField } from '../fields';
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
  createRule,
  createViewBlock,
  FLEXIBLE,
} from '../nodes';
import { createCatFrame, createDoubleFrame, createPath, createStripes, MOTIFS } from '../ornaments';

interface Label {
  text: string;
  caption: string;
  icon: IconNode['name'];
}

const DESIGNS = {
  classic: ({ text, caption }) =>
    createDoubleFrame(
      createHeadline(text, 304, 56, { font: 'song' }),
      caption && createDivider({ marginHorizontal: 70 }, createIcon('rhombus', 14)),
      createCaption(caption, { font: 'song' }),
    ),

  withIcon: ({ text, caption, icon }) =>
    createRow(
      { ...BLACK_FILL, borderRadius: 16, padding: 4, alignItems: 'stretch' },
      createBox(
        { ...CENTERED, width: 88, minHeight: 96 },
        createIcon(icon, 56, { isInverted: true }),
      ),
      createBox(
        {
          ...FLEXIBLE,
          justifyContent: 'center',
          padding: 14,
          borderRadius: 12,
          backgroundColor: 'white',
        },
        createHeadline(text, 232, 48, { align: 'left' }),
        createCaption(caption, { align: 'left' }),
      ),
    ),

  pantry: ({ text, caption, icon }) =>
    createBox(
      { gap: 4 },
      createDivider({}, createIcon(icon, 40)),
      createHeadline(text, 350, 64, { font: 'kai' }),
      createCaption(caption, { font: 'kai', size: 22 }),
      createRule({ marginTop: 10 }),
      createRule({ height: 5 }),
    ),

  solid: ({ text, caption }) =>
    createBox(
      { ...BLACK_FILL, borderRadius: 22, padding: 7 },
      createBox(
        { borderWidth: 3, borderColor: 'white', borderRadius: 16, padding: 14 },
        createHeadline(text, 308, 60, { isInverted: true }),
        createCaption(caption, { size: 22, isInverted: true }),
      ),
    ),

  ribbon: ({ text, caption }) =>
    createBox(
      { gap: 8 },
      createRow({ ...CENTERED, gap: 6 }, ...[18, 28, 18].map((size) => createIcon('star', size))),
      createRow(
        { alignItems: 'flex-end' },
        createPath('M0 0H36V44H52V56H0L16 28Z', 52, 56, {
          fill: 'black',
          style: { marginRight: -16 },
        }),
        createBox(
          {
            ...FLEXIBLE,
            justifyContent: 'center',
            minHeight: 64,
            marginBottom: 12,
            borderWidth: 3,
            padding: 8,
          },
          createHeadline(text, 262, 46, { font: 'song' }),
        ),
        createPath('M52 0H16V44H0V56H52L36 28Z', 52, 56, {
          fill: 'black',
          style: { marginLeft: -16 },
        }),
      ),
      createCaption(caption, { font: 'song', style: { marginTop: -8, marginHorizontal: 56 } }),
    ),

  kitten: ({ text, caption }) =>
    createCatFrame(
      createHeadline(text, 316, 52, { font: 'handwritten' }),
      createCaption(caption, { font: 'handwritten', size: 22 }),
    ),

  luggage: ({ text, caption }) =>
    createRow(
      {
        minHeight: 112,
        gap: 14,
        paddingLeft: 18,
        borderWidth: 4,
        borderRadius: 10,
        borderTopLeftRadius: 56,
        borderBottomLeftRadius: 56,
      },
      createCircle(28, { borderWidth: 6 }),
      createBox({ ...BLACK_FILL, width: 2, alignSelf: 'stretch', marginVertical: 14 }),
      createBox(
        { ...FLEXIBLE, paddingVertical: 12, paddingRight: 12 },
        createHeadline(text, 260, 48, { align: 'left' }),
        createCaption(caption, { align: 'left' }),
      ),
    ),

  caution: ({ text, caption }) =>
    createBox(
      { borderWidth: 4 },
      createStripes(352, 20, 16),
      createBox(
        { borderTopWidth: 4, borderBottomWidth: 4, padding: 12 },
        createHeadline(text, 324, 64),
        createCaption(caption, { size: 22, isBold: true }),
      ),
      createStripes(352, 20, 16),
    ),
} satisfies Record<string, (label: Label) => ViewNode>;

export const label = defineTemplate({
  fields: {
    labels: createLinesField({ isRequired: true, maxLength: 60, maxRowCount: 30 }),
    caption: createTextField({ maxLength: 60 }),
    design: createKeyField(DESIGNS),
    motif: createKeyField(MOTIFS, {
      visibleWhen: { key: 'design', options: ['withIcon', 'pantry'] },
    }),
  },
  buildBlocks: ({ labels, caption, design, motif }) =>
    joinWithTearLines(
      labels.map((text) =>
        createViewBlock(DESIGNS[design]({ text, caption, icon: MOTIFS[motif] })),
      ),
    ),
});
