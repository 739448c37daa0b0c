import { router } from 'expo-router';

import { readJobBitmap } from '@/db/printJobs';
import { sliceBitmap } from '@/raster/bitmap';
import { createPatternBitmap } from '@/test/printer/createPatternBitmap';
import {
  createConnectedQueueFixture,
  createQueueFixture,
  type QueueFixture,
} from '@/test/printer/queueFixture';
import { showToast } from '@/utils/toast';

import { refreshPrinter } from './printerThunks';
import { deleteFinishedJob, selectFinishedJobs, selectPendingJobs } from './printQueueSlice';
import { cancelPrintJobs, reprintJob, retryPrintJob } from './printQueueThunks';
import { updatePrinterSettings } from './savedPrintersSlice';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/utils/toast');

const FIRST_BITMAP = createPatternBitmap(100, 1);
const SECOND_BITMAP = createPatternBitmap(60, 2);

/** Runs until the head is partway through the copy at `printoutIndex`. */
function runUntilPrinting({ clock, printer }: QueueFixture, printoutIndex: number) {
  return clock.runUntil(() => (printer.engine.printouts.at(printoutIndex)?.rows.length ?? 0) > 10);
}

async function retryJob(fixture: QueueFixture, jobId: number) {
  await fixture.store.dispatch(retryPrintJob(jobId));
  await fixture.runUntilIdle();
}

beforeEach(() => jest.clearAllMocks());

describe('enqueuePrintJobs', () => {
  it('stores the job and opens Printer while disconnected', async () => {
    const fixture = await createQueueFixture();
    await fixture.enqueueBitmap(FIRST_BITMAP);
    expect(await fixture.readStoredJobs()).toMatchObject([{ status: 'queued', heightPx: 100 }]);
    expect(router.navigate).toHaveBeenCalledWith('/printer');
  });

  it('stores only the rows of a bitmap that is a view of a longer strip', async () => {
    const fixture = await createQueueFixture();
    const view = sliceBitmap(FIRST_BITMAP, 10, 30);
    const [{ id }] = await fixture.enqueueBitmap(view);
    const { database } = fixture.services;
    const { bytes } = await database.runTransaction((transaction) =>
      readJobBitmap(transaction, id),
    );
    expect([...bytes]).toEqual([...view.bytes]);
  });

  it('stores one job for a double tap', async () => {
    const fixture = await createQueueFixture();
    await Promise.all([fixture.enqueueBitmap(FIRST_BITMAP), fixture.enqueueBitmap(FIRST_BITMAP)]);
    expect(await fixture.readStoredJobs()).toHaveLength(1);
  });

  it('stores two jobs that differ only in their dots', async () => {
    const fixture = await createQueueFixture();
    await fixture.enqueueBitmap(FIRST_BITMAP);
    await fixture.enqueueBitmap(createPatternBitmap(100, 3));
    expect(await fixture.readStoredJobs()).toHaveLength(2);
  });

  it.each([{ copyCount: 0 }, { copyCount: 10 }, { bitmaps: [] }])('refuses %j', async (fields) => {
    const fixture = await createQueueFixture();
    await expect(fixture.enqueueBitmap(FIRST_BITMAP, fields)).rejects.toMatchObject({
      name: 'RangeError',
    });
  });
});

describe('sending', () => {
  it('prints every copy in queue order once a printer connects', async () => {
    const fixture = await createQueueFixture();
    await fixture.enqueueBitmap(FIRST_BITMAP, { copyCount: 2 });
    await fixture.enqueueBitmap(SECOND_BITMAP);
    await fixture.connectPrinter();
    await fixture.runUntilIdle();
    expect(fixture.printer.engine.printouts.map(({ rows }) => rows.length)).toEqual([100, 100, 60]);
  });

  it.each([
    ['X6h', true],
    ['PT-210', false],
  ])('on %s stores a done job with isConfirmed %s', async (name, isConfirmed) => {
    const fixture = await createConnectedQueueFixture(name);
    await fixture.enqueueBitmap(FIRST_BITMAP);
    await fixture.runUntilIdle();
    expect(await fixture.readStoredJobs()).toMatchObject([{ status: 'done', isConfirmed }]);
  });

  it('uses the printer’s feed length', async () => {
    const fixture = await createConnectedQueueFixture();
    fixture.store.dispatch(updatePrinterSettings({ feedLengthMm: 20 }));
    await fixture.enqueueBitmap(FIRST_BITMAP);
    await fixture.runUntilIdle();
    expect(fixture.printer.engine.printouts[0].feedRowCount).toBe(160);
  });

  it('stops a cancelled job and prints the next one', async () => {
    const fixture = await createConnectedQueueFixture();
    const [{ id }] = await fixture.enqueueBitmap(FIRST_BITMAP, { copyCount: 3 });
    await fixture.enqueueBitmap(SECOND_BITMAP);
    await runUntilPrinting(fixture, 0);
    await fixture.store.dispatch(cancelPrintJobs([id]));
    await fixture.runUntilIdle();
    expect(await fixture.readStoredJobs()).toMatchObject([
      { status: 'cancelled' },
      { status: 'done' },
    ]);
    expect(fixture.countPrintouts(FIRST_BITMAP)).toBe(0);
  });

  it('holds a job whose outcome cannot be stored, until Retry', async () => {
    const fixture = await createConnectedQueueFixture();
    const [{ id }] = await fixture.enqueueBitmap(FIRST_BITMAP);
    await runUntilPrinting(fixture, 0);
    jest
      .spyOn(fixture.services.database, 'runTransaction')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await fixture.runUntilIdle();
    expect(selectPendingJobs(fixture.store.getState())).toMatchObject([{ status: 'failed' }]);
    await retryJob(fixture, id);
    expect(await fixture.readStoredJobs()).toMatchObject([{ status: 'done' }]);
  });
});

describe('out of paper in the second of three copies', () => {
  async function runOutOfPaper() {
    const fixture = await createConnectedQueueFixture();
    fixture.printer.engine.remainingPaperRowCount = 150;
    const [{ id }] = await fixture.enqueueBitmap(FIRST_BITMAP, { copyCount: 3 });
    await fixture.enqueueBitmap(SECOND_BITMAP);
    await fixture.runUntilIdle();
    fixture.printer.setCondition({ isPaperOut: false });
    await fixture.runUntilIdle();
    return { fixture, jobId: id };
  }

  it('fails the job and holds the queue, even after paper is loaded', async () => {
    const { fixture } = await runOutOfPaper();
    expect(await fixture.readStoredJobs()).toMatchObject([
      { status: 'failed', error: 'outOfPaper', completedCopyCount: 1 },
      { status: 'queued' },
    ]);
    expect(showToast).toHaveBeenCalledWith('error', 'Out of paper. Your print is saved.');
  });

  it('sends only the unfinished copies on Retry', async () => {
    const { fixture, jobId } = await runOutOfPaper();
    await retryJob(fixture, jobId);
    expect([FIRST_BITMAP, SECOND_BITMAP].map(fixture.countPrintouts)).toEqual([3, 1]);
  });

  it('releases the queue on Cancel', async () => {
    const { fixture, jobId } = await runOutOfPaper();
    await fixture.store.dispatch(cancelPrintJobs([jobId]));
    await fixture.runUntilIdle();
    expect([FIRST_BITMAP, SECOND_BITMAP].map(fixture.countPrintouts)).toEqual([1, 1]);
  });
});

describe('disconnection', () => {
  async function dropAndReconnect(fixture: QueueFixture, printoutIndex: number) {
    await runUntilPrinting(fixture, printoutIndex);
    fixture.printer.closeConnection();
    await fixture.clock.runUntilSettled(fixture.store.dispatch(refreshPrinter()));
  }

  it('resumes the unfinished copies on reconnection', async () => {
    const fixture = await createConnectedQueueFixture();
    await fixture.enqueueBitmap(FIRST_BITMAP, { copyCount: 3 });
    await dropAndReconnect(fixture, 1);
    await fixture.runUntilIdle();
    expect(fixture.countPrintouts(FIRST_BITMAP)).toBe(3);
  });

  it('fails a job at the third disconnection during one copy', async () => {
    const fixture = await createConnectedQueueFixture();
    await fixture.enqueueBitmap(FIRST_BITMAP);
    for (const printoutIndex of [0, 1, 2]) await dropAndReconnect(fixture, printoutIndex);
    expect(await fixture.readStoredJobs()).toMatchObject([
      { status: 'failed', error: 'disconnected' },
    ]);
  });
});

describe('restart', () => {
  it('prints a job that was queued in an earlier launch', async () => {
    const fixture = await createConnectedQueueFixture();
    fixture.printer.closeConnection();
    await fixture.enqueueBitmap(FIRST_BITMAP);
    await fixture.restartApp();
    await fixture.runUntilIdle();
    expect(fixture.countPrintouts(FIRST_BITMAP)).toBe(1);
  });

  it('makes a job that was sending wait for Retry', async () => {
    const fixture = await createConnectedQueueFixture();
    await fixture.enqueueBitmap(FIRST_BITMAP, { copyCount: 2 });
    await runUntilPrinting(fixture, 1);
    await fixture.restartApp();
    await fixture.runUntilIdle();
    expect(await fixture.readStoredJobs()).toMatchObject([
      { status: 'failed', error: 'appTerminated', completedCopyCount: 1 },
    ]);
  });
});

describe('history', () => {
  it('keeps the last 100 finished jobs and every unfinished one', async () => {
    const fixture = await createQueueFixture();
    const bitmaps = Array.from({ length: 105 }, () => SECOND_BITMAP);
    const jobIds = (await fixture.enqueueBitmap(SECOND_BITMAP, { bitmaps })).map(({ id }) => id);
    await fixture.store.dispatch(cancelPrintJobs(jobIds.slice(2)));
    const storedIds = (await fixture.readStoredJobs()).map(({ id }) => id);
    expect(storedIds).toEqual([...jobIds.slice(0, 2), ...jobIds.slice(5)]);
    expect(selectFinishedJobs(fixture.store.getState())).toHaveLength(100);
  });

  it('deletes a finished job with its dots', async () => {
    const { store, services, enqueueBitmap, runUntilIdle } = await createConnectedQueueFixture();
    const [{ id }] = await enqueueBitmap(FIRST_BITMAP);
    await runUntilIdle();
    await store.dispatch(deleteFinishedJob(id));
    expect(selectFinishedJobs(store.getState())).toEqual([]);
    const read = services.database.runTransaction((transaction) => readJobBitmap(transaction, id));
    await expect(read).rejects.toThrow('does not exist');
  });

  it('reprints one copy of a finished job', async () => {
    const fixture = await createConnectedQueueFixture();
    const [job] = await fixture.enqueueBitmap(FIRST_BITMAP, { copyCount: 2 });
    await fixture.runUntilIdle();
    await fixture.store.dispatch(reprintJob(job));
    await fixture.runUntilIdle();
    expect(fixture.countPrintouts(FIRST_BITMAP)).toBe(3);
  });
});
