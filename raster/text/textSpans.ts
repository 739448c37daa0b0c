import type { StyledText, TextRun, TextRunStyle } from '@/types/styledText';

import type { FormulaPiece } from '../formula/formulaPiece';
import { typesetLatex } from '../formula/typesetLatex';
import type { FontFamily, FontLibrary } from './fontLibrary';

export const DEFAULT_TEXT_SIZE = 24;

export interface SpanStyle extends Required<TextRunStyle> {
  fontFamilies: FontFamily[];
  lineHeight: number;
}

/** Literal text or one unbreakable piece of a formula, with its fonts loaded. */
export interface TextSpan {
  content: string | FormulaPiece;
  style: SpanStyle;
}

/** Replaces the control characters of pasted text, which would print as boxes. */
function normalizeText(text: string): string {
  return text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\t/g, '    ')
    .replace(/[^\n -~\u00a0-\ufffb]/g, '');
}

/** The print fonts give curly quotes a full em, which leaves a gap in "it’s". */
function straightenLatinQuotes(text: string): string {
  return text.replace(/.+/g, (line) =>
    /[\u3040-\u9fff]/.test(line)
      ? line.replace(/\b’\b/g, "'")
      : line.replace(/[‘’]/g, "'").replace(/[“”]/g, '"'),
  );
}

function getLiteralText(content: TextSpan['content']): string {
  if (typeof content === 'string') return content;
  return content.marks.map((mark) => (mark.type === 'text' ? mark.text : '')).join('');
}

async function resolveRun(
  fonts: FontLibrary,
  run: TextRun,
  parent: StyledText,
  width: number,
): Promise<TextSpan[]> {
  const {
    font = parent.font ?? 'sans',
    size = parent.size ?? DEFAULT_TEXT_SIZE,
    isBold = parent.isBold ?? false,
    isUnderlined = parent.isUnderlined ?? false,
    isInverted = parent.isInverted ?? false,
    isLatex = parent.isLatex ?? false,
  } = run;
  const text = straightenLatinQuotes(normalizeText(run.text));
  // One dot is spare, because a formula's width is rounded up.
  const contents = isLatex ? typesetLatex(text, (width - 1) / size) : [text];
  const { families } = await fonts.loadFonts(font, contents.map(getLiteralText).join(''));
  const style = {
    font,
    size,
    isBold,
    isUnderlined,
    isInverted,
    isLatex,
    fontFamilies: families,
    lineHeight: parent.lineHeight ?? 1.4,
  };
  return contents.map((content) => ({ content, style }));
}

/** Resolves inherited styles, typesets formulas for lines of `width` dots, and loads fonts. */
export async function resolveTextSpans(
  fonts: FontLibrary,
  styledText: StyledText,
  width: number,
): Promise<TextSpan[]> {
  const { text } = styledText;
  // Empty text keeps the height of one line.
  const runs = typeof text === 'string' ? [{ text: text || ' ' }] : text;
  return (await Promise.all(runs.map((run) => resolveRun(fonts, run, styledText, width)))).flat();
}
