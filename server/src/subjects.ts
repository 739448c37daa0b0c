import { z } from '@hono/zod-openapi';

export const SUBJECTS = [
  'math',
  'chinese',
  'english',
  'physics',
  'chemistry',
  'biology',
  'history',
  'geography',
  'politics',
] as const;

export type Subject = (typeof SUBJECTS)[number];

export const subjectSchema = z.enum(SUBJECTS).openapi('Subject');

export const gradeSchema = z.number().int().min(1).max(12);
