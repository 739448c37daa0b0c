import type { TextShape } from '@/types/shape';
import type { StripDocument } from '@/types/strip';
import type { Alignment, PrintFont } from '@/types/styledText';
import {
  CONTENT_WIDTH_DOTS,
  DOTS_PER_MM,
  MIN_LEGIBLE_TEXT_SIZE,
  STRIP_MARGIN_DOTS,
} from '@/utils/stripGeometry';

import { buildVerticalTextBlocks } from './verticalText';

export const TEXT_MODES = ['normal', 'banner', 'small', 'fixedLength', 'vertical'] as const;
export type TextMode = (typeof TEXT_MODES)[number];

export const MAX_TEXT_LENGTHS: Record<TextMode, number> = {
  normal: 20_000,
  banner: 200,
  small: 20_000,
  fixedLength: 5000,
  vertical: 1000,
};
export const FIXED_LENGTH_RANGE_MM = { min: 20, max: 500 };

/** The size at which one line fills the paper's width. */
const MAX_FIXED_LENGTH_SIZE = 312;
/** A line this long is prose rather than a title, and is not centred. */
const PROSE_LINE_PATTERN = /.{50}/;

export interface TextStripOptions {
  text: string;
  mode: TextMode;
  font: PrintFont;
  isBold: boolean;
  align: Alignment;
  normalSize: number;
  verticalSize: number;
  lengthMm: number;
}

/** Removes the blank lines around `text`, which would waste paper, and keeps its indentation. */
function trimBlankLines(text: string): string {
  return text.replace(/^\s*\n/, '').trimEnd();
}

/** Returns the text that runs along a strip of exactly `lengthMm`, as large as it fits. */
export function buildFixedLengthShape({
  text,
  font,
  isBold,
  lengthMm,
}: TextStripOptions): TextShape {
  const trimmedText = trimBlankLines(text);
  return {
    type: 'text',
    text: trimmedText,
    font,
    isBold,
    align: PROSE_LINE_PATTERN.test(trimmedText) ? 'left' : 'center',
    size: MAX_FIXED_LENGTH_SIZE,
    isSideways: true,
    isWrapped: true,
    x: STRIP_MARGIN_DOTS,
    y: STRIP_MARGIN_DOTS,
    width: CONTENT_WIDTH_DOTS,
    height: lengthMm * DOTS_PER_MM - 2 * STRIP_MARGIN_DOTS,
  };
}

export function buildTextStrip(options: TextStripOptions): StripDocument {
  const { font, isBold, align } = options;
  const content = { text: trimBlankLines(options.text), font, isBold };
  switch (options.mode) {
    case 'normal':
      return { blocks: [{ type: 'text', ...content, align, size: options.normalSize }] };
    case 'small':
      return {
        blocks: [
          { type: 'text', ...content, align, size: MIN_LEGIBLE_TEXT_SIZE, lineHeight: 1.25 },
        ],
      };
    case 'banner':
      return { blocks: [{ type: 'banner', ...content }] };
    case 'vertical':
      return { blocks: buildVerticalTextBlocks({ ...content, size: options.verticalSize }) };
    case 'fixedLength': {
      const height = options.lengthMm * DOTS_PER_MM;
      return {
        margin: 0,
        blocks: [{ type: 'drawing', height, shapes: [buildFixedLengthShape(options)] }],
      };
    }
  }
}
