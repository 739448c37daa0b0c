import { z } from '@hono/zod-openapi';
import { gradeSchema, subjectSchema } from '../subjects.js';

// PostgreSQL text can hold neither U+0000 nor an unpaired surrogate.
const textSchema = z
  .string()
  .trim()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'contains U+0000 or an unpaired surrogate');

export const questionIdSchema = textSchema.min(1).max(200);

export const questionRecordSchema = z.object({
  id: questionIdSchema,
  source: textSchema,
  subject: subjectSchema,
  grade: gradeSchema,
  stem: textSchema.min(1),
  answer: textSchema.min(1),
  analysis: textSchema,
  figureIsMissing: z.boolean().default(false),
});

export type Question = z.infer<typeof questionRecordSchema>;
