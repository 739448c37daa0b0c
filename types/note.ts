import type { Alignment, PrintFont } from './styledText';

export interface NoteTextBlock {
  id: string;
  type: 'text';
  text: string;
  font: PrintFont;
  /** The em size in dots. */
  size: number;
  isBold: boolean;
  align: Alignment;
}

export interface NoteImageBlock {
  id: string;
  type: 'image';
  /** The note's own copy of the image. */
  path: string;
  /** Width divided by height. */
  aspectRatio: number;
  /** The printed width in dots. */
  size: number;
  align: Alignment;
}

export interface NoteStickerBlock {
  id: string;
  type: 'sticker';
  emoji: string;
  /** The em size in dots. */
  size: number;
  align: Alignment;
}

export type NoteBlock = NoteTextBlock | NoteImageBlock | NoteStickerBlock;
