import {
  type Bounds,
  containsCenter,
  getDistance,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getVerticalOverlap,
  getWidth,
  splitAtGaps,
  uniteBounds,
} from '../bounds';
import { type Cluster, groupNeighbors, mergeClusters } from './cluster';
import type { Component } from './findComponents';

// Lengths are multiples of the page's glyph height.
const MIN_RULE_LENGTH = 10;
const LABEL_LIMITS = { width: 6, distance: 1.2 };
/** The axis labels and legend of a chart are longer and further away. */
const SIDE_LABEL_LIMITS = { width: 9, distance: 3 };
const MIN_TABLE_COLUMN_GAP = 1.2;
const MIN_FRAMED_COMPONENT_COUNT = 30;

/** Tests for a margin bar, column divider, page edge or box around text, which reflow omits. */
export function isFrame(
  candidate: Component,
  components: Component[],
  glyphHeight: number,
  skew: number,
): boolean {
  const width = getWidth(candidate) / glyphHeight;
  const height = getHeight(candidate) / glyphHeight;
  if (height < 2) return false;
  const isBar = (component: Component) => getWidth(component) < 0.3 * glyphHeight;
  const isBeside = (other: Component) => getHorizontalGap(candidate, other) > 0.4 * glyphHeight;
  const isMarginBar =
    isBar(candidate) &&
    components.some(isBeside) &&
    components.every((other) => isBar(other) || isBeside(other));
  if (isMarginBar) return true;
  if (Math.max(width, height) < 1.5 * MIN_RULE_LENGTH) return false;
  if (width < 1) return true;

  const { runs, left, top, right, bottom } = candidate;
  for (let index = 0; index < runs.length; index += 3) {
    const imageX = (runs[index + 1] + runs[index + 2]) / 2;
    const x = imageX * Math.cos(skew) + runs[index] * Math.sin(skew);
    const y = runs[index] * Math.cos(skew) - imageX * Math.sin(skew);
    // Perspective moves an edge further from the bounds the longer it is.
    const isOnSide = Math.min(x - left, right - x) < glyphHeight * (0.5 + 0.05 * height);
    const isOnEnd = Math.min(y - top, bottom - y) < glyphHeight * (0.5 + 0.02 * width);
    if (!isOnSide && !isOnEnd) return false;
  }
  const contents = components.filter((component) => containsCenter(candidate, component));
  return contents.length > MIN_FRAMED_COMPONENT_COUNT;
}

/** Finds tables without vertical borders: columns of text between horizontal rules of one length. */
export function findRuledTables(components: Component[], glyphHeight: number): Bounds[] {
  const rules = components
    .filter(
      (rule) => getWidth(rule) > MIN_RULE_LENGTH * glyphHeight && getHeight(rule) < glyphHeight,
    )
    .sort((first, second) => first.top - second.top);
  return rules.flatMap((rule, index) => {
    const nextRule = rules
      .slice(index + 1)
      .find(
        ({ left, right }) =>
          Math.abs(left - rule.left) + Math.abs(right - rule.right) < 2 * glyphHeight,
      );
    if (!nextRule) return [];
    const bounds = uniteBounds([rule, nextRule]);
    const cells = components.filter(
      (component) => containsCenter(bounds, component) && !rules.includes(component),
    );
    const columns = splitAtGaps(cells, 'x', MIN_TABLE_COLUMN_GAP * glyphHeight);
    // Two long columns between a header rule and a footer rule are body text.
    const minColumnCount = getHeight(bounds) < 20 * glyphHeight ? 2 : 4;
    return columns.length >= minColumnCount ? [bounds] : [];
  });
}

function mergeNearbyFigures(figures: Cluster[], maxGap: number): Cluster[] {
  const merged = groupNeighbors(figures, { x: maxGap, y: maxGap }, () => true).map(mergeClusters);
  return merged.length === figures.length ? merged : mergeNearbyFigures(merged, maxGap);
}

/** Groups `graphics` into figures, each with the text inside it and the labels around it. */
export function findFigures(
  graphics: Cluster[],
  allFragments: Cluster[],
  glyphHeight: number,
): { figures: Cluster[]; fragments: Cluster[] } {
  let figures = mergeNearbyFigures(graphics, glyphHeight);
  let fragments = allFragments;

  function absorbFragments(belongsTo: (fragment: Cluster, figure: Cluster) => boolean): void {
    const groups = figures.map((figure) => [figure]);
    fragments = fragments.filter((fragment) => {
      const group = groups.find(([figure]) => belongsTo(fragment, figure));
      group?.push(fragment);
      return !group;
    });
    figures = mergeNearbyFigures(groups.map(mergeClusters), 0);
  }

  function isInside(fragment: Cluster, figure: Cluster): boolean {
    return (
      getDistance(fragment, figure) < 0 &&
      fragment.components.some((component) => containsCenter(figure, component))
    );
  }

  function isLabel(fragment: Cluster, figure: Cluster): boolean {
    const limits = getVerticalGap(fragment, figure) < 0 ? SIDE_LABEL_LIMITS : LABEL_LIMITS;
    const maxWidth = limits.width * glyphHeight;
    if (
      getWidth(fragment) > maxWidth ||
      getDistance(fragment, figure) > limits.distance * glyphHeight
    )
      return false;
    const continuesText = (text: Cluster) =>
      getWidth(text) > maxWidth &&
      getDistance(text, fragment) < 1.5 * glyphHeight &&
      (getVerticalOverlap(text, fragment) > 0.6 ||
        Math.abs(text.left - fragment.left) < glyphHeight / 2);
    return !fragments.some(continuesText);
  }

  absorbFragments(isInside);
  absorbFragments(isLabel);
  absorbFragments(
    (fragment, figure) => containsCenter(figure, fragment) && getWidth(fragment) < getWidth(figure),
  );
  return { figures, fragments };
}
