import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { AppDatabase } from '@/db/database';

/** Makes each `operation` on `table` fail inside SQLite, until the returned function is called. */
export async function rejectWrites(
  database: AppDatabase,
  operation: 'insert' | 'update' | 'delete',
  table: SQLiteTable,
) {
  await database.runTransaction((transaction) =>
    transaction.run(sql`
      create trigger reject_writes before ${sql.raw(operation)} on ${table}
      begin select raise(abort, 'Injected write failure'); end`),
  );
  return () =>
    database.runTransaction((transaction) => transaction.run(sql`drop trigger reject_writes`));
}
