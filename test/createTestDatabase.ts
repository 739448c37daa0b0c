import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

import { createDatabase, type AppDatabase, type ExecuteSql } from '@/db/database';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../db/migrations');

/** Opens an empty in-memory SQLite database. */
export async function openMemoryConnection(): Promise<ExecuteSql> {
  const { Database } = await initSqlJs();
  const connection = new Database();
  return (sql, params) =>
    new Promise((resolve) => resolve(connection.exec(sql, params).at(0)?.values ?? []));
}

/** Creates an in-memory database with the app's schema, in Jest or in a script. */
export async function createTestDatabase(): Promise<AppDatabase> {
  const migrations = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
  return createDatabase(await openMemoryConnection(), migrations);
}
