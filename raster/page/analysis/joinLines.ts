import { clampNumber } from '@/utils/clampNumber';

import {
  type Bounds,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getVerticalOverlap,
  getWidth,
  uniteBounds,
} from '../bounds';
import { findMinimum, getQuantile } from '../statistics';
import { type Cluster, mergeClusters } from './cluster';
import { splitWhere } from './splitWhere';

const MIN_OVERLAP = 0.45;

/**
 * Returns the bounds of the part of `cluster` nearest to `x`, which follows a curled line. A tall
 * bracket counts from further away, so that it collects the rows that it encloses.
 */
function getLocalBounds(cluster: Cluster, x: number, glyphHeight: number): Bounds {
  const glyphs = cluster.components.filter((component) => getHeight(component) > 0.4 * glyphHeight);
  if (glyphs.length === 0) {
    const isAnswerBlank = getWidth(cluster) > glyphHeight && getHeight(cluster) < 0.4 * glyphHeight;
    return isAnswerBlank ? { ...cluster, top: cluster.bottom - 0.8 * glyphHeight } : cluster;
  }
  const { left, right } = uniteBounds(glyphs);
  const position = {
    ...cluster,
    left: clampNumber(x, left, right),
    right: clampNumber(x, left, right),
  };
  return uniteBounds(
    glyphs.filter((component) => {
      const isBracket = getHeight(component) > 2.2 * glyphHeight;
      return getHorizontalGap(component, position) < (isBracket ? 25 : 4) * glyphHeight;
    }),
  );
}

/** Tests for pinyin or furigana: small letters close above a line of the same extent. */
function isPhonetic(upper: Cluster, lower: Cluster): boolean {
  const size = getQuantile(lower.components.map(getHeight), 0.8);
  return (
    getVerticalGap(upper, lower) < 0.4 * size &&
    getQuantile(upper.components.map(getHeight), 0.8) < 0.6 * size &&
    Math.abs(upper.left - lower.left) + Math.abs(upper.right - lower.right) < 4 * size
  );
}

/** Joins the fragments of one column into text lines, from top to bottom. */
export function joinLines(fragments: Cluster[], glyphHeight: number): Cluster[] {
  const lines: Cluster[] = [];
  for (const fragment of [...fragments].sort((first, second) => first.left - second.left)) {
    const start = getLocalBounds(fragment, fragment.left, glyphHeight);
    const candidates = lines
      .filter((line) => getVerticalOverlap(line, start) > 0)
      .map((line) => ({ line, end: getLocalBounds(line, fragment.left, glyphHeight) }))
      .filter(({ end }) => getVerticalOverlap(end, start) >= MIN_OVERLAP);
    const match = findMinimum(candidates, ({ end }) =>
      Math.abs(getCenterY(end) - getCenterY(start)),
    );
    if (match) lines[lines.indexOf(match.line)] = mergeClusters([match.line, fragment]);
    else lines.push(fragment);
  }
  lines.sort((first, second) => getCenterY(first) - getCenterY(second));
  return splitWhere(lines, (index) => !isPhonetic(lines[index - 1], lines[index])).map(
    mergeClusters,
  );
}
