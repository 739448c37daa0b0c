import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

const SEED_LIMIT = 2 ** 31;

export function createRandomSeed(): number {
  return Math.floor(Math.random() * SEED_LIMIT);
}

export function createRandomGenerator(seed: number): RandomGenerator {
  return xoroshiro128plus(seed);
}

/** Returns an integer from `min` to `max` inclusive, and advances `random`. */
export function getRandomInteger(min: number, max: number, random: RandomGenerator): number {
  return unsafeUniformIntDistribution(min, max, random);
}

/**
 * Yields each integer in [0, `count`) once, in random order. This Fisher-Yates shuffle stores only
 * the swapped entries, so its cost depends on the number of values read and not on `count`.
 */
export function* iterateShuffledIndexes(count: number, random: RandomGenerator): Generator<number> {
  const swappedValues = new Map<number, number>();
  for (let index = 0; index < count; index++) {
    const swapIndex = getRandomInteger(index, count - 1, random);
    yield swappedValues.get(swapIndex) ?? swapIndex;
    swappedValues.set(swapIndex, swappedValues.get(index) ?? index);
  }
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomGenerator): Item[] {
  return Array.from(iterateShuffledIndexes(items.length, random), (index) => items[index]);
}
