import type { CropRect } from './photo';

export const DITHER_STYLES = ['floydSteinberg', 'atkinson', 'bayer', 'halftone', 'none'] as const;
export type DitherStyle = (typeof DITHER_STYLES)[number];

/** Both values run from -1 to 1; 0 leaves the picture unchanged. */
export interface Tone {
  brightness: number;
  contrast: number;
}

export interface Picture {
  uri: string;
  crop?: CropRect;
  tone?: Tone;
}
