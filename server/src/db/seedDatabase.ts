import { fileURLToPath } from 'node:url';
import { importQuestions } from '../import/importQuestions.js';
import { readQuestions } from '../import/readQuestions.js';
import { seedPapers } from '../papers/seedPapers.js';
import type { Database } from './database.js';

export const STARTER_QUESTIONS_DIRECTORY = fileURLToPath(
  new URL('../../seed/questions', import.meta.url),
);

/** Loads the starter content. Idempotent: unchanged rows are not written again. */
export async function seedDatabase(database: Database): Promise<void> {
  await importQuestions(database, readQuestions([STARTER_QUESTIONS_DIRECTORY]));
  await seedPapers(database, STARTER_QUESTIONS_DIRECTORY);
}
