import { createPatternBitmap } from '@/test/printer/createPatternBitmap';
import {
  createConnectedFixture,
  FAMILY_MODEL_NAMES,
  isPrintoutOf,
} from '@/test/printer/printerFixture';
import { MAX_JOB_ROW_COUNT } from '@/utils/stripGeometry';

const SHORT_BITMAP = createPatternBitmap(101, 1);
const MEDIUM_BITMAP = createPatternBitmap(1500, 2);
const LONGEST_BITMAP = createPatternBitmap(MAX_JOB_ROW_COUNT, 3);

const LONG_JOB_CASES = [...FAMILY_MODEL_NAMES, 'MX10']
  .flatMap((name) => [23, 185, 512].map((mtu) => ({ name, mtu })))
  .filter(({ name, mtu }) => name !== 'LX-D02' || mtu > 23);

it.each(LONG_JOB_CASES)(
  '$name prints 2,000 mm at MTU $mtu dot for dot, with no overflow or underrun',
  async ({ name, mtu }) => {
    const { printer, printBitmap } = await createConnectedFixture(name, { mtu });
    await printBitmap(LONGEST_BITMAP);
    const { printouts, overflowCount, underrunCount } = printer.engine;
    expect(printer.violations).toEqual([]);
    expect({ overflowCount, underrunCount }).toEqual({ overflowCount: 0, underrunCount: 0 });
    expect(isPrintoutOf(printouts[0], LONGEST_BITMAP)).toBe(true);
  },
);

describe.each(FAMILY_MODEL_NAMES)('%s', (name) => {
  it('confirms a job only if its protocol can', async () => {
    const { printBitmap } = await createConnectedFixture(name);
    expect(await printBitmap(SHORT_BITMAP)).toEqual({ isConfirmed: name !== 'PT-210' });
  });

  it('sends no row while the printer is out of paper', async () => {
    const { printer, printBitmap } = await createConnectedFixture(name);
    printer.setCondition({ isPaperOut: true });
    await expect(printBitmap(SHORT_BITMAP)).rejects.toMatchObject({ code: 'outOfPaper' });
    expect(printer.engine.printouts).toEqual([]);
  });

  it.each([100, 1490])('fails when the paper ends at row %i of 1,500', async (rowCount) => {
    const { printer, printBitmap } = await createConnectedFixture(name);
    printer.engine.remainingPaperRowCount = rowCount;
    await expect(printBitmap(MEDIUM_BITMAP)).rejects.toMatchObject({ code: 'outOfPaper' });
  });

  it('fails when the connection drops', async () => {
    const { clock, printer, printBitmap } = await createConnectedFixture(name);
    clock.setTimer(() => printer.closeConnection(), 1000);
    await expect(printBitmap(MEDIUM_BITMAP)).rejects.toMatchObject({ code: 'disconnected' });
  });

  it('parses notifications that arrive one byte at a time', async () => {
    const { printer, connectPrinter, printBitmap } = await createConnectedFixture(name);
    printer.linkFaults.maxNotificationSize = 1;
    await connectPrinter();
    await printBitmap(MEDIUM_BITMAP);
    expect(isPrintoutOf(printer.engine.printouts[0], MEDIUM_BITMAP)).toBe(true);
  });

  it('advances 80 more rows for 10 mm more feed', async () => {
    const { printer, printBitmap } = await createConnectedFixture(name);
    await printBitmap(SHORT_BITMAP, { feedLengthMm: 20 });
    await printBitmap(SHORT_BITMAP, { feedLengthMm: 30 });
    const [first, second] = printer.engine.printouts.map(
      ({ rows, feedRowCount }) => rows.length + feedRowCount,
    );
    expect(second - first).toBe(80);
  });
});

describe('cancellation', () => {
  async function cancelMidJob(name: string) {
    const fixture = await createConnectedFixture(name);
    fixture.clock.setTimer(() => fixture.link.cancelJob(), 9000);
    await expect(fixture.printBitmap(LONGEST_BITMAP)).rejects.toMatchObject({ code: 'cancelled' });
    return fixture;
  }

  it.each(['X6h', 'GB02', 'MX10', 'MXW01', 'T02', 'PT-210'])(
    '%s prints the next job intact on the same connection',
    async (name) => {
      const { printer, printBitmap } = await cancelMidJob(name);
      await printBitmap(MEDIUM_BITMAP);
      expect(printer.violations).toEqual([]);
      expect(isPrintoutOf(printer.engine.printouts[1], MEDIUM_BITMAP)).toBe(true);
    },
  );

  it.each(['GB02', 'T02'])('%s does not confirm the next job early', async (name) => {
    const { printer, printBitmap } = await cancelMidJob(name);
    await printBitmap(createPatternBitmap(4));
    expect(printer.engine.printouts[1].state).toBe('finished');
  });

  it.each(['PeriPage_1A2B_BLE', 'LX-D02'])(
    '%s has no abort command, and disconnects',
    async (name) => {
      const { link } = await cancelMidJob(name);
      await expect(link.getStatus()).rejects.toMatchObject({ code: 'disconnected' });
    },
  );
});

it('fails a job even if the fault clears before the job ends', async () => {
  const { clock, printer, printBitmap } = await createConnectedFixture('X6h');
  clock.setTimer(() => {
    printer.setCondition({ isCoverOpen: true });
    printer.setCondition({ isCoverOpen: false });
  }, 1000);
  await expect(printBitmap(MEDIUM_BITMAP)).rejects.toMatchObject({ code: 'coverOpen' });
});

it('fails at a battery level of 4%', async () => {
  const { printer, printBitmap } = await createConnectedFixture('T02');
  printer.setCondition({ batteryPercent: 4 });
  await expect(printBitmap(SHORT_BITMAP)).rejects.toMatchObject({ code: 'lowBattery' });
});

it('prints at a battery level of 5%', async () => {
  const { printer, printBitmap } = await createConnectedFixture('T02');
  printer.setCondition({ batteryPercent: 5 });
  expect(await printBitmap(SHORT_BITMAP)).toEqual({ isConfirmed: true });
});

it('prints despite a low battery flag without a percentage', async () => {
  const { printer, printBitmap } = await createConnectedFixture('GB02');
  printer.setCondition({ batteryPercent: 3 });
  expect(await printBitmap(SHORT_BITMAP)).toEqual({ isConfirmed: true });
});

it('queries the reason when a paused printer never resumes', async () => {
  const { clock, printer, printBitmap } = await createConnectedFixture('GB02');
  printer.linkFaults.shouldDropNotification = () =>
    printer.condition.isPaperOut && clock.getTimeMs() < 20_000;
  printer.engine.remainingPaperRowCount = 25;
  await expect(printBitmap(MEDIUM_BITMAP)).rejects.toMatchObject({ code: 'outOfPaper' });
  expect(clock.getTimeMs()).toBeGreaterThan(30_000);
});

it('leaves a job unconfirmed when its completion record is lost', async () => {
  const { printer, printBitmap } = await createConnectedFixture('MXW01');
  printer.linkFaults.shouldDropNotification = (bytes) => bytes[2] === 0xaa;
  expect(await printBitmap(SHORT_BITMAP)).toEqual({ isConfirmed: false });
});

it('reports progress that rises to 1', async () => {
  const { clock, link } = await createConnectedFixture('X6h');
  const fractions: number[] = [];
  const job = { bitmap: SHORT_BITMAP, density: 2, feedLengthMm: 0 } as const;
  await clock.runUntilSettled(link.sendJob(job, (fraction) => fractions.push(fraction)));
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
