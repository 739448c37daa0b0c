import type { Database } from './database.js';
import { isDatabaseUnavailable } from './databaseErrors.js';
import { sessions } from './schema/accounts.js';

/**
 * Throws if the credentials are wrong, or if the database or its schema does not exist. An
 * unreachable database passes, because the server recovers by itself when it returns.
 */
export async function verifyDatabase(database: Database): Promise<void> {
  try {
    await database.select().from(sessions).limit(0);
  } catch (error) {
    if (!isDatabaseUnavailable(error)) throw error;
  }
}
