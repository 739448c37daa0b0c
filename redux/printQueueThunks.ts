import { readJobBitmap } from '@/db/printJobs';
import type { PrintJob } from '@/types/printJob';

import { createAppThunk } from './createAppThunk';
import { refreshPrinter } from './printerThunks';
import { enqueuePrintJobs, recordJobEvent, selectPrintJob } from './printQueueSlice';

export const cancelPrintJobs = createAppThunk(
  'printQueue/cancel',
  async (jobIds: number[], { dispatch, getState, extra: { printerLink } }) => {
    await dispatch(recordJobEvent({ jobIds, event: { type: 'cancel' } })).unwrap();
    const { activeJobId } = getState().printQueue;
    if (activeJobId !== null && jobIds.includes(activeJobId)) printerLink.cancelJob();
  },
);

export const retryPrintJob = createAppThunk(
  'printQueue/retry',
  async (jobId: number, { dispatch, getState }) => {
    if (selectPrintJob(getState(), jobId)?.status !== 'failed') return;
    await dispatch(recordJobEvent({ jobIds: [jobId], event: { type: 'retry' } })).unwrap();
    void dispatch(refreshPrinter());
  },
);

/** Queues one more copy of a finished job, as a new job. */
export const reprintJob = createAppThunk(
  'printQueue/reprint',
  async ({ id, title, sourceType, density }: PrintJob, { dispatch, extra: { database } }) => {
    const bitmap = await database.runTransaction((transaction) => readJobBitmap(transaction, id));
    const request = { title, sourceType, density, bitmaps: [bitmap], copyCount: 1 };
    await dispatch(enqueuePrintJobs(request)).unwrap();
  },
);
