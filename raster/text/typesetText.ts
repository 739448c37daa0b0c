import type { SkPaint, SkParagraph } from '@shopify/react-native-skia';

import type { StyledText } from '@/types/styledText';

import { createFormulaPainter } from '../formula/formulaPainter';
import { paintAt, type Painter } from '../layout/layout';
import type { RenderScope } from '../renderScope';
import { createSkiaTextStyle } from './skiaTextStyle';
import { resolveTextSpans } from './textSpans';

/** A line width at which no text wraps. */
export const UNBOUNDED_WIDTH = 1_000_000;

/** Keeps fractions on adjacent lines apart. */
const FORMULA_PADDING = 3;

export interface TypesetText {
  paragraph: SkParagraph;
  height: number;
  paintContent: Painter;
}

/** Wraps text and its formulas to `width` dots. `inkPaint` replaces the colour of literal text. */
export async function typesetText(
  scope: RenderScope,
  text: StyledText,
  width: number,
  inkPaint?: SkPaint,
): Promise<TypesetText> {
  const { PlaceholderAlignment, TextBaseline } = scope.enums;
  const spans = await resolveTextSpans(scope.fonts, text, width);

  const builder = scope.fonts.getParagraphBuilder(text.align ?? 'left');
  const formulas = [];
  for (const { content, style } of spans) {
    const textStyle = createSkiaTextStyle(scope, style);
    if (inkPaint) builder.pushStyle({ ...textStyle, shadows: [] }, inkPaint);
    else builder.pushStyle(textStyle);
    if (typeof content === 'string') {
      builder.addText(content);
    } else {
      const ascent = Math.ceil(content.ascent * style.size) + FORMULA_PADDING;
      const descent = Math.ceil(content.descent * style.size) + FORMULA_PADDING;
      builder.addPlaceholder(
        Math.ceil(content.width * style.size),
        ascent + descent,
        PlaceholderAlignment.Baseline,
        TextBaseline.Alphabetic,
        ascent,
      );
      formulas.push({ piece: content, style, ascent });
    }
    builder.pop();
  }
  const paragraph = scope.trackObject(builder.build());
  paragraph.layout(width);

  const placeholders = paragraph.getRectsForPlaceholders();
  const placedFormulas = formulas.map(({ piece, style, ascent }, index) => ({
    x: Math.round(placeholders[index].rect.x),
    y: Math.round(placeholders[index].rect.y) + ascent,
    paintContent: createFormulaPainter(scope, piece, style),
  }));

  return {
    paragraph,
    height: Math.ceil(paragraph.getHeight()),
    paintContent(canvas) {
      paragraph.paint(canvas, 0, 0);
      for (const { x, y, paintContent } of placedFormulas) paintAt(canvas, x, y, paintContent);
    },
  };
}
