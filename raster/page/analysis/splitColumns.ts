import { type Bounds, getHeight, getWidth, splitAtGaps, uniteBounds } from '../bounds';
import { findMinimum, sumBy } from '../statistics';

// Lengths are multiples of the page's glyph height.
const MIN_GUTTER_WIDTH = 1;
const MIN_COLUMN_WIDTH = 11;
const MIN_COLUMN_HEIGHT = 7;
const MIN_FULL_LINE_COUNT = 2;

/** Tests for running text, as opposed to answer options or the cells of a table. */
function isTextColumn(items: Bounds[], glyphHeight: number): boolean {
  const width = getWidth(uniteBounds(items));
  if (width < MIN_COLUMN_WIDTH * glyphHeight) return false;
  const fullLines = splitAtGaps(items, 'y', -0.4 * glyphHeight).filter(
    (line) => sumBy(line, getWidth) > 0.7 * width,
  );
  return fullLines.length >= MIN_FULL_LINE_COUNT;
}

/** Splits `items` at the widest gutter that has a text column on each side. */
function splitAtGutter<Item extends Bounds>(
  items: Item[],
  glyphHeight: number,
): Item[][] | undefined {
  if (getHeight(uniteBounds(items)) < MIN_COLUMN_HEIGHT * glyphHeight) return undefined;
  const groups = splitAtGaps(items, 'x', MIN_GUTTER_WIDTH * glyphHeight);
  const textFlags = groups.map((group) => isTextColumn(group, glyphHeight));
  const candidates = groups
    .map((_, index) => [groups.slice(0, index).flat(), groups.slice(index).flat()])
    .slice(textFlags.indexOf(true) + 1, textFlags.lastIndexOf(true) + 1);
  return findMinimum(
    candidates,
    ([left, right]) => uniteBounds(left).right - uniteBounds(right).left,
  );
}

/** Counts the leading `bands` through which a gutter runs at a column's distance from both edges. */
function countBandsWithGutter(bands: Bounds[][], page: Bounds, glyphHeight: number): number {
  const inset = MIN_COLUMN_WIDTH * glyphHeight;
  let spans: Bounds[] = [
    { ...page, right: page.left + inset },
    { ...page, left: page.right - inset },
  ];
  const blockedIndex = bands.findIndex((band) => {
    spans = splitAtGaps([...spans, ...band], 'x', MIN_GUTTER_WIDTH * glyphHeight).map(uniteBounds);
    return spans.length === 1;
  });
  return blockedIndex === -1 ? bands.length : blockedIndex;
}

/**
 * Splits a page into single-column regions in reading order. A title or figure that spans the
 * columns ends them, and they start again below it.
 */
export function splitColumns<Item extends Bounds>(items: Item[], glyphHeight: number): Item[][] {
  const page = uniteBounds(items);
  const bands = splitAtGaps(items, 'y', 0);
  const regions: Item[][] = [[]];
  for (let index = 0; index < bands.length;) {
    const bandCount = countBandsWithGutter(bands.slice(index), page, glyphHeight);
    const columns = splitAtGutter(bands.slice(index, index + bandCount).flat(), glyphHeight);
    if (columns) {
      regions.push(...columns.flatMap((column) => splitColumns(column, glyphHeight)), []);
      index += bandCount;
    } else {
      regions[regions.length - 1].push(...bands[index]);
      index++;
    }
  }
  return regions.filter((region) => region.length > 0);
}
