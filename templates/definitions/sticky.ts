import type { PrintFont } from '@/types/styledText';
import type { ViewNode } from '@/types/view';

import { defineTemplate } from '../defineTemplate';
import { createKeyField, createTextField } from '../fields';
import {
  BLACK_FILL,
  createBox,
  createCaption,
  createDivider,
  createHeadline,
  createIcon,
  createRow,
  createRule,
  createSquare,
  createText,
  createViewBlock,
  FLEXIBLE,
} from '../nodes';
import { createCatFrame, createPath, createStripes, createWave, repeatPath } from '../ornaments';

interface StickyNote {
  title: string;
  message: string;
  signature: string;
}

function createSignature(signature: string, font: PrintFont) {
  return signature && createText(`— ${signature}`, { font, size: 22, align: 'right' });
}

/** The title, message and signature, left-aligned in one font. */
function createParagraphs({ title, message, signature }: StickyNote, font: PrintFont) {
  return [
    createText(title, { font, size: 30, isBold: true }),
    createText(message, { font, size: 26, lineHeight: 1.45 }),
    createSignature(signature, font),
  ];
}

const BINDER_RINGS = repeatPath(
  8,
  (index) => `M${27 + index * 42} 8a6 6 0 0 1 12 0v20a6 6 0 0 1 -12 0z`,
);
const TAPE_OUTLINE = 'M8 12L136 2l-5 9l7 7l-5 9l7 7L12 44l4 -9l-7 -7l5 -9z';
const TAPE_HATCHING = repeatPath(6, (index) => `M${38 + index * 17} ${16 - index * 1.3}l-10 20`);

const DESIGNS = {
  memo: (note) =>
    createBox(
      { borderWidth: 3 },
      createRow(
        { ...BLACK_FILL, gap: 10, paddingHorizontal: 14, paddingVertical: 8 },
        createIcon('pin', 28, { isInverted: true }),
        createText(note.title, { size: 28, isInverted: true, style: FLEXIBLE }),
      ),
      createBox({ padding: 16, gap: 8 }, ...createParagraphs({ ...note, title: '' }, 'sans')),
    ),

  bubble: (note) =>
    createBox(
      {},
      createBox(
        { borderWidth: 4, borderRadius: 34, padding: 22, gap: 4 },
        ...createParagraphs({ ...note, signature: '' }, 'handwritten'),
      ),
      createRow(
        { alignItems: 'flex-start', gap: 4, paddingLeft: 44 },
        createPath('M0 3H12Q14 24 4 38Q36 32 48 3H60', 60, 42, {
          strokeWidth: 4,
          style: { marginTop: -5 },
        }),
        createBox({
          position: 'absolute',
          top: -6,
          left: 58,
          width: 32,
          height: 7,
          backgroundColor: 'white',
        }),
        createText(note.signature, {
          font: 'handwritten',
          isBold: true,
          style: { ...FLEXIBLE, marginTop: 8 },
        }),
      ),
    ),

  taped: (note) =>
    createBox(
      { paddingTop: 22 },
      createBox({ ...BLACK_FILL, position: 'absolute', top: 32, left: 10, right: 0, bottom: 0 }),
      createBox(
        {
          marginRight: 8,
          marginBottom: 8,
          borderWidth: 3,
          padding: 18,
          paddingTop: 30,
          gap: 6,
          backgroundColor: 'white',
        },
        ...createParagraphs(note, 'kai'),
      ),
      createPath(TAPE_OUTLINE + TAPE_HATCHING, 144, 46, {
        fill: 'white',
        strokeWidth: 2.5,
        style: { position: 'absolute', top: 0, left: 104 },
      }),
    ),

  notepad: (note) =>
    createBox(
      { paddingTop: 16 },
      createBox(
        { borderWidth: 3, borderRadius: 14, padding: 18, paddingTop: 28, gap: 8 },
        createHeadline(note.title, 314, 32),
        note.title && createRule(),
        ...createParagraphs({ ...note, title: '' }, 'sans'),
      ),
      createPath(BINDER_RINGS, 360, 36, {
        fill: 'white',
        strokeWidth: 3,
        style: { position: 'absolute', top: 0 },
      }),
    ),

  quote: ({ title, message, signature }) =>
    createBox(
      { gap: 8 },
      createDivider({}, createIcon('format-quote-open', 52)),
      createCaption(title, { font: 'song', size: 22, isBold: true }),
      createText(message, { font: 'song', size: 28, lineHeight: 1.5, align: 'center' }),
      signature && createCaption(`— ${signature}`, { font: 'song', size: 22 }),
      createRule({ width: 72, height: 5, marginTop: 8, alignSelf: 'center' }),
    ),

  airmail: (note) =>
    createBox(
      { gap: 12 },
      createStripes(360, 14, 24),
      createRow(
        { gap: 6 },
        createHeadline(note.title, 226, 32, { font: 'kai', align: 'left', style: FLEXIBLE }) ??
          createBox(FLEXIBLE),
        createBox({}, createWave(48), createWave(48), createWave(48)),
        createSquare(
          68,
          { borderWidth: 3, borderStyle: 'dashed' },
          createSquare(52, BLACK_FILL, createIcon('bird', 38, { isInverted: true })),
        ),
      ),
      ...createParagraphs({ ...note, title: '' }, 'kai'),
      createStripes(360, 14, 24),
    ),

  kitten: (note) => createCatFrame(...createParagraphs(note, 'handwritten')),

  important: (note) =>
    createRow(
      { borderWidth: 4, alignItems: 'stretch' },
      createBox(
        { ...BLACK_FILL, width: 60, alignItems: 'center', paddingVertical: 14, paddingRight: 4 },
        createIcon('alert', 42, { isInverted: true }),
      ),
      createBox({ ...FLEXIBLE, padding: 14, gap: 6 }, ...createParagraphs(note, 'sans')),
    ),
} satisfies Record<string, (note: StickyNote) => ViewNode>;

export const sticky = defineTemplate({
  fields: {
    message: createTextField({ isRequired: true, isMultiline: true, maxLength: 300 }),
    title: createTextField({ maxLength: 40 }),
    signature: createTextField({ maxLength: 40 }),
    design: createKeyField(DESIGNS),
  },
  buildBlocks: ({ design, ...note }) => [createViewBlock(DESIGNS[design](note))],
});
