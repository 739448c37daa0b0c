import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A database or a transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

/** Timeouts for request handling, all below the app's 8 s search timeout. */
export const REQUEST_TIMEOUTS: pg.PoolConfig = {
  statement_timeout: 5_000,
  idle_in_transaction_session_timeout: 7_000,
  query_timeout: 7_000,
};

/** Creates a connection pool, which connects on first use. Close it with `$client.end()`. */
export function openDatabase(databaseUrl: string, poolConfig: pg.PoolConfig = {}): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
    options: '-c jit=off',
    ...poolConfig,
  });
  // A lost connection emits 'error', which ends the process unless it has a listener. Its pending
  // queries reject separately, and the pool replaces it, so the event itself needs no handling.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/**
 * Runs `callback` in a transaction. Use this instead of `database.transaction`, which never
 * returns its connection to the pool when BEGIN fails, as it does during a database restart.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle({ client, casing: 'snake_case' }).transaction(callback);
  } finally {
    client.release();
  }
}
