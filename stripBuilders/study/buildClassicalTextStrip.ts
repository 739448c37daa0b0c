import type { ClassicalText } from '@/study/chinese/content';
import { formatAttribution } from '@/study/chinese/lessons';
import {
  maskParagraphs,
  splitClauses,
  type RecitationCharacter,
  type RecitationMode,
} from '@/study/chinese/recitation';
import type { Shape, TextShape } from '@/types/shape';
import type { StripBlock, StripDocument } from '@/types/strip';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import { createHorizontalLine, createSpacer } from './commonBlocks';
import { wrapItems } from './wrapItems';

const CHARACTER_SIZE = 32;
const PROSE_SIZE = 27;
const PUNCTUATION_SIZE = 24;
/** 6 mm, so that a seven-character verse and its punctuation fill one row. */
const BLANK_WIDTH = 48;
const ROW_HEIGHT = 54;
const PARAGRAPH_INDENT = '\u3000\u3000';

function buildWholeTextBlocks({ kind, paragraphs }: ClassicalText): StripBlock[] {
  if (kind === 'prose') {
    return paragraphs.map((paragraph) => ({
      type: 'text',
      text: PARAGRAPH_INDENT + paragraph,
      font: 'kai',
      size: PROSE_SIZE,
    }));
  }
  // The leading space balances the closing punctuation, whose glyph is mostly empty.
  return paragraphs.flatMap(splitClauses).map((clause) => ({
    type: 'text',
    text: `\u00a0\u00a0${clause}`,
    font: 'kai',
    size: CHARACTER_SIZE,
    align: 'center',
  }));
}

function createText(text: string, x: number, width: number, size: number): TextShape {
  return {
    type: 'text',
    text,
    x,
    y: 6,
    width,
    height: ROW_HEIGHT - 6,
    font: 'kai',
    size,
    align: 'center',
  };
}

function createPunctuation(text: string, x: number): TextShape[] {
  return text ? [createText(text, x, text.length * PUNCTUATION_SIZE, PUNCTUATION_SIZE)] : [];
}

function createCharacterShapes(
  { prefix, character, isHidden, suffix }: RecitationCharacter,
  startX: number,
): Shape[] {
  const x = startX + prefix.length * PUNCTUATION_SIZE;
  return [
    ...createPunctuation(prefix, startX),
    isHidden
      ? createHorizontalLine(x + 3, x + BLANK_WIDTH - 3, ROW_HEIGHT - 3)
      : createText(character, x, BLANK_WIDTH, CHARACTER_SIZE),
    ...createPunctuation(suffix, x + BLANK_WIDTH),
  ];
}

function getCharacterWidth({ prefix, suffix }: RecitationCharacter): number {
  return BLANK_WIDTH + (prefix.length + suffix.length) * PUNCTUATION_SIZE;
}

function buildRecitationBlocks(
  { kind, paragraphs }: ClassicalText,
  mode: RecitationMode,
): StripBlock[] {
  return maskParagraphs(paragraphs, mode)
    .flatMap((clauses) => (kind === 'poem' ? clauses : [clauses.flat()]))
    .flatMap((line) => wrapItems(line, getCharacterWidth))
    .map((row) => {
      const rowWidth = row.reduce((width, { item }) => width + getCharacterWidth(item), 0);
      const indent = kind === 'poem' ? (CONTENT_WIDTH_DOTS - rowWidth) / 2 : 0;
      const shapes = row.flatMap(({ item, x }) => createCharacterShapes(item, indent + x));
      return { type: 'drawing', height: ROW_HEIGHT, shapes };
    });
}

/** Omits a parenthesized first line, as in 浣溪沙（身向云山那畔行）, which would reveal the blanks. */
function formatTitle({ title, paragraphs }: ClassicalText): string {
  return title.replace(/（(.+)）$/, (suffix, line: string) =>
    paragraphs.join('').includes(line) ? '' : suffix,
  );
}

export function buildClassicalTextStrip(text: ClassicalText, mode: RecitationMode): StripDocument {
  return {
    blocks: [
      { type: 'text', text: formatTitle(text), font: 'song', size: 32, align: 'center' },
      { type: 'text', text: formatAttribution(text), size: 20, align: 'center' },
      createSpacer(8),
      ...(mode === 'whole' ? buildWholeTextBlocks(text) : buildRecitationBlocks(text, mode)),
    ],
  };
}
