import type { AppDatabase } from '@/db/database';
import type { WrongQuestion } from '@/db/schema';
import { insertQuestion } from '@/db/wrongQuestions';
import { createSampleQuestion } from '@/dev/samples/createSampleQuestion';

import { createTestDatabase } from './createTestDatabase';

/** Creates a database of `questions`, oldest first, with the ids `q0`, `q1`… unless they have one. */
export async function createTestNotebook(
  questions: Partial<WrongQuestion>[],
): Promise<AppDatabase> {
  const database = await createTestDatabase();
  for (const [index, fields] of questions.entries()) {
    await insertQuestion(
      database,
      createSampleQuestion({ id: `q${index}`, createdAt: index, ...fields }),
    );
  }
  return database;
}

/** Returns the timestamp of noon on a local date. */
export function getNoonTimestamp(localDate: string): number {
  return new Date(`${localDate}T12:00`).getTime();
}
