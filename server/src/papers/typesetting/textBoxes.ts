import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';
import type { Box } from './box.js';

export interface TextStyle {
  fontSize: number;
  isBold?: boolean;
}

function openFont(packagePath: string): Font {
  return openSync(createRequire(import.meta.url).resolve(packagePath)) as Font;
}

const REGULAR_FONT = openFont(
  '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
);
const BOLD_FONT = openFont('@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf');
/** Has the IPA letters and superscript digits that Noto Sans SC lacks. */
const FALLBACK_FONT = openFont('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

/** Makes the fonts available to `document` under their PostScript names. */
export function registerFonts(document: PDFKit.PDFDocument): void {
  for (const font of [REGULAR_FONT, BOLD_FONT, FALLBACK_FONT]) {
    // PDFKit accepts a parsed font, which its type declarations omit.
    document.registerFont(String(font.postscriptName), font as unknown as Buffer);
  }
}

function selectFont(codePoint: number, { isBold }: TextStyle): Font {
  const fonts = [isBold ? BOLD_FONT : REGULAR_FONT, FALLBACK_FONT];
  const font = fonts.find((candidate) => candidate.hasGlyphForCodePoint(codePoint));
  if (!font) throw new Error(`No font has a glyph for "${String.fromCodePoint(codePoint)}"`);
  return font;
}

/** Measures one line of literal text. Returns a box for each run of one font. */
export function createTextBoxes(text: string, style: TextStyle): Box[] {
  const runs: { font: Font; text: string; advanceWidth: number }[] = [];
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0;
    const font = selectFont(codePoint, style);
    const { advanceWidth } = font.glyphForCodePoint(codePoint);
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) {
      lastRun.text += character;
      lastRun.advanceWidth += advanceWidth;
    } else {
      runs.push({ font, text: character, advanceWidth });
    }
  }
  return runs.map((run) => ({
    width: (run.advanceWidth / run.font.unitsPerEm) * style.fontSize,
    ascent: 0.88 * style.fontSize,
    descent: 0.2 * style.fontSize,
    drawAt(document, x, baselineY) {
      document.font(String(run.font.postscriptName), style.fontSize);
      document.text(run.text, x, baselineY, { lineBreak: false, baseline: 'alphabetic' });
    },
  }));
}
