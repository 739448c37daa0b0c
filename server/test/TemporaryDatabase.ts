import { randomBytes } from 'node:crypto';
import {
  administerDatabase,
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../dev/databaseAdministration.js';
import { openDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';

/** A uniquely named database on the PostgreSQL server that DATABASE_URL names. */
export class TemporaryDatabase {
  readonly url = replaceDatabaseName(
    getDevDatabaseUrl(),
    `slipwise_test_${randomBytes(8).toString('hex')}`,
  );
  readonly database = openDatabase(this.url, { connectionTimeoutMillis: 30_000 });

  async create(): Promise<void> {
    await createDatabaseIfMissing(this.url);
    await migrateDatabase(this.database);
  }

  async drop(): Promise<void> {
    await this.database.$client.end();
    await administerDatabase(this.url, (name) => `drop database if exists ${name} with (force)`);
  }
}
