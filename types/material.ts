export const MATERIAL_KINDS = ['image', 'emoji', 'poem'] as const;
export type MaterialKind = (typeof MATERIAL_KINDS)[number];

export interface ImageContent {
  kind: 'image';
  /** The material's own copy of the image. */
  path: string;
  /** Width divided by height. */
  aspectRatio: number;
}

export interface EmojiContent {
  kind: 'emoji';
  text: string;
}

export interface PoemContent {
  kind: 'poem';
  title: string;
  author: string;
  text: string;
}

export type MaterialContent = ImageContent | EmojiContent | PoemContent;
