import { asc, count, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { AppDatabase, Transaction } from './database';
import { wrongQuestions, type WrongQuestion } from './schema';

export type QuestionChanges = Partial<Omit<WrongQuestion, 'id' | 'createdAt'>>;

/** Joined to `wrongQuestions`, gives one row per question and tag, with the tag in `tagName`. */
export const questionTags = sql`json_each(${wrongQuestions.tags}) as tag`;
export const tagName = sql<string>`tag.value`;

const FILE_COLUMNS = {
  photoPath: wrongQuestions.photoPath,
  thumbnailPath: wrongQuestions.thumbnailPath,
  figurePath: wrongQuestions.figurePath,
  answerPhotoPath: wrongQuestions.answerPhotoPath,
};

/** Binds `values` as one JSON parameter, because SQLite limits the number of parameters. */
function matchAnyOf(column: SQLiteColumn, values: string[]): SQL {
  return inArray(column, sql`(select value from json_each(${JSON.stringify(values)}))`);
}

async function listFilePaths(transaction: Transaction, condition: SQL | undefined) {
  const rows = await transaction.select(FILE_COLUMNS).from(wrongQuestions).where(condition);
  return new Set(rows.flatMap((row) => Object.values(row)).filter((path) => path !== null));
}

async function filterUnreferencedPaths(transaction: Transaction, paths: string[]) {
  const conditions = Object.values(FILE_COLUMNS).map((column) => matchAnyOf(column, paths));
  const referencedPaths = await listFilePaths(transaction, or(...conditions));
  return paths.filter((path) => !referencedPaths.has(path));
}

export async function insertQuestion(
  database: AppDatabase,
  question: WrongQuestion,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.insert(wrongQuestions).values(question),
  );
}

/** Updates a question, and returns the paths of its former files that no question refers to. */
export function updateQuestion(
  database: AppDatabase,
  id: string,
  changes: QuestionChanges,
): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const condition = eq(wrongQuestions.id, id);
    const paths = await listFilePaths(transaction, condition);
    await transaction.update(wrongQuestions).set(changes).where(condition);
    return filterUnreferencedPaths(transaction, [...paths]);
  });
}

/** Deletes questions with their logs, and returns the paths of the files that only they used. */
export function deleteQuestions(database: AppDatabase, ids: string[]): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const condition = matchAnyOf(wrongQuestions.id, ids);
    const paths = await listFilePaths(transaction, condition);
    await transaction.delete(wrongQuestions).where(condition);
    return filterUnreferencedPaths(transaction, [...paths]);
  });
}

/** Returns the questions that exist, in the order of `ids`. */
export async function getQuestions(database: AppDatabase, ids: string[]): Promise<WrongQuestion[]> {
  const questions = await database.runTransaction((transaction) =>
    transaction.select().from(wrongQuestions).where(matchAnyOf(wrongQuestions.id, ids)),
  );
  const questionsById = new Map(questions.map((question) => [question.id, question]));
  return ids.flatMap((id) => questionsById.get(id) ?? []);
}

export async function hasBankQuestion(
  database: AppDatabase,
  bankQuestionId: string,
): Promise<boolean> {
  const rows = await database.runTransaction((transaction) =>
    transaction
      .select({ id: wrongQuestions.id })
      .from(wrongQuestions)
      .where(eq(wrongQuestions.bankQuestionId, bankQuestionId))
      .limit(1),
  );
  return rows.length > 0;
}

/** Returns every tag, most used first. */
export async function listTags(database: AppDatabase): Promise<string[]> {
  const rows = await database.runTransaction((transaction) =>
    transaction
      .select({ tag: tagName })
      .from(wrongQuestions)
      .crossJoin(questionTags)
      .groupBy(tagName)
      .orderBy(desc(count()), asc(tagName)),
  );
  return rows.map((row) => row.tag);
}
