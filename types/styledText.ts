export const PRINT_FONTS = ['sans', 'song', 'kai', 'handwritten'] as const;
export type PrintFont = (typeof PRINT_FONTS)[number];

export type Alignment = 'left' | 'center' | 'right';

export interface TextRunStyle {
  /** Defaults to `sans`. */
  font?: PrintFont;
  /** The em size in dots. Defaults to 24; under 16 is illegible. */
  size?: number;
  isBold?: boolean;
  isUnderlined?: boolean;
  /** White on black: behind a run's characters, or across a whole block or table cell. */
  isInverted?: boolean;
  /** Typesets `$…$`, `$$…$$`, `\(…\)` and `\[…\]`. Only question bank fields are LaTeX. */
  isLatex?: boolean;
}

export interface TextRun extends TextRunStyle {
  text: string;
}

export interface StyledText extends TextRunStyle {
  /** Runs inherit each style that they do not set. */
  text: string | TextRun[];
  align?: Alignment;
  /** A multiple of `size`. Defaults to 1.4, and to 1.15 in a text shape. */
  lineHeight?: number;
}
