import type { FormulaPiece } from '@/raster/formula/formulaPiece';

/** A word, a line break ("\n") or a formula piece. */
export type MathToken = string | FormulaPiece;

/** Chinese characters go in pairs, which halves the views; punctuation stays with its word. */
const WORD_PATTERN =
  /\n|[（“《(]*(?:[\u3040-\u9fff]{1,2}|[^\s（“《\u3000-\u9fff\uff00-\uffef]+|[^\n])[，。．、；：？！）”》,.;:?!)]* */g;

export function splitIntoTokens(contents: MathToken[]): MathToken[] {
  return contents.flatMap((content): MathToken[] => {
    if (typeof content !== 'string') return [content];
    // A native Text may leave an ordinary trailing space out of its width.
    return (content.match(WORD_PATTERN) ?? []).map((word) => word.replace(/ /g, '\u00a0'));
  });
}

function estimateWidthEm(token: MathToken): number {
  if (typeof token !== 'string') return token.width;
  const narrowCount = token.replace(/[\u2e80-\uffff]/g, '').length;
  return token.length - narrowCount / 2;
}

/** Keeps the tokens that are estimated to fit `maxLineCount` lines, and marks a cut with "…". */
export function truncateTokens(
  tokens: MathToken[],
  lineWidthEm: number,
  maxLineCount = Infinity,
): MathToken[] {
  let lineCount = 1;
  let usedWidthEm = 0;
  for (const [index, token] of tokens.entries()) {
    const widthEm = token === '\n' ? 0 : estimateWidthEm(token);
    const ellipsisWidthEm = lineCount === maxLineCount ? 1 : 0;
    const overflows = usedWidthEm > 0 && usedWidthEm + widthEm + ellipsisWidthEm > lineWidthEm;
    if (token === '\n' || overflows) {
      if (lineCount === maxLineCount) return [...tokens.slice(0, index), '…'];
      lineCount++;
      usedWidthEm = 0;
    }
    usedWidthEm += widthEm;
  }
  return tokens;
}
