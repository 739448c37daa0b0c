import type { ImportedQuestion } from '../src/import/questionRecord.js';
import { readQuestions, type ReadOptions } from '../src/import/readQuestions.js';
import { writeTemporaryFiles, type FileContents } from './temporaryFiles.js';

export const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==',
  'base64',
);

export function buildQuestion(overrides: Partial<ImportedQuestion> = {}): ImportedQuestion {
  return {
    location: 'fixture',
    id: 'q1',
    subject: 'math',
    grade: 5,
    stem: 'A rectangle is 8 cm long and 3 cm wide. What is its area?',
    answer: '24',
    ...overrides,
  };
}

export function formatJsonLines(...rows: object[]): string {
  return rows.map((row) => `${JSON.stringify(row)}\n`).join('');
}

/** Reads every question from a temporary directory that contains `files`. */
export async function readFixture(
  files: FileContents,
  options?: ReadOptions,
): Promise<ImportedQuestion[]> {
  const questions = [];
  for await (const question of readQuestions([await writeTemporaryFiles(files)], options)) {
    questions.push(question);
  }
  return questions;
}
