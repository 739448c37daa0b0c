import path from 'node:path';
import { loadDatabaseUrl } from '../config.js';
import { openDatabase, type Database } from '../db/database.js';
import { getErrorCode, getErrorMessage, isDatabaseUnavailable } from '../db/databaseErrors.js';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

function describeFailure(error: unknown): string {
  const message = getErrorMessage(error);
  if (isDatabaseUnavailable(error)) return `Cannot reach PostgreSQL at DATABASE_URL: ${message}`;
  if (getErrorCode(error) === UNDEFINED_TABLE_SQLSTATE) {
    return `${message}. Run "npm run db:migrate" first.`;
  }
  return message;
}

/** Runs an entry point. A failure prints its message without a stack trace and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

/** Runs a command against the database at DATABASE_URL, without a statement timeout. */
export async function runDatabaseCommand(
  command: (database: Database) => Promise<void>,
): Promise<void> {
  await runCommand(async () => {
    const database = openDatabase(loadDatabaseUrl(process.env));
    try {
      await command(database);
    } finally {
      await database.$client.end();
    }
  });
}

/** Resolves a path argument against the directory in which the user ran npm. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
