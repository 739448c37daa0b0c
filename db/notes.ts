import { desc, eq } from 'drizzle-orm';

import type { AppDatabase } from './database';
import { notes, type Note } from './schema';

/** Returns every note, most recently edited first. */
export function listNotes(database: AppDatabase): Promise<Note[]> {
  return database.runTransaction((transaction) =>
    transaction.select().from(notes).orderBy(desc(notes.updatedAt)),
  );
}

export async function upsertNote(database: AppDatabase, note: Note): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.insert(notes).values(note).onConflictDoUpdate({ target: notes.id, set: note }),
  );
}

export async function deleteNote(database: AppDatabase, id: string): Promise<void> {
  await database.runTransaction((transaction) => transaction.delete(notes).where(eq(notes.id, id)));
}
