import {
  createAction,
  createEntityAdapter,
  createSelector,
  createSlice,
  isAnyOf,
} from '@reduxjs/toolkit';

import {
  applyJobEvent,
  deletePrintJob,
  insertPrintJobs,
  listPrintJobs,
  readJobBitmap,
} from '@/db/printJobs';
import { getPrinterErrorCode } from '@/printer/PrinterError';
import { isFinished, type JobEvent } from '@/printer/queueRules';
import { validateBitmap } from '@/printer/rasterRows';
import { MAX_COPY_COUNT } from '@/types/print';
import type { PrintJob, PrintJobRequest } from '@/types/printJob';

import { type AppDispatch, createAppThunk } from './createAppThunk';
import type { RootState } from './rootReducer';
import { selectCurrentPrinter } from './savedPrintersSlice';

const PROGRESS_INTERVAL_MS = 200;

const jobsAdapter = createEntityAdapter<PrintJob>();

const setCopyPercent = createAction<number>('printQueue/setCopyPercent');

/** Throttles progress, because rendering shares the JavaScript thread with the sender. */
function createProgressReporter(dispatch: AppDispatch) {
  let nextReportTimeMs = 0;
  return (fraction: number) => {
    if (fraction < 1 && performance.now() < nextReportTimeMs) return;
    nextReportTimeMs = performance.now() + PROGRESS_INTERVAL_MS;
    dispatch(setCopyPercent(Math.round(fraction * 100)));
  };
}

/** Reads the stored jobs. One that was sending when the app ended now waits for Retry. */
export const loadPrintJobs = createAppThunk('printQueue/load', (_, { extra: { database } }) =>
  database.runTransaction(async (transaction) => {
    const jobs = await listPrintJobs(transaction);
    const sendingIds = jobs.filter(({ status }) => status === 'sending').map(({ id }) => id);
    if (sendingIds.length === 0) return jobs;
    await applyJobEvent(transaction, sendingIds, { type: 'fail', error: 'appTerminated' });
    return listPrintJobs(transaction);
  }),
);

/** Stores the jobs and resolves. They print in order whenever a printer is connected. */
export const enqueuePrintJobs = createAppThunk<PrintJob[], PrintJobRequest>(
  'printQueue/enqueue',
  (request, { extra: { database } }) => {
    const { bitmaps, copyCount } = request;
    if (!Number.isInteger(copyCount) || copyCount < 1 || copyCount > MAX_COPY_COUNT) {
      throw new RangeError(`copyCount must be from 1 to ${MAX_COPY_COUNT}; received ${copyCount}.`);
    }
    if (bitmaps.length === 0) throw new RangeError('bitmaps must not be empty.');
    bitmaps.forEach(validateBitmap);
    return database.runTransaction((transaction) => insertPrintJobs(transaction, request));
  },
);

export const recordJobEvent = createAppThunk(
  'printQueue/recordJobEvent',
  ({ jobIds, event }: { jobIds: number[]; event: JobEvent }, { extra: { database } }) =>
    database.runTransaction((transaction) => applyJobEvent(transaction, jobIds, event)),
);

export const deleteFinishedJob = createAppThunk(
  'printQueue/delete',
  (jobId: number, { extra: { database } }) =>
    database.runTransaction((transaction) => deletePrintJob(transaction, jobId)),
);

/** Sends the unfinished copies of a queued job, and stores the outcome of each before the next. */
export const sendPrintJob = createAppThunk<PrintJob | undefined, PrintJob>(
  'printQueue/send',
  async ({ id, density }, { dispatch, getState, extra: { database, printerLink } }) => {
    const recordEvent = (event: JobEvent) =>
      dispatch(recordJobEvent({ jobIds: [id], event })).unwrap();
    const reportProgress = createProgressReporter(dispatch);

    const bitmap = await database.runTransaction((transaction) => readJobBitmap(transaction, id));
    await recordEvent({ type: 'start' });
    while (selectPrintJob(getState(), id)?.status === 'sending') {
      const feedLengthMm = selectCurrentPrinter(getState())?.feedLengthMm ?? 0;
      const outcome = await printerLink
        .sendJob({ bitmap, density, feedLengthMm }, reportProgress)
        .then(
          ({ isConfirmed }): JobEvent => ({ type: 'completeCopy', isConfirmed }),
          (error: unknown): JobEvent => ({ type: 'fail', error: getPrinterErrorCode(error) }),
        );
      await recordEvent(outcome);
    }
    return selectPrintJob(getState(), id);
  },
);

const printQueueSlice = createSlice({
  name: 'printQueue',
  initialState: jobsAdapter.getInitialState<{ activeJobId: number | null; copyPercent: number }>({
    activeJobId: null,
    copyPercent: 0,
  }),
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(loadPrintJobs.fulfilled, (state, { payload }) => jobsAdapter.setAll(state, payload))
      .addCase(enqueuePrintJobs.fulfilled, (state, { payload }) =>
        jobsAdapter.addMany(state, payload),
      )
      .addCase(recordJobEvent.fulfilled, (state, { payload, meta }) => {
        jobsAdapter.setMany(state, payload.jobs);
        jobsAdapter.removeMany(state, payload.prunedIds);
        if (meta.arg.event.type === 'completeCopy') state.copyPercent = 0;
      })
      .addCase(deleteFinishedJob.fulfilled, (state, { meta }) =>
        jobsAdapter.removeOne(state, meta.arg),
      )
      .addCase(setCopyPercent, (state, { payload }) => {
        state.copyPercent = payload;
      })
      .addCase(sendPrintJob.pending, (state, { meta }) => {
        state.activeJobId = meta.arg.id;
        state.copyPercent = 0;
      })
      // The database failed, so the job fails in memory only. That holds the queue until Retry.
      .addCase(sendPrintJob.rejected, (state, { meta }) => {
        jobsAdapter.updateOne(state, {
          id: meta.arg.id,
          changes: { status: 'failed', error: 'unknown' },
        });
      })
      .addMatcher(isAnyOf(sendPrintJob.fulfilled, sendPrintJob.rejected), (state) => {
        state.activeJobId = null;
      });
  },
});

const { selectAll } = jobsAdapter.getSelectors((state: RootState) => state.printQueue);

export function selectPrintJob(state: RootState, jobId: number): PrintJob | undefined {
  return state.printQueue.entities[jobId];
}

/** Selects the unfinished jobs in queue order. */
export const selectPendingJobs = createSelector([selectAll], (jobs) =>
  jobs.filter((job) => !isFinished(job)),
);

/** Selects the finished jobs, latest first. */
export const selectFinishedJobs = createSelector([selectAll], (jobs) =>
  jobs
    .filter(isFinished)
    .sort((first, second) => second.updatedAt - first.updatedAt || second.id - first.id),
);

export default printQueueSlice.reducer;
