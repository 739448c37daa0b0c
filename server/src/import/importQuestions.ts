import { sql } from 'drizzle-orm';
import { runTransaction, type Database, type QueryExecutor } from '../db/database.js';
import { normalizeText } from '../search/normalizeText.js';
import { extractTerms } from '../search/terms.js';
import {
  mergeStagedQuestions,
  QUESTION_COLUMNS,
  type MergeCounts,
} from './mergeStagedQuestions.js';
import type { ImportedQuestion } from './questionRecord.js';

const BATCH_CHARACTER_COUNT = 1_000_000;

type QuestionSource = AsyncIterable<ImportedQuestion> | Iterable<ImportedQuestion>;

export interface ImportSummary extends MergeCounts {
  questionCount: number;
}

function serializeRow(question: ImportedQuestion): string {
  const searchText = normalizeText(question.stem);
  return JSON.stringify({
    location: question.location,
    id: question.id,
    source: question.source ?? '',
    subject: question.subject,
    grade: question.grade,
    stem: question.stem,
    answer: question.answer,
    analysis: question.analysis ?? '',
    figure: question.figure && `\\x${question.figure.content.toString('hex')}`,
    figure_media_type: question.figure?.mediaType,
    figure_is_missing: question.figureIsMissing ?? false,
    search_text: searchText,
    search_terms: `{${extractTerms(searchText).join()}}`,
  });
}

/** Copies `questions` into a temporary table in batches, and returns their count. */
async function stageQuestions(transaction: QueryExecutor, questions: QuestionSource) {
  await transaction.execute(sql`
    create temporary table staged_questions on commit drop as
    select ${QUESTION_COLUMNS}, ''::text as location from questions with no data`);
  const insertRows = (rows: string[]) =>
    transaction.execute(sql`
      insert into staged_questions
      select * from json_populate_recordset(null::staged_questions, ${`[${rows.join()}]`})`);

  let questionCount = 0;
  let batch = { rows: [] as string[], characterCount: 0 };
  for await (const question of questions) {
    const row = serializeRow(question);
    questionCount += 1;
    batch.rows.push(row);
    batch.characterCount += row.length;
    if (batch.characterCount >= BATCH_CHARACTER_COUNT) {
      await insertRows(batch.rows);
      batch = { rows: [], characterCount: 0 };
    }
  }
  await insertRows(batch.rows);
  return questionCount;
}

/** Upserts `questions` by id and updates the search index, all in one transaction. */
export async function importQuestions(
  database: Database,
  questions: QuestionSource,
): Promise<ImportSummary> {
  const summary = await runTransaction(database, async (transaction) => {
    const questionCount = await stageQuestions(transaction, questions);
    return { questionCount, ...(await mergeStagedQuestions(transaction)) };
  });
  if (summary.insertedCount + summary.updatedCount > 0) {
    await database.execute(sql`vacuum (analyze) questions (id, ordinal), search_postings (term)`);
  }
  return summary;
}
