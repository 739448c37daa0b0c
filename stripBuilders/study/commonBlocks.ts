import type { LineShape } from '@/types/shape';
import type { SpacerBlock, StripBlock } from '@/types/strip';
import { chunkItems } from '@/utils/chunkItems';

export const CAPTION_SIZE = 18;

export interface StripHeading {
  title: string;
  subtitle?: string;
}

/** Puts a word joiner between the characters, so that `text` moves to the next line whole. */
export function preventLineBreaks(text: string): string {
  return Array.from(text).join('\u2060');
}

export function createSpacer(height: number): SpacerBlock {
  return { type: 'spacer', height };
}

export function createHorizontalLine(x1: number, x2: number, y: number): LineShape {
  return { type: 'line', x1, y1: y, x2, y2: y };
}

export function buildHeadingBlocks({ title, subtitle }: StripHeading): StripBlock[] {
  const subtitleBlocks: StripBlock[] = subtitle
    ? [{ type: 'text', text: subtitle, size: CAPTION_SIZE }]
    : [];
  return [
    { type: 'text', text: title, size: 26, isBold: true, lineHeight: 1.25 },
    ...subtitleBlocks,
    createSpacer(6),
    { type: 'rule', style: 'solid' },
    createSpacer(8),
  ];
}

/** Separates `entries` with dotted rules and keeps the blocks of each one in the same job. */
export function buildListBlocks(entries: StripBlock[][]): StripBlock[] {
  const separator: StripBlock[] = [
    createSpacer(6),
    { type: 'rule', style: 'dotted' },
    createSpacer(6),
  ];
  return entries.map((blocks, index) => ({
    type: 'group',
    blocks: index === 0 ? blocks : [...separator, ...blocks],
  }));
}

export function buildTearOffBlock(title: string, content: StripBlock): StripBlock {
  return {
    type: 'group',
    blocks: [
      createSpacer(8),
      { type: 'rule', style: 'tear' },
      { type: 'text', text: title, size: 22, isBold: true },
      content,
    ],
  };
}

/** A tear line, then the numbered `answers` in `columnCount` columns. */
export function buildAnswerKeyBlock(
  title: string,
  answers: string[],
  columnCount: number,
): StripBlock {
  const cells = answers.map((answer, index) => ({
    text: [{ text: `(${index + 1}) `, size: 16 }, { text: answer }],
    size: 22,
  }));
  const columnWeights = Array<number>(columnCount).fill(1);
  return buildTearOffBlock(title, {
    type: 'table',
    columnWeights,
    rows: chunkItems(cells, columnCount),
  });
}
