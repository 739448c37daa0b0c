/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 if there are none. */
export function getQuantile(values: number[], fraction: number): number {
  if (values.length === 0) return 0;
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.min(values.length - 1, Math.floor(values.length * fraction))];
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

/** Returns the first bin index at which the cumulative weight reaches `fraction` of the total. */
export function getHistogramQuantile(histogram: Float64Array, fraction: number): number {
  let remainingWeight = fraction * histogram.reduce((total, weight) => total + weight, 0);
  for (let index = 0; index < histogram.length; index++) {
    remainingWeight -= histogram[index];
    if (remainingWeight <= 0) return index;
  }
  return histogram.length - 1;
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the first item with the lowest cost, or `undefined` if `items` is empty. */
export function findMinimum<Item>(
  items: Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost) {
      bestItem = item;
      bestCost = cost;
    }
  }
  return bestItem;
}
