import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

export interface PositionedItem<Item> {
  item: Item;
  x: number;
}

/** Positions `items` from left to right, starting a new row when the next one does not fit. */
export function wrapItems<Item>(
  items: Item[],
  getWidth: (item: Item) => number,
  gap = 0,
): PositionedItem<Item>[][] {
  const rows: PositionedItem<Item>[][] = [];
  let x = Infinity;
  for (const item of items) {
    if (x + getWidth(item) > CONTENT_WIDTH_DOTS) {
      rows.push([]);
      x = 0;
    }
    rows[rows.length - 1].push({ item, x });
    x += getWidth(item) + gap;
  }
  return rows;
}
