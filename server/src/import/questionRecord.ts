import { createHash } from 'node:crypto';
import { z } from '@hono/zod-openapi';
import { gradeSchema, subjectSchema } from '../subjects.js';

// PostgreSQL text can hold neither U+0000 nor an unpaired surrogate.
const textSchema = z
  .string()
  .trim()
  .max(20_000)
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'contains U+0000 or an unpaired surrogate');

export const questionIdSchema = textSchema.min(1).max(200);

/** One line of the JSON Lines format. Every other format is converted to it. */
export const questionRecordSchema = z.object({
  id: questionIdSchema,
  source: textSchema.nullish(),
  subject: subjectSchema,
  grade: gradeSchema,
  stem: textSchema.min(1, 'must not be empty'),
  answer: textSchema.min(1, 'must not be empty'),
  analysis: textSchema.nullish(),
  imageFile: textSchema.nullish(),
  figureIsMissing: z.boolean().nullish(),
});

export type QuestionRecord = z.infer<typeof questionRecordSchema>;

export interface Figure {
  content: Buffer;
  mediaType: string;
}

export interface ImportedQuestion extends QuestionRecord {
  /** The file and line that define the question. */
  location: string;
  figure?: Figure;
}

/** Derives a stable id for a row that has none, so that importing it again is an update. */
export function deriveQuestionId(prefix: string, identifyingValues: unknown[]): string {
  const hash = createHash('sha256').update(JSON.stringify(identifyingValues)).digest('hex');
  return `${prefix}-${hash.slice(0, 16)}`;
}
