import { useCallback, useMemo } from 'react';

import { patchDraft, removeDraft } from '@/redux/draftsSlice';

import { useAppDispatch, useAppSelector, useAppStore } from './redux';

/**
 * Editor state that survives Back and a restart. `initialDraft` must be a stable reference, and
 * every value must be serializable as JSON.
 */
export function useDraft<Draft extends object>(key: string, initialDraft: Draft) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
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

  /** Use this after an `await`, when `draft` can be stale. */
  function getCurrentDraft(): Draft {
    return { ...initialDraft, ...store.getState().drafts[key] };
  }

  return { draft, getCurrentDraft, updateDraft, resetDraft };
}
