import { sql } from 'drizzle-orm';

import type { AppDatabase } from './database';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/**
 * Applies the `migrations` that the database lacks, all in one transaction, so that a failure
 * leaves the stored data as it was. `user_version` holds the number of applied migrations.
 */
export function applyMigrations(database: AppDatabase, migrations: string[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [[appliedCount]] = await transaction.values<[number]>(sql`PRAGMA user_version`);
    if (appliedCount > migrations.length) {
      throw new Error(
        `Database user_version ${appliedCount} exceeds this release's migration count ${migrations.length}`,
      );
    }
    if (appliedCount === migrations.length) return;

    const statements = migrations
      .slice(appliedCount)
      .flatMap((migration) => migration.split(STATEMENT_SEPARATOR));
    for (const statement of statements) await transaction.run(sql.raw(statement));
    await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
