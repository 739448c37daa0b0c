import { z } from 'zod';
import { deriveQuestionId, type QuestionRecord } from '../questionRecord.js';
import { readJsonLines } from './jsonLines.js';
import type { QuestionFormat } from './QuestionFormat.js';

const rowSchema = z.object({ grade: z.number(), input: z.string(), golden: z.string() });

function convertRow({ grade, input, golden }: z.infer<typeof rowSchema>): QuestionRecord {
  return {
    id: deriveQuestionId('cmath', [grade, input]),
    source: 'cmath',
    subject: 'math',
    grade,
    stem: input,
    answer: golden,
  };
}

/** github.com/XiaoMi/cmath */
export const cmathFormat: QuestionFormat = {
  filePathPattern: /cmath_\w+\.jsonl$/,
  readRows: readJsonLines,
  rowSchema: rowSchema.transform(convertRow),
};
