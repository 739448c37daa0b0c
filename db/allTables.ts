import { is, sql } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { AppDatabase } from './database';
import * as schema from './schema';

export function countRecords(database: AppDatabase) {
  return database.runTransaction(async (transaction) => ({
    questionCount: await transaction.$count(schema.wrongQuestions),
    noteCount: await transaction.$count(schema.notes),
    materialCount: await transaction.$count(schema.materials),
    templateCount: await transaction.$count(schema.templates),
  }));
}

export function deleteAllRows(database: AppDatabase): Promise<void> {
  return database.runTransaction(async (transaction) => {
    // Lets the tables be emptied in any order.
    await transaction.run(sql`PRAGMA defer_foreign_keys = ON`);
    for (const table of Object.values(schema)) {
      if (is(table, SQLiteTable)) await transaction.delete(table);
    }
  });
}
