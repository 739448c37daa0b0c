import { and, count, desc, eq, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { QuestionFilter } from '@/types/mistake';

import type { AppDatabase } from './database';
import { wrongQuestions, type WrongQuestion } from './schema';
import { questionTags, tagName } from './wrongQuestions';

export const QUESTION_PAGE_SIZE = 30;

/** Keeps a pasted essay within SQLite's limits on pattern length and expression depth. */
const MAX_SEARCH_TEXT_LENGTH = 200;

const NEWEST_FIRST = [desc(wrongQuestions.createdAt), desc(sql`rowid`)];

function matchAnyTag(tagCondition: SQL): SQL {
  return sql`exists (select 1 from ${questionTags} where ${tagCondition})`;
}

function matchSubstring(value: SQLWrapper, substring: string): SQL {
  const pattern = `%${substring.replace(/[%_!]/g, '!$&')}%`;
  return sql`${value} like ${pattern} escape '!'`;
}

function matchSearchTerm(term: string): SQL | undefined {
  return or(
    matchSubstring(wrongQuestions.text, term),
    matchSubstring(wrongQuestions.answerText, term),
    matchAnyTag(matchSubstring(tagName, term)),
  );
}

function buildCondition(filter: QuestionFilter, today: string): SQL | undefined {
  const searchTerms = filter.searchText.slice(0, MAX_SEARCH_TEXT_LENGTH).match(/\S+/g) ?? [];
  return and(
    filter.subject === null ? undefined : eq(wrongQuestions.subject, filter.subject),
    filter.mastery === null ? undefined : eq(wrongQuestions.mastery, filter.mastery),
    filter.isDueOnly ? lte(wrongQuestions.nextReviewAt, today) : undefined,
    filter.tag === null ? undefined : matchAnyTag(eq(tagName, filter.tag)),
    ...searchTerms.map(matchSearchTerm),
  );
}

/** Returns one page of the questions that match `filter`, newest first. */
export function listQuestionPage(
  database: AppDatabase,
  filter: QuestionFilter,
  today: string,
  pageIndex: number,
): Promise<WrongQuestion[]> {
  return database.runTransaction((transaction) =>
    transaction
      .select()
      .from(wrongQuestions)
      .where(buildCondition(filter, today))
      .orderBy(...NEWEST_FIRST)
      .limit(QUESTION_PAGE_SIZE)
      .offset(pageIndex * QUESTION_PAGE_SIZE),
  );
}

/** Returns the id of every question that matches `filter`, newest first. */
export async function listQuestionIds(
  database: AppDatabase,
  filter: QuestionFilter,
  today: string,
): Promise<string[]> {
  const rows = await database.runTransaction((transaction) =>
    transaction
      .select({ id: wrongQuestions.id })
      .from(wrongQuestions)
      .where(buildCondition(filter, today))
      .orderBy(...NEWEST_FIRST),
  );
  return rows.map((row) => row.id);
}

export async function countQuestions(
  database: AppDatabase,
  filter: QuestionFilter,
  today: string,
): Promise<number> {
  const [{ questionCount }] = await database.runTransaction((transaction) =>
    transaction
      .select({ questionCount: count() })
      .from(wrongQuestions)
      .where(buildCondition(filter, today)),
  );
  return questionCount;
}
