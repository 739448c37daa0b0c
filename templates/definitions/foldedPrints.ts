import { createHorizontalLine } from '@/stripBuilders/study/commonBlocks';
import type { Shape } from '@/types/shape';
import type { DrawingBlock } from '@/types/strip';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import { createTextShape, joinWithTearLines } from '../blocks';
import { defineTemplate } from '../defineTemplate';
import { createLinesField, createListField } from '../fields';
import { getHeadlineSize } from '../textSize';

const FLAG_WIDTH = 136;
const FLAG_HEIGHT = 96;
const CARD_SIDE_HEIGHT = 176;

/** Two equal faces. The band between them wraps around the cable, and they meet back to back. */
function buildCableFlag(text: string): DrawingBlock {
  const center = CONTENT_WIDTH_DOTS / 2;
  const textWidth = FLAG_WIDTH - 14;
  const faces = [0, CONTENT_WIDTH_DOTS - FLAG_WIDTH].flatMap((x): Shape[] => [
    {
      type: 'rect',
      x: x + 1,
      y: 1,
      width: FLAG_WIDTH - 2,
      height: FLAG_HEIGHT - 2,
      cornerRadius: 12,
    },
    createTextShape(
      text,
      { x: x + 7, y: 6, width: textWidth, height: FLAG_HEIGHT - 12 },
      { size: getHeadlineSize(text, textWidth, 36), isBold: true, isWrapped: true },
    ),
  ]);
  return {
    type: 'drawing',
    height: FLAG_HEIGHT,
    shapes: [
      {
        type: 'rect',
        x: FLAG_WIDTH,
        y: 24,
        width: CONTENT_WIDTH_DOTS - 2 * FLAG_WIDTH,
        height: 48,
        fill: 'lightHalftone',
      },
      { type: 'line', x1: center, y1: 0, x2: center, y2: FLAG_HEIGHT, dash: [6, 4] },
      ...faces,
    ],
  };
}

export const cableFlag = defineTemplate({
  fields: { cables: createLinesField({ isRequired: true, maxLength: 24, maxRowCount: 30 }) },
  buildBlocks: ({ cables }) => joinWithTearLines(cables.map(buildCableFlag)),
});

/** The front above the back, with a fold line between them. */
function buildFlashCard([front, back = '']: string[]): DrawingBlock {
  const height = 2 * CARD_SIDE_HEIGHT;
  const textBox = { x: 16, width: CONTENT_WIDTH_DOTS - 32, height: CARD_SIDE_HEIGHT - 24 };
  return {
    type: 'drawing',
    height,
    shapes: [
      {
        type: 'rect',
        x: 2,
        y: 2,
        width: CONTENT_WIDTH_DOTS - 4,
        height: height - 4,
        cornerRadius: 18,
        strokeWidth: 4,
      },
      { ...createHorizontalLine(4, CONTENT_WIDTH_DOTS - 4, CARD_SIDE_HEIGHT), dash: [8, 6] },
      createTextShape(
        front,
        { ...textBox, y: 14 },
        { size: getHeadlineSize(front, textBox.width, 60), isBold: true, isWrapped: true },
      ),
      createTextShape(
        back,
        { ...textBox, y: CARD_SIDE_HEIGHT + 10 },
        { size: 28, lineHeight: 1.3, isWrapped: true },
      ),
    ],
  };
}

export const flashCards = defineTemplate({
  fields: {
    cards: createListField({
      isRequired: true,
      maxLength: 100,
      maxRowCount: 40,
      getColumnLabels: ({ t }) => [t('templates.columns.front'), t('templates.columns.back')],
    }),
  },
  buildBlocks: ({ cards }) => joinWithTearLines(cards.map(buildFlashCard)),
});
