import type { Note } from '@/db/schema';
import { isBlankBlock } from '@/journal/noteBlocks';
import type { NoteBlock } from '@/types/note';
import type { CapturableBlock } from '@/types/view';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

export const NOTE_TITLE_SIZE = 34;
export const NOTE_LINE_HEIGHT = 1.35;

/** Within the smallest texture size of current phones, and far below the length of a job. */
const MAX_CAPTURE_HEIGHT = 3000;

const BLOCK_GAP: CapturableBlock = { type: 'spacer', height: 10 };

/** Splits `text` into parts that each fit one capture: between paragraphs, else between words. */
export function splitForCapture(text: string, size: number): string[] {
  const charactersPerLine = Math.floor(CONTENT_WIDTH_DOTS / size);
  const maxLineCount = Math.floor(MAX_CAPTURE_HEIGHT / (size * NOTE_LINE_HEIGHT));
  const maxLength = charactersPerLine * maxLineCount;
  const paragraphPattern = new RegExp(`.{1,${maxLength}}(?: |$)|.{1,${maxLength}}`, 'gu');
  // A no-break space keeps the height of an empty line at either end of a part.
  const paragraphs = text
    .split(/\r?\n/)
    .flatMap((line) => line.match(paragraphPattern) ?? '\u00a0');

  const parts: string[][] = [];
  let remainingLineCount = 0;
  for (const paragraph of paragraphs) {
    const lineCount = Math.ceil(paragraph.length / charactersPerLine);
    if (lineCount > remainingLineCount) {
      parts.push([]);
      remainingLineCount = maxLineCount;
    }
    parts[parts.length - 1].push(paragraph);
    remainingLineCount -= lineCount;
  }
  return parts.map((part) => part.join('\n'));
}

function convertBlock(block: NoteBlock, getUri: (path: string) => string): CapturableBlock[] {
  const { size, align } = block;
  const style = { type: 'text', size, align, lineHeight: NOTE_LINE_HEIGHT } as const;
  switch (block.type) {
    case 'text':
      return splitForCapture(block.text.trimEnd(), size).map((text) => ({
        type: 'view',
        node: { ...style, text, font: block.font, isBold: block.isBold },
      }));
    case 'sticker':
      return [{ type: 'view', node: { ...style, text: block.emoji } }];
    case 'image':
      return [
        {
          type: 'image',
          binarizationMode: 'dither',
          uri: getUri(block.path),
          maxWidth: size,
          align,
        },
      ];
  }
}

function buildTitleBlocks({ title, font }: Note): CapturableBlock[] {
  if (title.trim() === '') return [];
  return [
    {
      type: 'view',
      node: { type: 'text', text: title.trim(), font, size: NOTE_TITLE_SIZE, isBold: true },
    },
    { type: 'spacer', height: 4 },
    { type: 'rule', style: 'solid' },
  ];
}

/** Returns the views and pictures of a note, for `useCapturedDocument`. */
export function buildNoteBlocks(note: Note, getUri: (path: string) => string): CapturableBlock[] {
  const contentSections = note.blocks
    .filter((block) => !isBlankBlock(block))
    .map((block) => convertBlock(block, getUri));
  return [buildTitleBlocks(note), ...contentSections]
    .filter((section) => section.length > 0)
    .flatMap((section, index) => (index === 0 ? section : [BLOCK_GAP, ...section]));
}
