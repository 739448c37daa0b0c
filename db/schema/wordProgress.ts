import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per learned word of an English word book. */
export const wordProgress = sqliteTable(
  'word_progress',
  {
    bookId: text('book_id').notNull(),
    term: text('term').notNull(),
    /** A local calendar date, `yyyy-MM-dd`. */
    learnedAt: text('learned_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookId, table.term] })],
);
