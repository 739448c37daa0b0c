/**
 * Binary-searches `min` to `max` for the first integer that satisfies `predicate`, which must then
 * hold for every larger one. Returns null if there is none.
 */
export async function findFirstInteger(
  min: number,
  max: number,
  predicate: (value: number) => Promise<boolean>,
): Promise<number | null> {
  let low = min;
  let high = max + 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (await predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low > max ? null : low;
}
