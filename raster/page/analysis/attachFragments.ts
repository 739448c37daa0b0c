import {
  getCenterX,
  getCenterY,
  getDistance,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  uniteBounds,
} from '../bounds';
import { findMinimum } from '../statistics';
import { type Cluster, groupNeighbors, mergeClusters } from './cluster';

// Lengths are multiples of the page's glyph height.
export const MAX_MARK_HEIGHT = 0.5;
const MAX_ATTACHMENT_GAP = 0.75;
const MIN_RULE_WIDTH = 8;

/** Joins each dot, accent and punctuation mark that stands alone to the nearest fragment. */
export function attachMarks(fragments: Cluster[], glyphHeight: number): Cluster[] {
  const isAttached = (mark: Cluster, host: Cluster) => {
    if (getDistance(mark, host) >= MAX_ATTACHMENT_GAP * glyphHeight) return false;
    const isUnderline =
      mark.top > getCenterY(host) && getVerticalGap(mark, host) < 0.35 * glyphHeight;
    return isUnderline || getWidth(mark) < MIN_RULE_WIDTH * glyphHeight;
  };
  const isMark = (fragment: Cluster) => getHeight(fragment) < MAX_MARK_HEIGHT * glyphHeight;
  const groups = fragments.filter((fragment) => !isMark(fragment)).map((host) => [host]);
  const isolatedMarks = fragments.filter(isMark).filter((mark) => {
    const group = findMinimum(
      groups.filter(([host]) => isAttached(mark, host)),
      ([host]) => {
        const neighbors = host.components.filter(
          (glyph) =>
            getWidth(glyph) < 4 * glyphHeight && getHorizontalGap(mark, glyph) < 2 * glyphHeight,
        );
        return getVerticalGap(mark, neighbors.length > 0 ? uniteBounds(neighbors) : host);
      },
    );
    group?.push(mark);
    return !group;
  });
  return [...groups.map(mergeClusters), ...isolatedMarks];
}

/** Tests whether `term` is centred just above or below a horizontal bar of `fragment`. */
function isFractionTerm(term: Cluster, fragment: Cluster, glyphHeight: number): boolean {
  const tolerance = 0.3 * glyphHeight;
  return (
    getWidth(term) < getWidth(fragment) + tolerance &&
    fragment.components.some(
      (bar) =>
        getWidth(term) < getWidth(bar) + tolerance &&
        getHeight(bar) < Math.min(tolerance, getWidth(bar) / 3) &&
        Math.abs(getCenterX(bar) - getCenterX(term)) < tolerance &&
        getVerticalGap(bar, term) < MAX_ATTACHMENT_GAP * glyphHeight,
    )
  );
}

/** Tests for a part that almost touches `fragment`, such as the loop of a worn "g". */
function isDetachedPart(part: Cluster, fragment: Cluster, glyphHeight: number): boolean {
  return (
    getWidth(part) < 2.5 * glyphHeight &&
    getHeight(part) < 0.8 * glyphHeight &&
    fragment.components.some(
      (glyph) => getWidth(glyph) < 4 * glyphHeight && getDistance(glyph, part) < 0.2 * glyphHeight,
    )
  );
}

/** Joins the terms of fractions, and the parts of broken glyphs, to their fragments. */
export function joinStackedFragments(fragments: Cluster[], glyphHeight: number): Cluster[] {
  const belongsTo = (part: Cluster, fragment: Cluster) =>
    isFractionTerm(part, fragment, glyphHeight) || isDetachedPart(part, fragment, glyphHeight);
  return groupNeighbors(
    fragments,
    { x: 0, y: MAX_ATTACHMENT_GAP * glyphHeight },
    (first, second) => belongsTo(first, second) || belongsTo(second, first),
  ).map(mergeClusters);
}
