import fc from 'fast-check';

import { GRADES } from '@/types/curriculum';

import {
  getGradePreset,
  MAX_PROBLEM_COUNT,
  MAX_VALUES,
  MIN_PROBLEM_COUNT,
  OPERATIONS,
  type DrillSettings,
} from './drillSettings';
import type { Equation } from './equationPool';
import { generateDrill, type Problem } from './generateDrill';

function generateProblems(overrides: Partial<DrillSettings>, seed = 1): Problem[] {
  const drill = generateDrill({ ...getGradePreset(2), ...overrides }, seed);
  if (drill.status !== 'generated') throw new Error(`Unexpected drill status: ${drill.status}`);
  return drill.problems;
}

function evaluateEquation({ operation, left, right }: Equation): number {
  return {
    addition: left + right,
    subtraction: left - right,
    multiplication: left * right,
    division: left / right,
  }[operation];
}

function countDistinctEquations(equations: Equation[]): number {
  return new Set(equations.map(({ left, operation, right }) => `${left} ${operation} ${right}`))
    .size;
}

function sumDigits(value: number): number {
  return Array.from(String(value), Number).reduce((sum, digit) => sum + digit);
}

/** Each carry or borrow changes the digit sum by 9, so only digit-wise arithmetic preserves it. */
function hasRegrouping(equation: Equation): boolean {
  const digitSums = { left: sumDigits(equation.left), right: sumDigits(equation.right) };
  return evaluateEquation({ ...equation, ...digitSums }) !== sumDigits(equation.result);
}

const COMBINATIONS = GRADES.flatMap((grade) =>
  OPERATIONS.flatMap((operation) =>
    MAX_VALUES.map((maxValue) => ({ grade, operations: [operation], maxValue })),
  ),
);
type Combination = (typeof COMBINATIONS)[number];

function assertDrillProperty(
  combinations: Combination[],
  predicate: (problems: Problem[], settings: Combination & { problemCount: number }) => boolean,
): void {
  const options = fc.record({
    problemCount: fc.integer({ min: MIN_PROBLEM_COUNT, max: MAX_PROBLEM_COUNT }),
    allowsNegativeResults: fc.boolean(),
  });
  combinations.forEach((combination, index) => {
    const settingsArbitrary = options.map((values) => ({ ...values, ...combination }));
    fc.assert(
      fc.property(settingsArbitrary, fc.nat(), (settings, seed) =>
        predicate(generateProblems(settings, seed), settings),
      ),
      { seed: index, numRuns: 2 },
    );
  });
}

describe('generateDrill, for every grade, operation and range', () => {
  it('returns problemCount problems', () => {
    assertDrillProperty(
      COMBINATIONS,
      (problems, { problemCount }) => problems.length === problemCount,
    );
  });

  it('returns correct integer results', () => {
    assertDrillProperty(COMBINATIONS, (problems) =>
      problems.every(
        (problem) =>
          Number.isInteger(problem.result) && problem.result === evaluateEquation(problem),
      ),
    );
  });

  it('bounds operands and results by maxValue', () => {
    assertDrillProperty(COMBINATIONS, (problems, { maxValue }) =>
      problems.every(
        ({ left, right, result }) =>
          Math.min(left, right) >= 1 && Math.max(left, right, Math.abs(result)) <= maxValue,
      ),
    );
  });

  it('returns no negative result in grades 1 to 3', () => {
    assertDrillProperty(
      COMBINATIONS.filter(({ grade }) => grade <= 3),
      (problems) => problems.every(({ result }) => result >= 0),
    );
  });

  it('repeats no equation before the pool is exhausted', () => {
    assertDrillProperty(COMBINATIONS, (problems, settings) => {
      const largerSample = generateProblems({ ...settings, problemCount: MAX_PROBLEM_COUNT });
      const firstPass = problems.slice(0, countDistinctEquations([...problems, ...largerSample]));
      return countDistinctEquations(firstPass) === firstPass.length;
    });
  });

  it.each([
    ['with', true],
    ['without', false],
  ] as const)(
    'applies regroupingMode "%s" to addition and subtraction',
    (regroupingMode, expected) => {
      const combinations = COMBINATIONS.filter(
        ({ operations, maxValue }) =>
          maxValue >= 10 && ['addition', 'subtraction'].includes(operations[0]),
      ).map((combination) => ({ ...combination, regroupingMode, allowsNegativeResults: false }));

      assertDrillProperty(combinations, (problems) =>
        problems.every((problem) => hasRegrouping(problem) === expected),
      );
    },
  );
});

describe('generateDrill', () => {
  it('uses all 45 sums and 8 products within 10 before repeating one', () => {
    const problems = generateProblems({
      operations: ['addition', 'multiplication'],
      maxValue: 10,
      problemCount: 100,
    });

    expect(countDistinctEquations(problems.slice(0, 53))).toBe(53);
  });

  it('divides a sheet evenly among the operations', () => {
    const problems = generateProblems({ problemCount: 20 });

    const counts = OPERATIONS.map(
      (expected) => problems.filter(({ operation }) => operation === expected).length,
    );
    expect(counts).toEqual([5, 5, 5, 5]);
  });

  it('keeps grade 2 multiplication within the times tables', () => {
    const problems = generateProblems({ operations: ['multiplication'], problemCount: 100 });

    expect(Math.max(...problems.flatMap(({ left, right }) => [left, right]))).toBe(9);
  });

  it('returns negative results from grade 4 when they are allowed', () => {
    const problems = generateProblems({
      grade: 4,
      operations: ['subtraction'],
      allowsNegativeResults: true,
    });

    expect(problems.some(({ result }) => result < 0)).toBe(true);
  });

  it('hides either operand in the missing-operand form', () => {
    const problems = generateProblems({ form: 'missingOperand' });

    expect(new Set(problems.map(({ unknownTerm }) => unknownTerm))).toEqual(
      new Set(['left', 'right']),
    );
  });

  it('is determined by the seed', () => {
    expect(generateProblems({}, 7)).toEqual(generateProblems({}, 7));
    expect(generateProblems({}, 7)).not.toEqual(generateProblems({}, 8));
  });

  it.each(GRADES)('returns 20 distinct problems for the preset of grade %i', (grade) => {
    expect(countDistinctEquations(generateProblems(getGradePreset(grade)))).toBe(20);
  });

  it('reports an empty operation list', () => {
    expect(generateDrill({ ...getGradePreset(1), operations: [] }, 1)).toEqual({
      status: 'noOperation',
    });
  });

  it('reports the operation whose pool is empty', () => {
    const drill = generateDrill({ ...getGradePreset(1), maxValue: 5, regroupingMode: 'with' }, 1);

    expect(drill).toEqual({ status: 'emptyPool', operation: 'addition' });
  });
});
