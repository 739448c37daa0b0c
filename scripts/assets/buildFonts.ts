import { copyFile, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import type { FontFamily } from '@/raster/text/fontLibrary';

const CONTENT_DIRECTORY = 'assets/content';
const OUTPUT_DIRECTORY = 'assets/generated/fonts';

function listRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function getCharacters(firstCodePoint: number, lastCodePoint: number): string {
  return String.fromCodePoint(...listRange(firstCodePoint, lastCodePoint));
}

/** Decodes every two-byte sequence of an EUC encoding up to `lastLeadByte`. */
function getEucCharacters(encoding: string, lastLeadByte: number): string {
  const bytes = listRange(0xa1, lastLeadByte).flatMap((leadByte) =>
    listRange(0xa1, 0xfe).flatMap((trailByte) => [leadByte, trailByte]),
  );
  return new TextDecoder(encoding).decode(Uint8Array.from(bytes));
}

async function readContentCharacters(): Promise<string> {
  const fileNames = await readdir(CONTENT_DIRECTORY, { recursive: true });
  const contents = await Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => readFile(path.join(CONTENT_DIRECTORY, fileName), 'utf8')),
  );
  return [...new Set(contents.join(''))].join('');
}

/** Writes one font, reduced to `characters` when they are given. */
async function buildFont(family: FontFamily, packageFile: string, characters?: string) {
  const inputPath = path.join('node_modules', packageFile);
  const outputPath = path.join(OUTPUT_DIRECTORY, `${family}.ttf`);
  if (characters === undefined) return copyFile(inputPath, outputPath);
  const font = await subsetFont(await readFile(inputPath), characters, { targetFormat: 'sfnt' });
  return writeFile(outputPath, font);
}

/** Builds the four print fonts and their fallbacks. Sans stays whole, for rare characters. */
export async function buildFonts(): Promise<void> {
  // Latin, IPA, Greek and Cyrillic; then punctuation, currency signs and number forms.
  const alphabets = getCharacters(0x20, 0x52f) + getCharacters(0x1d00, 0x218f);
  const common =
    alphabets +
    getCharacters(0x2190, 0x22ff) + // Arrows and mathematical operators
    getCharacters(0x3000, 0x30ff) + // CJK punctuation and kana
    getEucCharacters('gb2312', 0xf7) +
    getEucCharacters('euc-jp', 0xcf) + // JIS level 1
    (await readContentCharacters());
  // The second range holds the italic letters of equations pasted from Word.
  const symbols = getCharacters(0x2000, 0x2bff) + getCharacters(0x1d434, 0x1d467);
  const google = '@expo-google-fonts';

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all([
    buildFont('sans', `${google}/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf`),
    buildFont('song', `${google}/noto-serif-sc/600SemiBold/NotoSerifSC_600SemiBold.ttf`, common),
    buildFont('kai', '@fontsource/lxgw-wenkai/files/lxgw-wenkai-latin-700-normal.woff2', common),
    buildFont('handwritten', 'kose-font/fonts/KosefontP-JP.ttf', common),
    buildFont('latin', `${google}/noto-sans/400Regular/NotoSans_400Regular.ttf`, alphabets),
    buildFont('emoji', `${google}/noto-emoji/500Medium/NotoEmoji_500Medium.ttf`),
    buildFont(
      'symbols',
      `${google}/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf`,
      symbols,
    ),
    buildFont('math', `${google}/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf`, symbols),
  ]);
}
