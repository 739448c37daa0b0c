import { z } from '@hono/zod-openapi';

export const PDF_HEADERS = { 'Content-Type': 'application/pdf' };

export function describePdf(description: string) {
  const schema = z.string().openapi({ format: 'binary' });
  return { description, content: { 'application/pdf': { schema } } };
}
