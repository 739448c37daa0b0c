import type { PageAnalysis } from '../analysis/analyzePage';
import { getHeight, getWidth } from '../bounds';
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

import type { PageLayout } from '@/types/page';
import { CONTENT_WIDTH_DOTS, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

/** Cropping to the ink enlarges a page at most this much, so that a lone page number stays small. */
const MAX_CROP_ZOOM = 4;
/** Print deviates from its baseline by about 0.02 of the character size. */
const MAX_PRINT_BASELINE_DEVIATION = 0.05;

function getFitScale({ contentBounds, ink }: PageAnalysis): number {
  return CONTENT_WIDTH_DOTS / Math.max(getWidth(contentBounds), ink.width / MAX_CROP_ZOOM);
}

function getSidewaysScale(page: PageAnalysis): number {
  const legibleScale = Math.max(BODY_CHARACTER_DOTS / page.characterSize, 1.75 * getFitScale(page));
  return Math.min(legibleScale, CONTENT_WIDTH_DOTS / getHeight(page.contentBounds));
}

/** Handwriting has no reliable word gaps, and rules or pen marks fuse lines into a figure. */
function isReflowSafe({ elements, characterSize }: PageAnalysis): boolean {
  const lines = elements.flatMap((element) => (element.type === 'paragraph' ? element.lines : []));
  if (getMedian(lines.map((line) => line.baselineDeviation)) > MAX_PRINT_BASELINE_DEVIATION)
    return false;
  const maxLegibleWidth = (CONTENT_WIDTH_DOTS / MIN_CHARACTER_DOTS) * characterSize;
  const words = lines
    .flatMap((line) => line.words)
    .filter((word) => getHeight(word) > 0.3 * characterSize);
  const fusedWords = words.filter((word) => getWidth(word) > maxLegibleWidth);
  const wrappableWidth = sumBy(words, getWidth) - sumBy(fusedWords, getWidth);
  const hasWideFigure = elements.some(
    (element) => element.type === 'figure' && getWidth(element) > maxLegibleWidth,
  );
  return wrappableWidth > 3 * sumBy(fusedWords, getWidth) + (hasWideFigure ? maxLegibleWidth : 0);
}

/** Selects the most legible layout that keeps the page intact. */
export function selectLayout(page: PageAnalysis): PageLayout {
  const fitScale = getFitScale(page);
  if (fitScale * page.characterSize >= MIN_CHARACTER_DOTS) return 'fit';
  if (isReflowSafe(page)) return 'reflow';
  const sidewaysScale = getSidewaysScale(page);
  // An uneven reflow still reads better than characters of half the legible size.
  const hasText = page.elements.some((element) => element.type === 'paragraph');
  if (hasText && Math.max(fitScale, sidewaysScale) * page.characterSize < MIN_CHARACTER_DOTS / 2) {
    return 'reflow';
  }
  return sidewaysScale > 1.1 * fitScale ? 'sideways' : 'fit';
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
