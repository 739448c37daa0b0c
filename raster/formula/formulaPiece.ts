import type { AffineMatrix, Box } from '@/types/shape';

import { createTranslation, multiplyMatrices } from '../matrix';

export interface MarkPlacement {
  /** Maps the mark's own units to em, with the origin on the piece's baseline and y downward. */
  transform: AffineMatrix;
  /** In em. Trims the extenders of tall brackets and long arrows. */
  clip?: Box;
  /** The number of which this mark is a digit. */
  numberText?: string;
}

export interface PathMark extends MarkPlacement {
  type: 'path';
  data: string;
  /** The path is stroked when this is set, and filled otherwise. */
  strokeWidth?: number;
}

/** Characters that the formula font lacks, such as Chinese ones. */
export interface TextMark extends MarkPlacement {
  type: 'text';
  text: string;
  fontSize: number;
}

export type FormulaMark = PathMark | TextMark;

/** A part of a formula that a line break cannot divide. Lengths are in em. */
export interface FormulaPiece {
  width: number;
  ascent: number;
  descent: number;
  marks: FormulaMark[];
  /** A linear reading, such as "1/2", for screen readers. */
  plainText: string;
}

function transformMarks(marks: FormulaMark[], matrix: AffineMatrix): FormulaMark[] {
  return marks.map((mark) => ({ ...mark, transform: multiplyMatrices(matrix, mark.transform) }));
}

export function createPunctuationPiece(text: string): FormulaPiece {
  const isFullWidth = text.charCodeAt(0) > 0xff;
  const mark: TextMark = {
    type: 'text',
    text,
    fontSize: 1000,
    transform: [0.001, 0, 0, 0.001, 0, 0],
  };
  return {
    width: isFullWidth ? 1 : 0.4,
    ascent: 0.75,
    descent: 0.25,
    marks: [mark],
    plainText: text,
  };
}

export function joinPieces(left: FormulaPiece, right: FormulaPiece): FormulaPiece {
  return {
    width: left.width + right.width,
    ascent: Math.max(left.ascent, right.ascent),
    descent: Math.max(left.descent, right.descent),
    marks: [...left.marks, ...transformMarks(right.marks, createTranslation(left.width, 0))],
    plainText: left.plainText + right.plainText,
  };
}

export function shrinkPiece(piece: FormulaPiece, maxWidth: number): FormulaPiece {
  if (piece.width <= maxWidth) return piece;
  const scale = maxWidth / piece.width;
  return {
    ...piece,
    width: maxWidth,
    ascent: piece.ascent * scale,
    descent: piece.descent * scale,
    marks: transformMarks(piece.marks, [scale, 0, 0, scale, 0, 0]),
  };
}
