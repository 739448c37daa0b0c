import type { RandomGenerator } from 'pure-rand';

import { createRandomGenerator, getRandomInteger, shuffleItems } from '../random';
import type { DrillSettings, Operation, ProblemForm } from './drillSettings';
import { iterateEquationPool, type Equation } from './equationPool';

export interface Problem extends Equation {
  /** The term that prints as a blank. */
  unknownTerm: 'left' | 'right' | 'result';
}

export type DrillFailure =
  { status: 'noOperation' } | { status: 'emptyPool'; operation: Operation };
export type DrillResult = { status: 'generated'; problems: Problem[] } | DrillFailure;

/** Returns `problemCount` distinct equations, or the whole pool when it is smaller. */
function sampleEquations(settings: DrillSettings, random: RandomGenerator): Equation[] {
  const equations: Equation[] = [];
  for (const equation of iterateEquationPool(settings, random)) {
    equations.push(equation);
    if (equations.length >= settings.problemCount) break;
  }
  return equations;
}

function selectUnknownTerm(form: ProblemForm, random: RandomGenerator): Problem['unknownTerm'] {
  if (form !== 'missingOperand') return 'result';
  return getRandomInteger(0, 1, random) === 0 ? 'left' : 'right';
}

/** Generates the sheet for `seed`. An equation repeats only after the whole pool has been used. */
export function generateDrill(settings: DrillSettings, seed: number): DrillResult {
  if (settings.operations.length === 0) return { status: 'noOperation' };

  const random = createRandomGenerator(seed);
  const emptyOperation = settings.operations.find(
    (operation) =>
      iterateEquationPool({ ...settings, operations: [operation] }, random).next().done,
  );
  if (emptyOperation) return { status: 'emptyPool', operation: emptyOperation };

  const sample = sampleEquations(settings, random);
  const passCount = Math.ceil(settings.problemCount / sample.length);
  const equations = Array.from({ length: passCount }, () => shuffleItems(sample, random)).flat();
  const problems = equations.slice(0, settings.problemCount).map((equation) => ({
    ...equation,
    unknownTerm: selectUnknownTerm(settings.form, random),
  }));
  return { status: 'generated', problems };
}
