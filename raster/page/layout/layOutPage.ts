import type { PageLayout } from '@/types/page';
import { CONTENT_WIDTH_DOTS, DOTS_PER_MM, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import type { PageAnalysis } from '../analysis/analyzePage';
import { MAX_PRINT_BASELINE_DEVIATION } from '../analysis/buildTextLine';
import { type Bounds, getHeight, getWidth } from '../bounds';
import { getMedian, sumBy } from '../statistics';
import { layOutReflow } from './layOutReflow';
import {
  BODY_CHARACTER_DOTS,
  MIN_CHARACTER_DOTS,
  type Placement,
  placeSideways,
  placeUpright,
  type StripLayout,
} from './placement';

/** Cropping to the ink enlarges a page at most this much, so that a lone page number stays small. */
const MAX_CROP_ZOOM = 4;

/** Below this character size, even an uneven reflow reads better than the intact page. */
const MIN_DECIPHERABLE_DOTS = 10;

const MAX_BLANK_DOTS = 50 * DOTS_PER_MM;

function getFitScale({ contentBounds, ink }: PageAnalysis): number {
  const minWidth = Math.max(ink.width, CONTENT_WIDTH_DOTS) / MAX_CROP_ZOOM;
  return CONTENT_WIDTH_DOTS / Math.max(getWidth(contentBounds), minWidth);
}

function getSidewaysScale(page: PageAnalysis): number {
  const legibleScale = Math.max(BODY_CHARACTER_DOTS / page.characterSize, 1.75 * getFitScale(page));
  return Math.min(legibleScale, CONTENT_WIDTH_DOTS / getHeight(page.contentBounds));
}

/** Handwriting has no reliable word gaps, and rules or pen marks fuse lines into a figure. */
function isReflowSafe({ elements, characterSize }: PageAnalysis): boolean {
  const lines = elements.flatMap((element) => (element.type === 'paragraph' ? element.lines : []));
  // Each line counts once per word, because a short line is a poor sample.
  const baselineDeviation = getMedian(
    lines.flatMap((line) => line.words.map(() => line.baselineDeviation)),
  );
  const isGlyph = (bounds: Bounds) => getHeight(bounds) > 0.3 * characterSize;
  const isTooWide = (bounds: Bounds) =>
    (CONTENT_WIDTH_DOTS / getWidth(bounds)) * characterSize < MIN_CHARACTER_DOTS;
  const words = lines.flatMap((line) => line.words).filter(isGlyph);
  const fusedParts = elements.flatMap((element) =>
    element.type === 'figure' && isTooWide(element) ? element.parts.filter(isGlyph) : [],
  );
  const fusedWidth = sumBy([...words.filter(isTooWide), ...fusedParts], getWidth);
  return (
    baselineDeviation <= MAX_PRINT_BASELINE_DEVIATION && fusedWidth < 0.25 * sumBy(words, getWidth)
  );
}

/** Tests for a page on which `fit` would print a long stretch of blank paper. */
function isMostlyBlank(page: PageAnalysis): boolean {
  const inkedHeight = sumBy(page.elements, getHeight);
  const blankHeight = getHeight(page.contentBounds) - inkedHeight;
  return blankHeight > 4 * inkedHeight && blankHeight * getFitScale(page) > MAX_BLANK_DOTS;
}

/** Selects the most legible layout that keeps the page intact. */
export function selectLayout(page: PageAnalysis): PageLayout {
  const fitDots = getFitScale(page) * page.characterSize;
  if (fitDots >= MIN_CHARACTER_DOTS) return isMostlyBlank(page) ? 'reflow' : 'fit';
  if (isReflowSafe(page)) return 'reflow';
  const sidewaysDots = getSidewaysScale(page) * page.characterSize;
  const hasText = page.elements.some((element) => element.type === 'paragraph');
  if (hasText && Math.max(fitDots, sidewaysDots) < MIN_DECIPHERABLE_DOTS) return 'reflow';
  return sidewaysDots > 1.1 * fitDots ? 'sideways' : 'fit';
}

function createLayout(placement: Placement): StripLayout {
  return { rowCount: placement.endRow, placements: [placement], splitRowIndexes: [] };
}

/** Returns one layout per strip. `page` must not be blank. */
export function layOutPage(
  page: PageAnalysis,
  layout: PageLayout,
  stripCount: number,
): StripLayout[] {
  const bounds = page.contentBounds;
  switch (layout) {
    case 'reflow':
      return [layOutReflow(page)];
    case 'fit': {
      const scale = getFitScale(page);
      const x = (STRIP_WIDTH_DOTS - getWidth(bounds) * scale) / 2;
      return [createLayout(placeUpright(bounds, scale, x, 0))];
    }
    case 'sideways': {
      const scale = getSidewaysScale(page);
      const x = (STRIP_WIDTH_DOTS - getHeight(bounds) * scale) / 2;
      return [createLayout(placeSideways(bounds, scale, x, 0))];
    }
    case 'strips': {
      const totalWidth = stripCount * STRIP_WIDTH_DOTS;
      const zoom = 1 + (totalWidth - STRIP_WIDTH_DOTS) / CONTENT_WIDTH_DOTS;
      const scale = getFitScale(page) * zoom;
      const x = (totalWidth - getWidth(bounds) * scale) / 2;
      return Array.from({ length: stripCount }, (_, index) =>
        createLayout(placeUpright(bounds, scale, x - index * STRIP_WIDTH_DOTS, 0)),
      );
    }
  }
}
