import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useToday } from '@/hooks/useToday';
import { useWordBookSettings } from '@/hooks/useWordBookSettings';
import { loadWordPlan } from '@/redux/wordPlanSlice';
import { findWords, getWordBook } from '@/study/english/content';

/** Loads today's plan for the current book. `plan` is null until it is available. */
export function useWordPlan() {
  const dispatch = useAppDispatch();
  const { bookId, dailyQuota } = useWordBookSettings();
  const date = useToday();
  const query = useAsyncValue(
    useCallback(
      () => dispatch(loadWordPlan({ bookId, dailyQuota, date })).unwrap(),
      [dispatch, bookId, dailyQuota, date],
    ),
  );
  const storedPlan = useAppSelector((state) => state.wordPlan.plan);
  const isCurrent = storedPlan?.query.bookId === bookId && storedPlan.query.date === date;
  const plan = isCurrent && query.error === undefined ? storedPlan : null;

  return {
    book: getWordBook(bookId),
    date,
    plan,
    words: plan ? findWords(plan.terms) : [],
    query,
  };
}
