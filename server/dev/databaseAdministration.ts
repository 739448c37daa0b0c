import { userInfo } from 'node:os';
import pg from 'pg';
import { getErrorCode, getErrorMessage } from '../src/db/databaseErrors.js';

const UNDEFINED_DATABASE_SQLSTATE = '3D000';

export function getDevDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432/slipwise');
  // The same default as psql. node-postgres would read $USER, which containers do not set.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs a statement about the database at `databaseUrl` from the server's `postgres` database. */
export async function administerDatabase(
  databaseUrl: string,
  buildStatement: (quotedDatabaseName: string) => string,
): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const statement = buildStatement(pg.escapeIdentifier(databaseName));
  await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (getErrorCode(error) !== UNDEFINED_DATABASE_SQLSTATE) {
      throw new Error(
        `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${getErrorMessage(error)}). ` +
          'Start it, or set DATABASE_URL to postgres://user:password@host:5432/slipwise.',
        { cause: error },
      );
    }
    await administerDatabase(
      databaseUrl,
      (name) => `create database ${name} encoding 'UTF8' template template0`,
    );
  }
}
