import { desc, eq } from 'drizzle-orm';

import type { AppDatabase } from './database';
import { templates, type SavedTemplate } from './schema';

/** Returns every saved template, newest first. */
export function listTemplates(database: AppDatabase): Promise<SavedTemplate[]> {
  return database.runTransaction((transaction) =>
    transaction.select().from(templates).orderBy(desc(templates.createdAt)),
  );
}

export async function upsertTemplate(
  database: AppDatabase,
  template: SavedTemplate,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction
      .insert(templates)
      .values(template)
      .onConflictDoUpdate({ target: templates.id, set: template }),
  );
}

export async function deleteTemplate(database: AppDatabase, id: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.delete(templates).where(eq(templates.id, id)),
  );
}
