import { and, desc, eq, lte } from 'drizzle-orm';

import { scheduleReview } from '@/study/reviewSchedule';
import type { ReviewResult } from '@/types/mistake';
import { formatLocalDate } from '@/utils/localDate';

import type { AppDatabase } from './database';
import { reviewLogs, wrongQuestions, type ReviewLog } from './schema';

/**
 * Logs a review and reschedules its question in one transaction. Does nothing if the question is
 * not due at `reviewedAt`, so a repeated call cannot raise the mastery twice.
 */
export function insertReview(
  database: AppDatabase,
  questionId: string,
  result: ReviewResult,
  reviewedAt: number,
): Promise<void> {
  const reviewDate = formatLocalDate(reviewedAt);
  return database.runTransaction(async (transaction) => {
    const condition = and(
      eq(wrongQuestions.id, questionId),
      lte(wrongQuestions.nextReviewAt, reviewDate),
    );
    const question = (await transaction.select().from(wrongQuestions).where(condition)).at(0);
    if (!question) return;

    const schedule = scheduleReview(question.mastery, result, reviewDate);
    await transaction.insert(reviewLogs).values({
      questionId,
      reviewedAt,
      reviewDate,
      result,
      masteryChange: schedule.mastery - question.mastery,
      previousMastery: question.mastery,
      previousNextReviewAt: question.nextReviewAt,
    });
    await transaction
      .update(wrongQuestions)
      .set({ ...schedule, updatedAt: reviewedAt })
      .where(condition);
  });
}

/** Deletes a log, and restores the schedule that its question had before that review. */
export function deleteReview(
  database: AppDatabase,
  logId: number,
  updatedAt: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const log = (
      await transaction.delete(reviewLogs).where(eq(reviewLogs.id, logId)).returning()
    ).at(0);
    if (!log) return;

    await transaction
      .update(wrongQuestions)
      .set({ mastery: log.previousMastery, nextReviewAt: log.previousNextReviewAt, updatedAt })
      .where(eq(wrongQuestions.id, log.questionId));
  });
}

/** Returns the reviews of one question, newest first. */
export function listReviews(database: AppDatabase, questionId: string): Promise<ReviewLog[]> {
  return database.runTransaction((transaction) =>
    transaction
      .select()
      .from(reviewLogs)
      .where(eq(reviewLogs.questionId, questionId))
      .orderBy(desc(reviewLogs.id)),
  );
}
