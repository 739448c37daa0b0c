import { rasterContextPromise } from '@/test/renderBlocks';

import { OPERATOR_SYMBOLS } from './arithmetic/drillSettings';
import { loadClassicalTexts, loadEditions, loadIdioms, loadVolumes } from './chinese/content';
import { loadDictionary, loadWordBooks } from './english/content';
import { loadGlossary, loadPhrases } from './japanese/content';
import { getKanaRows, KANA_GROUPS } from './japanese/kana';

const PRIVATE_USE_CHARACTER = '\u{10fffd}';

const BUNDLED_TEXT = JSON.stringify([
  OPERATOR_SYMBOLS,
  loadEditions(),
  loadVolumes(),
  loadClassicalTexts(),
  loadIdioms(),
  loadWordBooks(),
  loadDictionary(),
  loadGlossary(),
  loadPhrases(),
  KANA_GROUPS.map((group) => getKanaRows(group, 'both')),
]);

it.each(['sans', 'song', 'kai'] as const)(
  'has a glyph for every bundled character in the %s font or its fallbacks',
  async (font) => {
    const { fonts } = await rasterContextPromise;

    // The private-use character shows that a missing glyph is detected.
    const { missingCharacters } = await fonts.loadFonts(font, BUNDLED_TEXT + PRIVATE_USE_CHARACTER);

    expect(missingCharacters).toEqual([PRIVATE_USE_CHARACTER]);
  },
);
