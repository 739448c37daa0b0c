import { z } from '@hono/zod-openapi';

export const TERMS = ['1', '2'] as const;
export const PAPER_TYPES = ['unit', 'midterm', 'final'] as const;

export type Term = (typeof TERMS)[number];
export type PaperType = (typeof PAPER_TYPES)[number];

export const termSchema = z.enum(TERMS).openapi('Term');
export const paperTypeSchema = z.enum(PAPER_TYPES).openapi('PaperType');

/** Safe as a URL segment and as a file name. */
export const paperIdSchema = z
  .string()
  .regex(/^[\w-]{1,100}$/, 'expected 1 to 100 letters, digits, hyphens or underscores');
