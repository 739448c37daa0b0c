import type { RandomGenerator } from 'pure-rand';

import { iterateShuffledIndexes } from '../random';
import {
  supportsNegativeResults,
  type DrillSettings,
  type Operation,
  type RegroupingMode,
} from './drillSettings';

export interface Equation {
  operation: Operation;
  left: number;
  right: number;
  result: number;
}

const MIN_FACTOR = 2;
const MAX_DIGIT = 9;
const MAX_TWO_DIGIT_NUMBER = 99;
const LAST_TIMES_TABLE_GRADE = 2;
const LAST_ONE_DIGIT_MULTIPLIER_GRADE = 3;

function hasCarry(firstAddend: number, secondAddend: number): boolean {
  if (firstAddend === 0 || secondAddend === 0) return false;
  return (
    (firstAddend % 10) + (secondAddend % 10) > MAX_DIGIT ||
    hasCarry(Math.floor(firstAddend / 10), Math.floor(secondAddend / 10))
  );
}

function matchesRegroupingMode(firstAddend: number, secondAddend: number, mode: RegroupingMode) {
  return mode === 'mixed' || hasCarry(firstAddend, secondAddend) === (mode === 'with');
}

/** Yields one item from each iterator in turn, until all of them are exhausted. */
function* interleaveIterators<Item>(iterators: Iterator<Item>[]): Generator<Item> {
  const queue = [...iterators];
  for (let iterator = queue.shift(); iterator; iterator = queue.shift()) {
    const next = iterator.next();
    if (!next.done) {
      yield next.value;
      queue.push(iterator);
    }
  }
}

function* iterateOperandPairs(maxValue: number, random: RandomGenerator) {
  for (const index of iterateShuffledIndexes(maxValue * maxValue, random)) {
    yield { left: Math.floor(index / maxValue) + 1, right: (index % maxValue) + 1 };
  }
}

function* iterateAdditions(settings: DrillSettings, random: RandomGenerator): Generator<Equation> {
  for (const { left, right } of iterateOperandPairs(settings.maxValue, random)) {
    const result = left + right;
    if (result > settings.maxValue) continue;
    if (matchesRegroupingMode(left, right, settings.regroupingMode)) {
      yield { operation: 'addition', left, right, result };
    }
  }
}

function* iterateSubtractions(
  settings: DrillSettings,
  random: RandomGenerator,
): Generator<Equation> {
  const allowsNegativeResults = settings.allowsNegativeResults && supportsNegativeResults(settings);
  for (const { left, right } of iterateOperandPairs(settings.maxValue, random)) {
    const result = left - right;
    if (result < 0 && !allowsNegativeResults) continue;
    // A subtraction borrows exactly when its inverse addition carries.
    if (matchesRegroupingMode(Math.min(left, right), Math.abs(result), settings.regroupingMode)) {
      yield { operation: 'subtraction', left, right, result };
    }
  }
}

function* iterateFactors(min: number, max: number, random: RandomGenerator): Generator<number> {
  for (const index of iterateShuffledIndexes(max - min + 1, random)) yield min + index;
}

function* iterateMultiples(
  multiplier: number,
  { grade, maxValue }: DrillSettings,
  random: RandomGenerator,
): Generator<Equation> {
  const minMultiplicand = multiplier > MAX_DIGIT ? multiplier : MIN_FACTOR;
  const gradeLimit = grade <= LAST_TIMES_TABLE_GRADE ? MAX_DIGIT : maxValue;
  const maxMultiplicand = Math.min(gradeLimit, Math.floor(maxValue / multiplier));
  for (const left of iterateFactors(minMultiplicand, maxMultiplicand, random)) {
    yield { operation: 'multiplication', left, right: multiplier, result: left * multiplier };
  }
}

/** Uses each multiplier equally often; a uniform sample of products would favour 2 and 3. */
function iterateMultiplications(
  settings: DrillSettings,
  random: RandomGenerator,
): Generator<Equation> {
  const maxMultiplier =
    settings.grade <= LAST_ONE_DIGIT_MULTIPLIER_GRADE ? MAX_DIGIT : MAX_TWO_DIGIT_NUMBER;
  return interleaveIterators(
    Array.from(iterateFactors(MIN_FACTOR, maxMultiplier, random), (multiplier) =>
      iterateMultiples(multiplier, settings, random),
    ),
  );
}

function* iterateDivisions(settings: DrillSettings, random: RandomGenerator): Generator<Equation> {
  for (const { left, right, result } of iterateMultiplications(settings, random)) {
    yield { operation: 'division', left: result, right, result: left };
  }
}

const ITERATOR_FACTORIES = {
  addition: iterateAdditions,
  subtraction: iterateSubtractions,
  multiplication: iterateMultiplications,
  division: iterateDivisions,
};

/** Yields each equation that `settings` allow once, in random order, alternating the operations. */
export function iterateEquationPool(
  settings: DrillSettings,
  random: RandomGenerator,
): Generator<Equation> {
  return interleaveIterators(
    settings.operations.map((operation) => ITERATOR_FACTORIES[operation](settings, random)),
  );
}
