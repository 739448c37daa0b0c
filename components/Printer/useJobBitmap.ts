import { useCallback } from 'react';

import { readJobBitmap } from '@/db/printJobs';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';

/** Loads the stored dots of a job, which are too large for the Redux store. */
export function useJobBitmap(jobId: number, maxRowCount?: number) {
  const { database } = useServices();
  const loadBitmap = useCallback(
    () => database.runTransaction((transaction) => readJobBitmap(transaction, jobId, maxRowCount)),
    [database, jobId, maxRowCount],
  );
  return useAsyncValue(loadBitmap).value;
}
