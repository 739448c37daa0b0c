import { sql } from 'drizzle-orm';
import { runTransaction, type Database, type QueryExecutor } from '../db/database.js';
import { normalizeText } from '../search/normalizeText.js';
import { extractTerms } from '../search/terms.js';
import {
  mergeStagedQuestions,
  QUESTION_COLUMNS,
  type MergeCounts,
} from './mergeStagedQuestions.js';
import type { Question } from './questionRecord.js';

const BATCH_SIZE = 500;

export interface ImportSummary extends MergeCounts {
  questionCount: number;
}

async function stageQuestions(transaction: QueryExecutor, batch: Question[]): Promise<void> {
  const rows = batch.map(({ figureIsMissing, ...question }) => {
    const searchText = normalizeText(question.stem);
    return {
      ...question,
      figure_is_missing: figureIsMissing,
      search_text: searchText,
      search_terms: extractTerms(searchText),
    };
  });
  await transaction.execute(sql`
    insert into staged_questions
    select * from json_populate_recordset(null::staged_questions, ${JSON.stringify(rows)})`);
}

/** Upserts `questions` by id and updates the search index, all in one transaction. */
export async function importQuestions(
  database: Database,
  questions: AsyncIterable<Question> | Iterable<Question>,
): Promise<ImportSummary> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`
      create temporary table staged_questions on commit drop as
      select ${QUESTION_COLUMNS} from questions with no data`);
    let questionCount = 0;
    const batch: Question[] = [];
    for await (const question of questions) {
      questionCount += 1;
      batch.push(question);
      if (batch.length === BATCH_SIZE) await stageQuestions(transaction, batch.splice(0));
    }
    await stageQuestions(transaction, batch);
    return { questionCount, ...(await mergeStagedQuestions(transaction)) };
  });
}
