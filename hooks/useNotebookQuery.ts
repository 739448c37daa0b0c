import { useCallback, useMemo } from 'react';

import type { AppDatabase } from '@/db/database';

import { useAppSelector } from './redux';
import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** Returns an object whose identity changes after each write to the notebook and at midnight. */
export function useNotebookSource() {
  const { database } = useServices();
  const today = useToday();
  const revision = useAppSelector((state) => state.mistakes);
  return useMemo(() => ({ database, today, revision }), [database, today, revision]);
}

/** Keeps the result of `runQuery`, which must be a stable reference, in step with the notebook. */
export function useNotebookQuery<Value>(
  runQuery: (database: AppDatabase, today: string) => Promise<Value>,
) {
  const source = useNotebookSource();
  return useAsyncValue(
    useCallback(() => runQuery(source.database, source.today), [runQuery, source]),
  );
}
