import { createSpacer } from '@/stripBuilders/study/commonBlocks';
import type { Box, TextShape } from '@/types/shape';
import type { StripBlock } from '@/types/strip';
import type { StyledText } from '@/types/styledText';
import type { CapturableBlock } from '@/types/view';

/** Puts a tear line between the blocks, each of which is one label or card. */
export function joinWithTearLines(blocks: CapturableBlock[]): CapturableBlock[] {
  return blocks.flatMap((block, index): CapturableBlock[] =>
    index === 0 ? [block] : [{ type: 'rule', style: 'tear' }, block],
  );
}

/** Returns no block for empty `text`. */
export function buildCenteredText(text: string, style: Partial<StyledText> = {}): StripBlock[] {
  return text === '' ? [] : [{ type: 'text', align: 'center', lineHeight: 1.3, ...style, text }];
}

/** Returns no block for an empty `title`. */
export function buildTitleBlocks(title: string): StripBlock[] {
  if (title === '') return [];
  return [...buildCenteredText(title, { size: 28, isBold: true }), createSpacer(10)];
}

/** Text that is centred in `box` and shrinks to fit it. */
export function createTextShape(text: string, box: Box, style: Partial<TextShape> = {}): TextShape {
  return { type: 'text', align: 'center', ...box, ...style, text };
}
