import { useFonts } from 'expo-font';

import { FONT_ASSETS } from '@/services/fontAssets';
import { PRINT_FONTS, type PrintFont } from '@/types/styledText';

/** Returns the `fontFamily` style value of a print font. */
export function getFontFamily(font: PrintFont): string {
  return `print-${font}`;
}

const FONT_SOURCES = Object.fromEntries(
  PRINT_FONTS.map((font) => [getFontFamily(font), FONT_ASSETS[font]]),
);

/** Loads the print fonts for views, and returns whether loading has finished. */
export function usePrintFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
