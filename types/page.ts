import { FULL_CROP, type CropRect } from './photo';

/**
 * How a page is arranged on the strip.
 * - `reflow`: text lines are cut between characters or words and wrapped at a legible size.
 * - `sideways`: the page is rotated to run along the paper.
 * - `fit`: the page is scaled to the paper's width.
 * - `strips`: the page is enlarged across `stripCount` numbered strips that join side by side.
 */
export type PageLayout = 'reflow' | 'sideways' | 'fit' | 'strips';

export const PAGE_STRIP_COUNTS = [2, 3, 4] as const;
export type PageStripCount = (typeof PAGE_STRIP_COUNTS)[number];

/** One eraser gesture. Its coordinates refer to the uncropped photo, so it survives a new crop. */
export interface EraserStroke {
  /** Fractions (0 to 1) of the photo's width and height. */
  points: { x: number; y: number }[];
  /** A fraction of the photo's width. */
  width: number;
}

/** Everything that turns a photographed or rendered page into a strip. The photo is never modified. */
export interface PageSettings {
  crop: CropRect;
  removeRedInk: boolean;
  removeBlueInk: boolean;
  eraserStrokes: EraserStroke[];
  /** `auto` selects `fit` if it is legible, else `reflow` if it is safe, else `sideways`. */
  layout: PageLayout | 'auto';
  /** Used only by the `strips` layout. */
  stripCount: PageStripCount;
}

export const DEFAULT_PAGE_SETTINGS: PageSettings = {
  crop: FULL_CROP,
  removeRedInk: false,
  removeBlueInk: false,
  eraserStrokes: [],
  layout: 'auto',
  stripCount: 2,
};
