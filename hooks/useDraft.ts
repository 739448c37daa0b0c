import { useCallback, useMemo } from 'react';

import { patchDraft, removeDraft } from '@/redux/draftsSlice';

import { useAppDispatch, useAppSelector } from './redux';

/**
 * Editor state that survives Back and a restart. `initialDraft` must be a stable reference, and
 * every value must be serializable as JSON.
 */
export function useDraft<Draft extends object>(key: string, initialDraft: Draft) {
  const dispatch = useAppDispatch();
  const storedChanges = useAppSelector((state) => state.drafts[key]);

  const draft = useMemo<Draft>(
    () => ({ ...initialDraft, ...storedChanges }),
    [initialDraft, storedChanges],
  );
  const updateDraft = useCallback(
    (changes: Partial<Draft>) => {
      dispatch(patchDraft({ key, changes }));
    },
    [dispatch, key],
  );
  const resetDraft = useCallback(() => {
    dispatch(removeDraft(key));
  }, [dispatch, key]);

  return { draft, updateDraft, resetDraft };
}
