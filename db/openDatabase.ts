import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase, type AppDatabase, type SqlValue } from './database';
import migrationBundle from './migrations/migrations';

/** Opens the app's SQLite file and brings its schema up to date. */
export async function openDatabase(): Promise<AppDatabase> {
  const connection = await openDatabaseAsync('slipwise.db');

  async function executeSql(sql: string, params: SqlValue[]): Promise<SqlValue[][]> {
    const statement = await connection.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  }

  return createDatabase(executeSql, Object.values<string>(migrationBundle.migrations));
}
