import {
  type Bounds,
  getCenterX,
  getCenterY,
  getDistance,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getVerticalOverlap,
  getWidth,
  splitAtGaps,
  uniteBounds,
} from '../bounds';
import { findMinimum } from '../statistics';
import { type Cluster, createCluster, groupNeighbors, mergeClusters } from './cluster';
import type { Component } from './findComponents';

// Lengths are multiples of the page's glyph height.
const MAX_WORD_GAP = 0.9;
const MAX_REGULAR_HEIGHT = 1.6;
const MAX_INLINE_HEIGHT = 3.5;
const MAX_BRACKET_WIDTH = 1.5;
const MAX_BRACKET_HEIGHT = 9;
const MAX_MARK_HEIGHT = 0.5;
const MAX_ATTACHMENT_GAP = 0.75;
const MIN_AXIS_WIDTH = 8;

export interface Fragments {
  /** Runs of text on one line, with no gap wider than a word space. */
  fragments: Cluster[];
  /** Components that are not text: parts of figures and tables, and pen marks across lines. */
  graphics: Component[];
}

function chainGlyphs(glyphs: Component[], glyphHeight: number): Cluster[] {
  return groupNeighbors(glyphs, { x: MAX_WORD_GAP * glyphHeight, y: 0 }, (first, second) => {
    // A subscript or superscript overlaps its base less, but follows it closely.
    const mayBeScript = Math.abs(getHorizontalGap(first, second)) < 0.25 * glyphHeight;
    return getVerticalOverlap(first, second) >= (mayBeScript ? 0.25 : 0.5);
  }).map(createCluster);
}

/** Returns the local bounds of each text line that `component` touches, from top to bottom. */
function findTouchedLines(
  component: Component,
  fragments: Cluster[],
  glyphHeight: number,
): Bounds[] {
  const isNeighbor = (other: Bounds) =>
    getHorizontalGap(component, other) < 1.5 * glyphHeight &&
    getVerticalOverlap(component, other) >= 0.5;
  const neighbors = fragments
    .filter((fragment) => getWidth(fragment) > 2 * glyphHeight && isNeighbor(fragment))
    .flatMap(({ components }) => components.filter(isNeighbor));
  return splitAtGaps(neighbors, 'y', 0)
    .map(uniteBounds)
    .filter((line) => getHeight(line) > MAX_MARK_HEIGHT * glyphHeight);
}

/** Joins each dot, accent and punctuation mark that stands alone to the nearest fragment. */
function attachMarks(fragments: Cluster[], glyphHeight: number): Cluster[] {
  const isAttached = (mark: Cluster, host: Cluster) => {
    if (getDistance(mark, host) >= MAX_ATTACHMENT_GAP * glyphHeight) return false;
    const isUnderline =
      mark.top > getCenterY(host) && getVerticalGap(mark, host) < 0.35 * glyphHeight;
    return isUnderline || getWidth(mark) < MIN_AXIS_WIDTH * glyphHeight;
  };
  const isMark = (fragment: Cluster) => getHeight(fragment) < MAX_MARK_HEIGHT * glyphHeight;
  const groups = fragments.filter((fragment) => !isMark(fragment)).map((host) => [host]);
  const isolatedMarks = fragments.filter(isMark).filter((mark) => {
    const group = findMinimum(
      groups.filter(([host]) => isAttached(mark, host)),
      ([host]) => {
        const neighbors = host.components.filter(
          (component) => getHorizontalGap(mark, component) < 2 * glyphHeight,
        );
        return getVerticalGap(mark, uniteBounds(neighbors));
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
    fragment.components.some((component) => getDistance(component, part) < 0.2 * glyphHeight)
  );
}

function joinStackedFragments(fragments: Cluster[], glyphHeight: number): Cluster[] {
  const belongsTo = (part: Cluster, fragment: Cluster) =>
    isFractionTerm(part, fragment, glyphHeight) || isDetachedPart(part, fragment, glyphHeight);
  return groupNeighbors(
    fragments,
    { x: 0, y: MAX_ATTACHMENT_GAP * glyphHeight },
    (first, second) => belongsTo(first, second) || belongsTo(second, first),
  ).map(mergeClusters);
}

/** Separates text from graphics, and chains the text's glyphs from left to right. */
export function findFragments(components: Component[], glyphHeight: number): Fragments {
  const isRegular = (component: Component) =>
    getHeight(component) <= MAX_REGULAR_HEIGHT * glyphHeight &&
    getWidth(component) < MIN_AXIS_WIDTH * glyphHeight;
  const glyphs = components.filter(isRegular);
  const regularGlyphCount = glyphs.length;
  const regularFragments = chainGlyphs(glyphs, glyphHeight);
  const graphics: Component[] = [];

  for (const component of components.filter((candidate) => !isRegular(candidate))) {
    const width = getWidth(component) / glyphHeight;
    const height = getHeight(component) / glyphHeight;
    const lines = findTouchedLines(component, regularFragments, glyphHeight);
    const isBracket = width <= MAX_BRACKET_WIDTH && height <= MAX_BRACKET_HEIGHT;
    const inkDensity = component.pixelCount / (getWidth(component) * getHeight(component));
    const isCompact = height < 3 && (width < 1.6 || (width < 4 && inkDensity > 0.18));
    const isInsideLines = lines.every((line) => line.left < component.left);
    if (lines.length === 2 && isInsideLines && isCompact) {
      // A descender that touches an ascender of the next line.
      const boundary = (getCenterY(lines[0]) + getCenterY(lines[1])) / 2;
      glyphs.push({ ...component, bottom: boundary }, { ...component, top: boundary });
    } else if (isBracket) {
      glyphs.push(component);
    } else {
      const thickness = component.pixelCount / getWidth(component);
      const isAxis =
        width >= MIN_AXIS_WIDTH &&
        lines.length === 0 &&
        getHeight(component) > 4 * thickness &&
        height > 0.3;
      const isGraphic = height > MAX_INLINE_HEIGHT || lines.length > 1 || isAxis;
      (isGraphic ? graphics : glyphs).push(component);
    }
  }

  const fragments =
    glyphs.length === regularGlyphCount ? regularFragments : chainGlyphs(glyphs, glyphHeight);
  return {
    fragments: attachMarks(joinStackedFragments(fragments, glyphHeight), glyphHeight),
    graphics,
  };
}
