import { useCallback } from 'react';

import type { SearchQuery } from '@/api/bankApi';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { selectIsSignedIn } from '@/redux/accountSlice';
import { searchQuestions } from '@/redux/searchQuestions';

export type MatchSearch = ReturnType<typeof useMatchSearch>;

/** Searches the bank whenever the query changes, and again after a sign-in. */
export function useMatchSearch({ q, subject, grade }: SearchQuery) {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  const loadMatches = useCallback(
    async (signal: AbortSignal) =>
      isSignedIn ? dispatch(searchQuestions({ q, subject, grade }, { signal })).unwrap() : [],
    [dispatch, isSignedIn, q, subject, grade],
  );
  const { value, error, isLoading, reloadValue } = useAsyncValue(loadMatches);

  return {
    matches: isLoading ? [] : (value ?? []),
    error,
    isLoading,
    isSignedIn,
    retrySearch: reloadValue,
  };
}
