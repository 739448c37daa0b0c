import { memoizeFunction } from '@/utils/memoizeFunction';

import { createPunctuationPiece, joinPieces, shrinkPiece, type FormulaPiece } from './formulaPiece';
import { splitLatex, type LatexFormula } from './splitLatex';

/** A formula up to this wide moves to the next line whole, so that "x" stays with "= 3". */
const MAX_UNBROKEN_WIDTH_EM = 7;
/** A piece that would have to shrink further than this is broken across lines first. */
const MIN_UNBROKEN_SCALE = 0.85;
const CACHED_FORMULA_COUNT = 1000;

/** Evaluating MathJax takes several frames, so it waits for the first formula. */
function loadMathJax(): typeof import('./mathJax') {
  return require('./mathJax') as typeof import('./mathJax');
}

/** Gives fractions full-size digits, as in textbooks. Nothing may precede `\begin{align}`. */
function applyDisplayStyle(source: string): string {
  return source.trimStart().startsWith('\\begin') ? source : `\\displaystyle ${source}`;
}

const convertInlineFormula = memoizeFunction(
  (source: string) => loadMathJax().convertInlineLatex(applyDisplayStyle(source)),
  CACHED_FORMULA_COUNT,
);

function convertFormula(source: string, lineWidthEm: number): FormulaPiece[][] {
  const lines = convertInlineFormula(source);
  const isTooWide = lines.flat().some(({ width }) => width * MIN_UNBROKEN_SCALE > lineWidthEm);
  return isTooWide
    ? loadMathJax().convertDisplayLatex(source, lineWidthEm / MIN_UNBROKEN_SCALE)
    : lines;
}

function joinShortLine(pieces: FormulaPiece[], lineWidthEm: number): FormulaPiece[] {
  const width = pieces.reduce((sum, piece) => sum + piece.width, 0);
  return width <= Math.min(MAX_UNBROKEN_WIDTH_EM, lineWidthEm)
    ? [pieces.reduce(joinPieces)]
    : pieces;
}

/** Returns a formula's pieces and line breaks. Throws when its LaTeX is invalid. */
export function typesetFormula(
  { source, punctuation }: LatexFormula,
  lineWidthEm: number,
): (string | FormulaPiece)[] {
  const contents = convertFormula(source, lineWidthEm)
    .flatMap((line) => ['\n', ...joinShortLine(line, lineWidthEm)])
    .slice(1);
  return contents.map((content, index) => {
    if (typeof content === 'string') return content;
    const isPunctuated = punctuation !== '' && index === contents.length - 1;
    return shrinkPiece(
      isPunctuated ? joinPieces(content, createPunctuationPiece(punctuation)) : content,
      lineWidthEm,
    );
  });
}

/**
 * Converts a question bank field to literal text and formula pieces no wider than `lineWidthEm`.
 * An invalid formula becomes its source.
 */
export function typesetLatex(text: string, lineWidthEm: number): (string | FormulaPiece)[] {
  return splitLatex(text).flatMap((segment) => {
    if (typeof segment === 'string') return segment;
    try {
      return typesetFormula(segment, lineWidthEm);
    } catch {
      return segment.source + segment.punctuation;
    }
  });
}
