import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { usePrintFonts } from '@/hooks/usePrintFonts';
import { FONT_ASSETS } from '@/services/fontAssets';

export const EMOJI_FONT_FAMILY = 'print-emoji';

const SYMBOL_FONT_SOURCES = {
  ...MaterialCommunityIcons.font,
  [EMOJI_FONT_FAMILY]: FONT_ASSETS.emoji,
};

/** Loads every font that a `PrintView` uses, and returns whether loading has finished. */
export function useViewFonts(): boolean {
  const arePrintFontsLoaded = usePrintFonts();
  const [areSymbolFontsLoaded, error] = useFonts(SYMBOL_FONT_SOURCES);
  return arePrintFontsLoaded && (areSymbolFontsLoaded || error !== null);
}
