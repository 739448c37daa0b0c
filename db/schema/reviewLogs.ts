import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ReviewResult } from '@/types/mistake';

import { wrongQuestions } from './wrongQuestions';

export const reviewLogs = sqliteTable(
  'review_logs',
  {
    /** Increases with each review, so it orders the logs even if the clock is set back. */
    id: integer('id').primaryKey({ autoIncrement: true }),
    questionId: text('question_id')
      .notNull()
      .references(() => wrongQuestions.id, { onDelete: 'cascade' }),
    reviewedAt: integer('reviewed_at').notNull(),
    /** The calendar date of `reviewedAt` in the time zone of the review, `yyyy-MM-dd`. */
    reviewDate: text('review_date').notNull(),
    result: text('result').$type<ReviewResult>().notNull(),
    masteryChange: integer('mastery_change').notNull(),
    /** The question's schedule before the review, which Undo restores. */
    previousMastery: integer('previous_mastery').notNull(),
    previousNextReviewAt: text('previous_next_review_at').notNull(),
  },
  (table) => [
    index('review_logs_question_id').on(table.questionId),
    index('review_logs_review_date').on(
      table.reviewDate,
      table.masteryChange,
      table.previousNextReviewAt,
    ),
  ],
);

export type ReviewLog = typeof reviewLogs.$inferSelect;
