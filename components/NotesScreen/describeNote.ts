import type { TFunction } from 'i18next';

import type { Note } from '@/db/schema';
import type { NoteBlock } from '@/types/note';

const MAX_EXCERPT_LENGTH = 200;

function describeBlock(block: NoteBlock, t: TFunction): string {
  if (block.type === 'image') return `[${t('notes.picture')}]`;
  return block.type === 'text' ? block.text : block.emoji;
}

export function getNoteTitle(note: Note, t: TFunction): string {
  return note.title.trim() || t('notes.untitled');
}

export function getNoteExcerpt(note: Note, t: TFunction): string {
  const text = note.blocks.map((block) => describeBlock(block, t)).join(' ');
  return text.replace(/\s+/g, ' ').trim().slice(0, MAX_EXCERPT_LENGTH);
}
