import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { PAPER_TYPES, TERMS } from '../../papers/paperFields.js';
import { bytea } from './columnTypes.js';
import { subjectEnum } from './questions.js';

export const termEnum = pgEnum('term', TERMS);
export const paperTypeEnum = pgEnum('paper_type', PAPER_TYPES);

export const papers = pgTable(
  'papers',
  {
    id: text().primaryKey(),
    grade: integer().notNull(),
    subject: subjectEnum().notNull(),
    term: termEnum().notNull(),
    type: paperTypeEnum().notNull(),
    title: text().notNull(),
    pageCount: integer().notNull(),
    pdf: bytea().notNull(),
    /** Part of `pdfUrl`, so that clients notice a replaced file. */
    pdfHash: text()
      .notNull()
      .generatedAlwaysAs(sql`md5(pdf)`),
  },
  (table) => [
    index('papers_listing_index').on(table.grade, table.subject, table.term, table.type, table.id),
  ],
);
