import { z } from 'zod';
import { deriveQuestionId, type QuestionRecord } from '../questionRecord.js';
import { readJsonLines } from './jsonLines.js';
import type { QuestionFormat } from './QuestionFormat.js';

const ESTIMATED_GRADE = 5;
const FINAL_ANSWER_MARKER = '####';
const CALCULATOR_ANNOTATION_PATTERN = /<<.*?>>/g;

// The data set has no LaTeX, so every dollar sign is currency.
const plainTextSchema = z.string().transform((text) => text.replaceAll('$', '\\$'));

const rowSchema = z.object({
  question: plainTextSchema,
  answer: z.string().includes(FINAL_ANSWER_MARKER).pipe(plainTextSchema),
});

function convertRow(row: z.infer<typeof rowSchema>): QuestionRecord {
  const [solution = '', answer = ''] = row.answer.split(FINAL_ANSWER_MARKER);
  return {
    id: deriveQuestionId('gsm8k', [row.question]),
    source: 'gsm8k',
    subject: 'math',
    grade: ESTIMATED_GRADE,
    stem: row.question,
    answer,
    analysis: solution.replace(CALCULATOR_ANNOTATION_PATTERN, ''),
  };
}

/** github.com/openai/grade-school-math */
export const gsm8kFormat: QuestionFormat = {
  filePathPattern: /(?:train|test)\.jsonl$/,
  readRows: readJsonLines,
  rowSchema: rowSchema.transform(convertRow),
};
