import {
  type Bounds,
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
const MAX_MARK_GAP = 0.5;
const MIN_RULE_WIDTH = 8;

function isRule(bounds: Bounds): boolean {
  return getWidth(bounds) > 6 * getHeight(bounds);
}

/** Returns the vertical gap from `mark` to the glyphs of `host` around it, or Infinity if too far. */
function measureMarkGap(mark: Cluster, host: Cluster, glyphHeight: number): number {
  if (getDistance(mark, host) >= MAX_ATTACHMENT_GAP * glyphHeight) return Infinity;
  const glyphs = host.components.filter(
    (glyph) => !isRule(glyph) && getHorizontalGap(mark, glyph) < 2 * glyphHeight,
  );
  const gap = getVerticalGap(mark, glyphs.length > 0 ? uniteBounds(glyphs) : host);
  const isUnderline = mark.top > getCenterY(host) && gap < 0.35 * glyphHeight;
  const isAttached =
    getWidth(mark) < MIN_RULE_WIDTH * glyphHeight ? gap < MAX_MARK_GAP * glyphHeight : isUnderline;
  return isAttached ? gap : Infinity;
}

/** Joins each dot, accent and punctuation mark that stands alone to the nearest fragment. */
export function attachMarks(fragments: Cluster[], glyphHeight: number): Cluster[] {
  const isMark = (fragment: Cluster) => getHeight(fragment) < MAX_MARK_HEIGHT * glyphHeight;
  const groups = fragments.filter((fragment) => !isMark(fragment)).map((host) => [host]);
  const isolatedMarks = fragments.filter(isMark).filter((mark) => {
    const group = findMinimum(groups, ([host]) => measureMarkGap(mark, host, glyphHeight));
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
      (glyph) => !isRule(glyph) && getDistance(glyph, part) < 0.2 * glyphHeight,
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
