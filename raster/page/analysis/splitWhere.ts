/** Splits `items` before each index, from 1 on, for which `isBoundary` is true. */
export function splitWhere<Item>(items: Item[], isBoundary: (index: number) => boolean): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isBoundary(index)) groups.push([]);
    groups[groups.length - 1].push(item);
  });
  return groups;
}
