import type { AffineMatrix } from '@/types/shape';

import { type Bounds, getHeight, getWidth } from '../bounds';

/** Characters smaller than this many dots are illegible. */
export const MIN_CHARACTER_DOTS = 16;
/** The height of a Chinese character in the strip's body text. */
export const BODY_CHARACTER_DOTS = 24;

/** Areas of the page and where they go on the strip. */
export interface Placement {
  sources: Bounds[];
  /** From page coordinates to dots. */
  matrix: AffineMatrix;
  scale: number;
  startRow: number;
  endRow: number;
}

export interface StripLayout {
  rowCount: number;
  placements: Placement[];
  /** The rows between lines and figures, before which a job may end. */
  splitRowIndexes: number[];
}

/** Scales `bounds` and moves its top left corner to (`x`, `y`). */
export function placeUpright(bounds: Bounds, scale: number, x: number, y: number): Placement {
  return {
    sources: [bounds],
    matrix: [scale, 0, 0, scale, x - bounds.left * scale, y - bounds.top * scale],
    scale,
    startRow: y,
    endRow: Math.ceil(y + getHeight(bounds) * scale),
  };
}

/** Like `placeUpright`, after a clockwise rotation by 90°. */
export function placeSideways(bounds: Bounds, scale: number, x: number, y: number): Placement {
  return {
    sources: [bounds],
    matrix: [0, scale, -scale, 0, x + bounds.bottom * scale, y - bounds.left * scale],
    scale,
    startRow: y,
    endRow: Math.ceil(y + getWidth(bounds) * scale),
  };
}
