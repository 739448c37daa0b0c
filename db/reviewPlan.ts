import { between, count, desc, eq, lte, min, sql } from 'drizzle-orm';

import { addLocalDays } from '@/utils/localDate';

import type { AppDatabase, Transaction } from './database';
import { reviewLogs, wrongQuestions, type WrongQuestion } from './schema';

const UPCOMING_DAY_COUNT = 7;

const OLDEST_DUE_FIRST = [wrongQuestions.nextReviewAt, wrongQuestions.createdAt];

export interface ReviewSummary {
  questionCount: number;
  dueCount: number;
  /** The number of reviews today. */
  reviewedCount: number;
  streakDayCount: number;
}

export interface UpcomingDay {
  date: string;
  dueCount: number;
}

export interface ReviewPlan extends ReviewSummary {
  nextQuestion: WrongQuestion | null;
  /** The log of the latest review, if that was today. */
  undoableLogId: number | null;
  upcomingDays: UpcomingDay[];
}

/**
 * Counts the days with a review since the last missed day. A day is missed when it ends with a
 * question due and no review, so a day with nothing due does not break the streak.
 */
async function countStreakDays(transaction: Transaction, today: string): Promise<number> {
  const [pending] = await transaction
    .select({ dueDate: min(wrongQuestions.nextReviewAt) })
    .from(wrongQuestions);
  const reviewDays = await transaction
    .select({
      date: reviewLogs.reviewDate,
      dueDate: sql<string>`min(${reviewLogs.previousNextReviewAt})`,
    })
    .from(reviewLogs)
    .groupBy(reviewLogs.reviewDate)
    .orderBy(desc(reviewLogs.reviewDate));

  let laterDate = today;
  // The earliest due date among the questions that were still unreviewed when `laterDate` began.
  let earliestDueDate = pending.dueDate ?? today;
  for (const [dayCount, { date, dueDate }] of reviewDays.entries()) {
    const hasGap = addLocalDays(date, 1) < laterDate;
    if (hasGap && earliestDueDate < laterDate) return dayCount;
    laterDate = date;
    if (dueDate < earliestDueDate) earliestDueDate = dueDate;
  }
  return reviewDays.length;
}

async function readSummary(transaction: Transaction, today: string): Promise<ReviewSummary> {
  return {
    questionCount: await transaction.$count(wrongQuestions),
    dueCount: await transaction.$count(wrongQuestions, lte(wrongQuestions.nextReviewAt, today)),
    reviewedCount: await transaction.$count(reviewLogs, eq(reviewLogs.reviewDate, today)),
    streakDayCount: await countStreakDays(transaction, today),
  };
}

function selectDueQuestions(transaction: Transaction, today: string, maxCount: number) {
  return transaction
    .select()
    .from(wrongQuestions)
    .where(lte(wrongQuestions.nextReviewAt, today))
    .orderBy(...OLDEST_DUE_FIRST)
    .limit(maxCount);
}

async function readUpcomingDays(transaction: Transaction, today: string): Promise<UpcomingDay[]> {
  const dates = Array.from({ length: UPCOMING_DAY_COUNT }, (_, index) =>
    addLocalDays(today, index + 1),
  );
  const rows = await transaction
    .select({ date: wrongQuestions.nextReviewAt, dueCount: count() })
    .from(wrongQuestions)
    .where(between(wrongQuestions.nextReviewAt, dates[0], dates[UPCOMING_DAY_COUNT - 1]))
    .groupBy(wrongQuestions.nextReviewAt);
  return dates.map((date) => rows.find((row) => row.date === date) ?? { date, dueCount: 0 });
}

export function getReviewSummary(database: AppDatabase, today: string): Promise<ReviewSummary> {
  return database.runTransaction((transaction) => readSummary(transaction, today));
}

/** Returns the questions that are due on or before `today`, oldest first. */
export function listDueQuestions(
  database: AppDatabase,
  today: string,
  maxCount: number,
): Promise<WrongQuestion[]> {
  return database.runTransaction((transaction) => selectDueQuestions(transaction, today, maxCount));
}

export function getReviewPlan(database: AppDatabase, today: string): Promise<ReviewPlan> {
  return database.runTransaction(async (transaction) => {
    const latestLogs = await transaction
      .select()
      .from(reviewLogs)
      .orderBy(desc(reviewLogs.id))
      .limit(1);
    return {
      ...(await readSummary(transaction, today)),
      nextQuestion: (await selectDueQuestions(transaction, today, 1)).at(0) ?? null,
      undoableLogId: latestLogs.find((log) => log.reviewDate === today)?.id ?? null,
      upcomingDays: await readUpcomingDays(transaction, today),
    };
  });
}
