import { and, count, eq, inArray } from 'drizzle-orm';

import type { LearnedDates } from '@/study/english/wordPlan';

import type { Transaction } from './database';
import { wordProgress } from './schema';

export async function getLearnedDates(
  transaction: Transaction,
  bookId: string,
): Promise<LearnedDates> {
  const rows = await transaction
    .select({ term: wordProgress.term, learnedAt: wordProgress.learnedAt })
    .from(wordProgress)
    .where(eq(wordProgress.bookId, bookId));
  return new Map(rows.map(({ term, learnedAt }) => [term, learnedAt]));
}

/** Returns the number of learned words by book id. */
export async function countLearnedWords(
  transaction: Transaction,
): Promise<Partial<Record<string, number>>> {
  const rows = await transaction
    .select({ bookId: wordProgress.bookId, wordCount: count() })
    .from(wordProgress)
    .groupBy(wordProgress.bookId);
  return Object.fromEntries(rows.map(({ bookId, wordCount }) => [bookId, wordCount]));
}

/** A term that is already learned keeps its date. `terms` must not be empty. */
export async function insertLearnedWords(
  transaction: Transaction,
  bookId: string,
  terms: string[],
  learnedAt: string,
): Promise<void> {
  await transaction
    .insert(wordProgress)
    .values(terms.map((term) => ({ bookId, term, learnedAt })))
    .onConflictDoNothing();
}

export async function deleteLearnedWords(
  transaction: Transaction,
  bookId: string,
  terms: string[],
): Promise<void> {
  await transaction
    .delete(wordProgress)
    .where(and(eq(wordProgress.bookId, bookId), inArray(wordProgress.term, terms)));
}
