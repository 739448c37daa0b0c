import { type Bounds, splitAtGaps, uniteBounds } from '../bounds';
import { findRoot, mergeSets } from './disjointSets';
import type { Component } from './findComponents';

/** Components that belong together: a few words, a text line or a figure. */
export interface Cluster extends Bounds {
  components: Component[];
}

export function createCluster(components: Component[]): Cluster {
  return { ...uniteBounds(components), components };
}

export function mergeClusters(clusters: Cluster[]): Cluster {
  return { ...uniteBounds(clusters), components: clusters.flatMap(({ components }) => components) };
}

/** Groups items that are transitively linked. Only pairs within `maxGap` are tested. */
export function groupNeighbors<Item extends Bounds>(
  items: Item[],
  maxGap: { x: number; y: number },
  areLinked: (first: Item, second: Item) => boolean,
): Item[][] {
  return splitAtGaps(items, 'y', maxGap.y).flatMap((band) => {
    band.sort((first, second) => first.left - second.left);
    const parents = band.map((_, index) => index);
    band.forEach((item, index) => {
      const maxLeft = item.right + maxGap.x;
      const maxTop = item.bottom + maxGap.y;
      const minBottom = item.top - maxGap.y;
      for (let otherIndex = index + 1; otherIndex < band.length; otherIndex++) {
        const other = band[otherIndex];
        if (other.left > maxLeft) break;
        if (other.top <= maxTop && other.bottom >= minBottom && areLinked(item, other)) {
          mergeSets(parents, index, otherIndex);
        }
      }
    });
    const groups = band.map((): Item[] => []);
    band.forEach((item, index) => groups[findRoot(parents, index)].push(item));
    return groups.filter((group) => group.length > 0);
  });
}
