import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FieldValues, TemplateKind } from '@/types/template';

/** The user's own templates. The built-in ones are definitions in `templates/`. */
export const templates = sqliteTable('templates', {
  id: text('id').primaryKey(),
  kind: text('kind').$type<TemplateKind>().notNull(),
  name: text('name').notNull(),
  fields: text('fields', { mode: 'json' }).$type<FieldValues>().notNull(),
  createdAt: integer('created_at').notNull(),
});

export type SavedTemplate = typeof templates.$inferSelect;
