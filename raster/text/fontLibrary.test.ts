import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { rasterContextPromise } from '@/test/renderBlocks';
import { PRINT_FONTS } from '@/types/styledText';

const CONTENT_DIRECTORY = 'assets/content';

test.each(PRINT_FONTS)('%s has glyphs for symbols, emoji, IPA and pinyin', async (font) => {
  const { fonts } = await rasterContextPromise;
  const text = '☐☑✓✗①⑳★✂→≤⩾℃𝑥😀👨‍👩‍👧❤️ˈəʃθŋːǖǘǚǜńňǹāīūēō︐︒︑︵︶︽︾﹁﹂﹃﹄︻︼︱︙';
  expect((await fonts.loadFonts(font, text)).missingCharacters).toEqual([]);
});

test('every character of the bundled content has a glyph', async () => {
  const { fonts } = await rasterContextPromise;
  const text = readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readFileSync(path.join(CONTENT_DIRECTORY, fileName), 'utf8'))
    .join('');
  expect((await fonts.loadFonts('kai', text)).missingCharacters).toEqual([]);
});

test('no fallback font is loaded for text that the chosen font covers', async () => {
  const { fonts } = await rasterContextPromise;
  expect((await fonts.loadFonts('kai', '春天 Spring')).families).toEqual(['kai']);
});
