import {
  type Bounds,
  getCenterY,
  getDistance,
  getHeight,
  getHorizontalGap,
  getVerticalOverlap,
  getWidth,
  splitAtGaps,
  uniteBounds,
} from '../bounds';
import { sumBy } from '../statistics';
import { attachMarks, joinStackedFragments, MAX_MARK_HEIGHT } from './attachFragments';
import { type Cluster, createCluster, groupNeighbors } from './cluster';
import type { Component } from './findComponents';

// Lengths are multiples of the page's glyph height.
const MAX_WORD_GAP = 0.9;
const MAX_REGULAR_HEIGHT = 1.6;
const MAX_INLINE_HEIGHT = 3.5;
const MAX_BRACKET_WIDTH = 1.5;
const MAX_BRACKET_HEIGHT = 9;
const MIN_AXIS_WIDTH = 8;

// A page with more is a texture or a halftone, on which the pairwise searches would take minutes.
const MAX_COMPONENT_COUNT = 20_000;
const MAX_FRAGMENT_COUNT = 3000;

export interface Fragments {
  /** Runs of text on one line, with no gap wider than a word space. */
  fragments: Cluster[];
  /** Components that are not text: parts of figures and tables, and pen marks across lines. */
  graphics: Cluster[];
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

/** Tests for a long line with ticks or arrowheads, such as a number line, that underlines nothing. */
function isAxis(component: Component, fragments: Cluster[], glyphHeight: number): boolean {
  const width = getWidth(component);
  const minHeight = Math.max(0.3 * glyphHeight, (4 * component.pixelCount) / width);
  const underlinedWidth = sumBy(
    fragments.filter(
      (text) => text.top < component.top && getDistance(text, component) < 0.4 * glyphHeight,
    ),
    getWidth,
  );
  return (
    width >= MIN_AXIS_WIDTH * glyphHeight &&
    getHeight(component) > minHeight &&
    underlinedWidth < width / 2
  );
}

/** Separates text from graphics, and chains the text's glyphs from left to right. */
export function findFragments(components: Component[], glyphHeight: number): Fragments {
  const isRegular = (component: Component) =>
    getHeight(component) <= MAX_REGULAR_HEIGHT * glyphHeight &&
    getWidth(component) < MIN_AXIS_WIDTH * glyphHeight;
  const glyphs = components.filter(isRegular);
  const regularGlyphCount = glyphs.length;
  const texture = { fragments: [], graphics: [createCluster(components)] };
  if (components.length > MAX_COMPONENT_COUNT) return texture;
  const regularFragments = chainGlyphs(glyphs, glyphHeight);
  if (regularFragments.length > MAX_FRAGMENT_COUNT) return texture;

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
      const isGraphic =
        height > MAX_INLINE_HEIGHT ||
        lines.length > 1 ||
        (lines.length === 0 && isAxis(component, regularFragments, glyphHeight));
      (isGraphic ? graphics : glyphs).push(component);
    }
  }

  const fragments =
    glyphs.length === regularGlyphCount ? regularFragments : chainGlyphs(glyphs, glyphHeight);
  return {
    fragments: attachMarks(joinStackedFragments(fragments, glyphHeight), glyphHeight),
    graphics: graphics.map((graphic) => createCluster([graphic])),
  };
}
