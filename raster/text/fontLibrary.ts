import type { SkParagraphBuilder, SkTypeface } from '@shopify/react-native-skia';

import type { Alignment, PrintFont } from '@/types/styledText';
import { memoizeFunction } from '@/utils/memoizeFunction';

import type { SkiaApi, SkiaEnums } from '../rasterContext';

export type FontFamily = PrintFont | 'latin' | 'symbols' | 'math' | 'emoji';

/** Tried in order for a character that the chosen font lacks. */
const FALLBACK_FAMILIES: FontFamily[] = ['sans', 'latin', 'emoji', 'symbols', 'math'];

/** Whitespace, joiners and variation selectors, which need no glyph. */
const INVISIBLE_CHARACTER = /\s|\u200d|[\ufe00-\ufe0f]/;

export interface FontMatch {
  families: FontFamily[];
  /** Characters that no bundled font has. A phone draws them with its system fonts. */
  missingCharacters: string[];
}

export interface FontLibrary {
  /** Loads `font` and only those fallback fonts that `text` needs. */
  loadFonts: (font: PrintFont, text: string) => Promise<FontMatch>;
  /** Returns an empty, shared builder: build the paragraph before the next `await`. */
  getParagraphBuilder: (align: Alignment) => SkParagraphBuilder;
}

export function createFontLibrary(
  skia: SkiaApi,
  { TextAlign }: SkiaEnums,
  readFontBytes: (family: FontFamily) => Promise<Uint8Array>,
): FontLibrary {
  const provider = skia.TypefaceFontProvider.Make();
  const textAligns = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };

  const loadTypeface = memoizeFunction(async (family: FontFamily): Promise<SkTypeface> => {
    const data = skia.Data.fromBytes(await readFontBytes(family));
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`Cannot decode the font of family ${family}`);
    provider.registerFont(typeface, family);
    return typeface;
  });

  // A builder owns a font collection and cannot be disposed on a phone, so each is reused.
  const getBuilder = memoizeFunction((align: Alignment) =>
    skia.ParagraphBuilder.Make({ textAlign: textAligns[align] }, provider),
  );

  async function loadFonts(font: PrintFont, text: string): Promise<FontMatch> {
    const families: FontFamily[] = [];
    let characters = [...new Set(text)].filter((character) => !INVISIBLE_CHARACTER.test(character));
    for (const family of new Set([font, ...FALLBACK_FAMILIES])) {
      const typeface = await loadTypeface(family);
      families.push(family);
      characters = characters.filter((character) => typeface.getGlyphIDs(character, 1)[0] === 0);
      if (characters.length === 0) break;
    }
    return { families, missingCharacters: characters };
  }

  function getParagraphBuilder(align: Alignment): SkParagraphBuilder {
    const builder = getBuilder(align);
    builder.reset();
    return builder;
  }

  return { loadFonts, getParagraphBuilder };
}
