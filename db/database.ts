import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { applyMigrations } from './applyMigrations';

export type SqlValue = string | number | null | Uint8Array;

/** Runs one statement and returns its rows as arrays of column values. */
export type ExecuteSql = (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>;

export type Transaction = Parameters<Parameters<SqliteRemoteDatabase['transaction']>[0]>[0];

export interface AppDatabase {
  /**
   * Runs `operation` after every earlier one, and commits it or rolls it back as a whole.
   * Calls must not nest: pass the `Transaction` on instead.
   */
  runTransaction: <Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  /** Empties the write-ahead log. Until then, it and the main file retain deleted rows. */
  truncateLog: () => Promise<void>;
}

const CONNECTION_PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON'];

/** Configures and migrates the connection behind `executeSql`. */
export async function createDatabase(
  executeSql: ExecuteSql,
  migrations: string[],
): Promise<AppDatabase> {
  for (const pragma of CONNECTION_PRAGMAS) await executeSql(`PRAGMA ${pragma}`, []);

  const connection = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await executeSql(sql, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
  // One connection has one transaction, so an unrelated query must wait until it has ended.
  const mutex = new Mutex();
  const database: AppDatabase = {
    runTransaction: (operation) => mutex.runExclusive(() => connection.transaction(operation)),
    async truncateLog() {
      await mutex.runExclusive(() => executeSql('PRAGMA wal_checkpoint(TRUNCATE)', []));
    },
  };

  // A migration that rebuilds a table drops the old one, which would cascade to its child rows.
  // SQLite ignores this pragma inside a transaction.
  await executeSql('PRAGMA foreign_keys = OFF', []);
  await applyMigrations(database, migrations);
  await executeSql('PRAGMA foreign_keys = ON', []);
  return database;
}
