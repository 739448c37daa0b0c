import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Subject } from '@/types/curriculum';
import type { MistakeReason, TextFormat } from '@/types/mistake';
import type { PageSettings } from '@/types/page';

export const wrongQuestions = sqliteTable(
  'wrong_questions',
  {
    id: text('id').primaryKey(),
    subject: text('subject').$type<Subject>().notNull(),
    grade: integer('grade').notNull(),
    /** Which of `text` and the cleaned photo is displayed and printed as the question. */
    cleanCopySource: text('clean_copy_source').$type<'text' | 'photo'>().notNull(),
    text: text('text').notNull(),
    textFormat: text('text_format').$type<TextFormat>().notNull(),
    /** The whole photo. Questions cropped from one photo share the file. */
    photoPath: text('photo_path'),
    /** The crop, ink switches and eraser strokes that apply to `photoPath`. */
    pageSettings: text('page_settings', { mode: 'json' }).$type<PageSettings>(),
    /** A small JPEG of the crop. */
    thumbnailPath: text('thumbnail_path'),
    bankQuestionId: text('bank_question_id'),
    figurePath: text('figure_path'),
    /** True when the bank question needs a figure that is not on the phone, so the photo prints too. */
    figureIsMissing: integer('figure_is_missing', { mode: 'boolean' }).notNull().default(false),
    answerText: text('answer_text'),
    answerFormat: text('answer_format').$type<TextFormat>().notNull().default('plain'),
    answerPhotoPath: text('answer_photo_path'),
    /** The bank's worked solution, always in the `latex` format. */
    analysisText: text('analysis_text'),
    tags: text('tags', { mode: 'json' }).$type<string[]>().notNull(),
    reason: text('reason').$type<MistakeReason>().notNull(),
    mastery: integer('mastery').notNull().default(0),
    /** A local calendar date, `yyyy-MM-dd`. */
    nextReviewAt: text('next_review_at').notNull(),
    /** Milliseconds since the epoch, like every timestamp in this database. */
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [
    index('wrong_questions_created_at').on(table.createdAt),
    index('wrong_questions_next_review_at').on(table.nextReviewAt, table.createdAt),
  ],
);

export type WrongQuestion = typeof wrongQuestions.$inferSelect;
