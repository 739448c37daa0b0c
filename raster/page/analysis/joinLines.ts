import {
  type Bounds,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getVerticalOverlap,
  uniteBounds,
} from '../bounds';
import { findMinimum } from '../statistics';
import { type Cluster, mergeClusters } from './cluster';

const MIN_OVERLAP = 0.45;

/**
 * Returns the bounds of the part of `cluster` nearest to `x`, which follows a curled line. A tall
 * bracket counts from further away, so that it collects the rows that it encloses.
 */
function getLocalBounds(cluster: Cluster, x: number, glyphHeight: number): Bounds {
  const nearestX = Math.min(x, cluster.right);
  const position = { ...cluster, left: nearestX, right: nearestX };
  return uniteBounds(
    cluster.components.filter((component) => {
      const isBracket = getHeight(component) > 2.2 * glyphHeight;
      return getHorizontalGap(component, position) < (isBracket ? 25 : 4) * glyphHeight;
    }),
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
  return lines.sort((first, second) => getCenterY(first) - getCenterY(second));
}
