import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { Transaction } from '@/db/database';
import {
  countLearnedWords,
  deleteLearnedWords,
  getLearnedDates,
  insertLearnedWords,
} from '@/db/wordProgress';
import { getWordBook } from '@/study/english/content';
import { getDailyTerms } from '@/study/english/wordPlan';

import { createAppThunk } from './createAppThunk';

export interface WordPlanQuery {
  bookId: string;
  dailyQuota: number;
  /** A local calendar date, `yyyy-MM-dd`. */
  date: string;
}

export interface WordPlan {
  query: WordPlanQuery;
  terms: string[];
  /** The subset of `terms` that is marked as learned. */
  learnedTerms: string[];
  learnedCountByBookId: Partial<Record<string, number>>;
}

export interface WordChange {
  terms: string[];
  isLearned: boolean;
}

async function readWordPlan(transaction: Transaction, query: WordPlanQuery): Promise<WordPlan> {
  const learnedDates = await getLearnedDates(transaction, query.bookId);
  const terms = getDailyTerms(
    getWordBook(query.bookId).terms,
    learnedDates,
    query.dailyQuota,
    query.date,
  );
  return {
    query,
    terms,
    learnedTerms: terms.filter((term) => learnedDates.has(term)),
    learnedCountByBookId: await countLearnedWords(transaction),
  };
}

export const loadWordPlan = createAppThunk(
  'wordPlan/load',
  (query: WordPlanQuery, { extra }): Promise<WordPlan> =>
    extra.database.runTransaction((transaction) => readWordPlan(transaction, query)),
);

export const markWords = createAppThunk(
  'wordPlan/markWords',
  (
    { query, terms, isLearned }: WordChange & { query: WordPlanQuery },
    { extra },
  ): Promise<WordPlan> =>
    extra.database.runTransaction(async (transaction) => {
      if (isLearned) await insertLearnedWords(transaction, query.bookId, terms, query.date);
      else await deleteLearnedWords(transaction, query.bookId, terms);
      return readWordPlan(transaction, query);
    }),
);

const initialState: { plan: WordPlan | null } = { plan: null };

const wordPlanSlice = createSlice({
  name: 'wordPlan',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(loadWordPlan.fulfilled, markWords.fulfilled), (state, action) => {
      state.plan = action.payload;
    });
  },
});

export default wordPlanSlice.reducer;
