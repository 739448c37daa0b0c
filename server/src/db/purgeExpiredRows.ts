import { lte } from 'drizzle-orm';
import type { Database } from './database.js';
import { rateLimitCounters, sessions, signInCodes } from './schema/accounts.js';

export async function purgeExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of [signInCodes, sessions, rateLimitCounters]) {
    await database.delete(table).where(lte(table.expiresAt, now));
  }
}
