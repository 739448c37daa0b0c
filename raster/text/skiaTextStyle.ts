import type { SkTextStyle } from '@shopify/react-native-skia';

import type { PrintFont } from '@/types/styledText';

import type { RasterContext } from '../rasterContext';
import type { SpanStyle } from './textSpans';

/** Skia emboldens only typefaces lighter than semibold, so these are overprinted instead. */
const SEMIBOLD_FONTS: PrintFont[] = ['song', 'kai'];
const OVERPRINT_OFFSET_EM = 1 / 48;

/** Native Skia rejects a property whose value is undefined, so unused ones are left out. */
export function createSkiaTextStyle({ skia, enums }: RasterContext, style: SpanStyle): SkTextStyle {
  const color = skia.Color(style.isInverted ? 'white' : 'black');
  const textStyle: SkTextStyle = {
    color,
    fontFamilies: style.fontFamilies,
    fontSize: style.size,
    heightMultiplier: style.lineHeight,
    halfLeading: true,
  };
  // Black dots spread into white strokes, so inverted text needs the extra weight too.
  const isBold = style.isBold || style.isInverted;
  if (isBold) textStyle.fontStyle = { weight: enums.FontWeight.Bold };
  if (isBold && SEMIBOLD_FONTS.includes(style.font)) {
    const x = Math.max(1, Math.round(style.size * OVERPRINT_OFFSET_EM));
    textStyle.shadows = [{ color, offset: { x, y: 0 }, blurRadius: 0 }];
  }
  if (style.isInverted) textStyle.backgroundColor = skia.Color('black');
  if (style.isUnderlined) {
    textStyle.decoration = enums.TextDecoration.Underline;
    textStyle.decorationColor = color;
    textStyle.decorationThickness = 1.7;
  }
  return textStyle;
}
