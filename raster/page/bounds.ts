import type { Box } from '@/types/shape';

/** An axis-aligned rectangle. `right` and `bottom` are exclusive. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(bounds: Bounds): number {
  return bounds.right - bounds.left;
}

export function getHeight(bounds: Bounds): number {
  return bounds.bottom - bounds.top;
}

export function getCenterX(bounds: Bounds): number {
  return (bounds.left + bounds.right) / 2;
}

export function getCenterY(bounds: Bounds): number {
  return (bounds.top + bounds.bottom) / 2;
}

/** A negative gap is the length of the overlap. */
export function getHorizontalGap(first: Bounds, second: Bounds): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

/** A negative gap is the length of the overlap. */
export function getVerticalGap(first: Bounds, second: Bounds): number {
  return Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);
}

/** Returns the larger of the two gaps, which is negative only if the rectangles intersect. */
export function getDistance(first: Bounds, second: Bounds): number {
  return Math.max(getHorizontalGap(first, second), getVerticalGap(first, second));
}

/** Returns the vertical overlap as a fraction of the smaller height. */
export function getVerticalOverlap(first: Bounds, second: Bounds): number {
  return -getVerticalGap(first, second) / Math.min(getHeight(first), getHeight(second));
}

export function containsCenter(outer: Bounds, inner: Bounds): boolean {
  const x = getCenterX(inner);
  const y = getCenterY(inner);
  return x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom;
}

export function padBounds({ left, top, right, bottom }: Bounds, padding: number): Bounds {
  return {
    left: left - padding,
    top: top - padding,
    right: right + padding,
    bottom: bottom + padding,
  };
}

export function toRect(bounds: Bounds): Box {
  return { x: bounds.left, y: bounds.top, width: getWidth(bounds), height: getHeight(bounds) };
}

export function uniteBounds(items: Bounds[]): Bounds {
  const union = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const item of items) {
    if (item.left < union.left) union.left = item.left;
    if (item.top < union.top) union.top = item.top;
    if (item.right > union.right) union.right = item.right;
    if (item.bottom > union.bottom) union.bottom = item.bottom;
  }
  return union;
}

/** Splits `items` wherever their projection on `axis` has a gap wider than `minGap`. */
export function splitAtGaps<Item extends Bounds>(
  items: Item[],
  axis: 'x' | 'y',
  minGap: number,
): Item[][] {
  const [start, end] = axis === 'x' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
  const groups: Item[][] = [];
  let groupEnd = -Infinity;
  for (const item of [...items].sort((first, second) => first[start] - second[start])) {
    if (item[start] - groupEnd > minGap) groups.push([]);
    groups[groups.length - 1].push(item);
    groupEnd = Math.max(groupEnd, item[end]);
  }
  return groups;
}
