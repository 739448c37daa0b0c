import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { NoteBlock } from '@/types/note';
import type { PrintFont } from '@/types/styledText';

export const notes = sqliteTable('notes', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  blocks: text('content_json', { mode: 'json' }).$type<NoteBlock[]>().notNull(),
  /** The font of the title, and of each new text block. */
  font: text('font').$type<PrintFont>().notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export type Note = typeof notes.$inferSelect;
