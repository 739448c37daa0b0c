import { sql } from 'drizzle-orm';
import { boolean, integer, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { SUBJECTS } from '../../subjects.js';
import { bytea } from './columnTypes.js';

export const subjectEnum = pgEnum('subject', SUBJECTS);

export const questions = pgTable('questions', {
  id: text().primaryKey(),
  /** The compact key by which `search_postings` refers to the question. */
  ordinal: integer().generatedAlwaysAsIdentity().unique(),
  source: text().notNull(),
  subject: subjectEnum().notNull(),
  grade: integer().notNull(),
  stem: text().notNull(),
  answer: text().notNull(),
  analysis: text().notNull(),
  figure: bytea(),
  figureMediaType: text(),
  figureIsMissing: boolean().notNull(),
  /** The stem after `normalizeText`. */
  searchText: text().notNull(),
  /** The terms under which `search_postings` lists the question. */
  searchTerms: integer().array().notNull(),
});

/** The inverted index: the questions of one subject whose stem contains one term. */
export const searchPostings = pgTable(
  'search_postings',
  {
    term: integer().notNull(),
    subject: subjectEnum().notNull(),
    questionCount: integer().generatedAlwaysAs(sql`cardinality(ordinals)`),
    ordinals: integer().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.term, table.subject] })],
);
