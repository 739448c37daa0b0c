import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MaterialContent } from '@/types/material';

export const materials = sqliteTable('materials', {
  id: text('id').primaryKey(),
  content: text('content_json', { mode: 'json' }).$type<MaterialContent>().notNull(),
  createdAt: integer('created_at').notNull(),
});

export type Material = typeof materials.$inferSelect;
