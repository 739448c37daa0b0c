import { nanoid } from '@reduxjs/toolkit';

import type { Note } from '@/db/schema';
import type { MaterialContent } from '@/types/material';
import type { NoteBlock, NoteTextBlock } from '@/types/note';
import type { PrintFont } from '@/types/styledText';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import { getPoemSections } from './poems';

/** The sizes that the editor offers for each type of block, in dots. */
export const BLOCK_SIZES: Record<NoteBlock['type'], number[]> = {
  text: [18, 22, 26, 32, 40, 52, 64],
  image: [120, 180, 240, 300, CONTENT_WIDTH_DOTS],
  sticker: [48, 64, 96, 144, 200, 260],
};

export function createTextBlock(font: PrintFont): NoteTextBlock {
  return { id: nanoid(), type: 'text', text: '', font, size: 26, isBold: false, align: 'left' };
}

export function createNote(id: string): Note {
  return { id, title: '', font: 'sans', blocks: [createTextBlock('sans')], updatedAt: Date.now() };
}

/** An image's `path` must already be the note's own copy. */
export function createMaterialBlocks(content: MaterialContent): NoteBlock[] {
  const commonFields = { id: nanoid(), align: 'center' } as const;
  switch (content.kind) {
    case 'image':
      return [
        {
          ...commonFields,
          type: 'image',
          path: content.path,
          aspectRatio: content.aspectRatio,
          size: CONTENT_WIDTH_DOTS,
        },
      ];
    case 'emoji':
      return [{ ...commonFields, type: 'sticker', emoji: content.text, size: 96 }];
    case 'poem':
      return getPoemSections(content).map((section) => ({
        ...createTextBlock(section.font),
        ...section,
      }));
  }
}

export function isBlankBlock(block: NoteBlock): boolean {
  return block.type === 'text' && block.text.trim() === '';
}

export function isBlankNote({ title, blocks }: Note): boolean {
  return title.trim() === '' && blocks.every(isBlankBlock);
}

export function listImagePaths(note: Note): string[] {
  return note.blocks.flatMap((block) => (block.type === 'image' ? block.path : []));
}

/** Inserts `newBlocks` after the block `anchorId`, or at the end if there is no such block. */
export function insertBlocks(
  blocks: NoteBlock[],
  anchorId: string | null,
  newBlocks: NoteBlock[],
): NoteBlock[] {
  if (!blocks.some((block) => block.id === anchorId)) return [...blocks, ...newBlocks];
  return blocks.flatMap((block) => (block.id === anchorId ? [block, ...newBlocks] : block));
}

export function moveBlock(
  blocks: NoteBlock[],
  sourceIndex: number,
  targetIndex: number,
): NoteBlock[] {
  const otherBlocks = blocks.filter((_, index) => index !== sourceIndex);
  return [
    ...otherBlocks.slice(0, targetIndex),
    blocks[sourceIndex],
    ...otherBlocks.slice(targetIndex),
  ];
}
