import fc from 'fast-check';

import { createPatternBitmap } from '@/test/printer/createPatternBitmap';
import { FAMILY_MODEL_NAMES } from '@/test/printer/printerFixture';
import { createConnectedQueueFixture, type QueueFixture } from '@/test/printer/queueFixture';

import { refreshPrinter } from './printerThunks';
import { deleteFinishedJob } from './printQueueSlice';
import { retryPrintJob } from './printQueueThunks';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/utils/toast');

const TOTAL_JOB_COUNT = 500;
const ROW_DURATION_MS = 24;

const FAULT_INJECTORS = {
  outOfPaper: ({ printer }) => printer.setCondition({ isPaperOut: true }),
  lowBattery: ({ printer }) => printer.setCondition({ batteryPercent: 3 }),
  disconnect: ({ printer }) => printer.closeConnection(),
  hungWrite: ({ printer }) => (printer.linkFaults.shouldHangNextWrite = true),
  restart: (fixture) => fixture.restartApp(),
} satisfies Record<string, (fixture: QueueFixture) => unknown>;

const faultArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(FAULT_INJECTORS) as (keyof typeof FAULT_INJECTORS)[])),
  /** When the fault occurs, relative to the time that the remaining copies take to print. */
  elapsedPercent: fc.nat(110),
});
const scenarioArbitrary = fc.record({
  rowCount: fc.integer({ min: 1, max: 300 }),
  copyCount: fc.integer({ min: 1, max: 3 }),
  maxNotificationSize: fc.integer({ min: 1, max: 20 }),
  faults: fc.array(faultArbitrary, { minLength: 1, maxLength: 3 }),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Does what a user would: clears the fault, returns to the app and taps Retry. */
async function recoverFromFault(fixture: QueueFixture, jobId: number): Promise<void> {
  fixture.printer.linkFaults.shouldHangNextWrite = false;
  fixture.printer.setCondition({ isPaperOut: false, batteryPercent: 82 });
  await fixture.clock.runUntilSettled(fixture.store.dispatch(refreshPrinter()));
  await fixture.store.dispatch(retryPrintJob(jobId));
}

/** Returns the number of times that a fault left the job unfinished. */
async function runScenario(fixture: QueueFixture, scenario: Scenario, seed: number) {
  const { rowCount, copyCount, faults, maxNotificationSize } = scenario;
  const bitmap = createPatternBitmap(rowCount, seed);
  fixture.printer.linkFaults.maxNotificationSize = maxNotificationSize;
  fixture.printer.engine.printouts.length = 0;
  let [job] = await fixture.enqueueBitmap(bitmap, { copyCount });
  const { id } = job;
  // A copy that printed but was interrupted before its confirmation must be sent again.
  let unrecordedCopyCount = 0;
  let interruptionCount = 0;

  for (const { name, elapsedPercent } of faults) {
    const remainingMs = (copyCount - job.completedCopyCount) * rowCount * ROW_DURATION_MS;
    await fixture.clock.advanceTime((remainingMs * elapsedPercent) / 100);
    await FAULT_INJECTORS[name](fixture);
    await fixture.runUntilIdle();

    [job] = await fixture.readStoredJobs();
    const surplusCount =
      fixture.countPrintouts(bitmap) - job.completedCopyCount - unrecordedCopyCount;
    expect(job.status === 'done' ? [0] : [0, 1]).toContain(surplusCount);
    unrecordedCopyCount += surplusCount;
    if (job.status !== 'done') interruptionCount++;
    await recoverFromFault(fixture, id);
  }

  await fixture.runUntilIdle();
  [job] = await fixture.readStoredJobs();
  expect(job).toMatchObject({
    id,
    status: 'done',
    completedCopyCount: copyCount,
  });
  expect(fixture.countPrintouts(bitmap)).toBe(copyCount + unrecordedCopyCount);
  await fixture.store.dispatch(deleteFinishedJob(id));
  return interruptionCount;
}

it.each(FAMILY_MODEL_NAMES)(
  '%s: random faults lose no job, record no unprinted copy and repeat no recorded copy',
  async (name) => {
    const fixture = await createConnectedQueueFixture(name);
    const scenarios = fc.sample(scenarioArbitrary, {
      seed: FAMILY_MODEL_NAMES.indexOf(name),
      numRuns: Math.ceil(TOTAL_JOB_COUNT / FAMILY_MODEL_NAMES.length),
    });
    let interruptionCount = 0;
    for (const [index, scenario] of scenarios.entries()) {
      interruptionCount += await runScenario(fixture, scenario, index);
    }
    expect(interruptionCount).toBeGreaterThan(scenarios.length / 2);
    expect(fixture.printer.violations).toEqual([]);
  },
);
