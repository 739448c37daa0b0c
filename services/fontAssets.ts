import { Asset } from 'expo-asset';

import type { FontFamily } from '@/raster/text/fontLibrary';

/** Metro's asset ids of the fonts that `npm run build:assets` writes. */
export const FONT_ASSETS: Record<FontFamily, number> = {
  sans: require('@/assets/generated/fonts/sans.ttf') as number,
  song: require('@/assets/generated/fonts/song.ttf') as number,
  kai: require('@/assets/generated/fonts/kai.ttf') as number,
  handwritten: require('@/assets/generated/fonts/handwritten.ttf') as number,
  latin: require('@/assets/generated/fonts/latin.ttf') as number,
  emoji: require('@/assets/generated/fonts/emoji.ttf') as number,
  symbols: require('@/assets/generated/fonts/symbols.ttf') as number,
  math: require('@/assets/generated/fonts/math.ttf') as number,
};

/** Returns a readable URI of a bundled font. Android first copies it out of the app's package. */
export async function getFontUri(family: FontFamily): Promise<string> {
  const asset = await Asset.fromModule(FONT_ASSETS[family]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
