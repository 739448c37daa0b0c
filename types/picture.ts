import type { CropRect } from './photo';

export const DITHER_STYLES = ['floydSteinberg', 'atkinson', 'bayer', 'halftone', 'none'] as const;
export type DitherStyle = (typeof DITHER_STYLES)[number];

/** Both values run from -1 to 1; 0 leaves the picture unchanged. */
export interface Tone {
  brightness: number;
  contrast: number;
}

export interface AutoTone {
  region: CropRect;
  ditherStyle: DitherStyle;
}

export interface Picture {
  uri: string;
  crop?: CropRect;
  /** Sets levels from the pixels of `region` to suit `ditherStyle`, before `tone` applies. */
  autoTone?: AutoTone;
  tone?: Tone;
}

/** The user's choices for how photos turn into dots. */
export interface PictureStyle {
  ditherStyle: DitherStyle;
  tone: Tone;
}

export const DEFAULT_PICTURE_STYLE: PictureStyle = {
  ditherStyle: 'floydSteinberg',
  tone: { brightness: 0, contrast: 0 },
};
