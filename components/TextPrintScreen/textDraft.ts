import { FIXED_LENGTH_RANGE_MM, type TextStripOptions } from '@/stripBuilders/buildTextStrip';

export interface TextDraft extends Omit<TextStripOptions, 'mode' | 'lengthMm'> {
  /** The fixed length as typed. */
  lengthText: string;
}

export const INITIAL_TEXT_DRAFT: TextDraft = {
  text: '',
  font: 'sans',
  isBold: false,
  align: 'left',
  normalSize: 28,
  verticalSize: 96,
  lengthText: '100',
};

/** Returns the typed length, or null unless it is a whole number of millimetres in range. */
export function parseLengthMm(lengthText: string): number | null {
  // Chinese keyboards can type full-width digits.
  const lengthMm = Number(lengthText.normalize('NFKC'));
  const { min, max } = FIXED_LENGTH_RANGE_MM;
  return Number.isInteger(lengthMm) && lengthMm >= min && lengthMm <= max ? lengthMm : null;
}
