import { sql } from 'drizzle-orm';

import { openMemoryConnection } from '@/test/createTestDatabase';

import { createDatabase } from './database';

const FIRST_MIGRATION = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);--> statement-breakpoint
  CREATE TABLE children (parent_id INTEGER REFERENCES parents(id) ON DELETE CASCADE);--> statement-breakpoint
  INSERT INTO parents VALUES (1);--> statement-breakpoint
  INSERT INTO children VALUES (1);`;

/** The statements that drizzle-kit generates to alter a column. */
const TABLE_REBUILD_MIGRATION = `
  PRAGMA foreign_keys=OFF;--> statement-breakpoint
  CREATE TABLE new_parents (id INTEGER PRIMARY KEY, name TEXT);--> statement-breakpoint
  INSERT INTO new_parents (id) SELECT id FROM parents;--> statement-breakpoint
  DROP TABLE parents;--> statement-breakpoint
  ALTER TABLE new_parents RENAME TO parents;--> statement-breakpoint
  PRAGMA foreign_keys=ON;`;

async function createMigratedDatabase() {
  const executeSql = await openMemoryConnection();
  return { executeSql, database: await createDatabase(executeSql, [FIRST_MIGRATION]) };
}

test('a migration that rebuilds a parent table keeps the child rows', async () => {
  const { executeSql } = await createMigratedDatabase();

  await createDatabase(executeSql, [FIRST_MIGRATION, TABLE_REBUILD_MIGRATION]);

  expect(await executeSql('SELECT * FROM children JOIN parents ON id = parent_id', [])).toEqual([
    [1, 1, null],
  ]);
});

test('a failed migration leaves the data unchanged', async () => {
  const { executeSql } = await createMigratedDatabase();

  await expect(
    createDatabase(executeSql, [FIRST_MIGRATION, 'DELETE FROM children', 'NOT SQL']),
  ).rejects.toThrow();

  expect(await executeSql('SELECT * FROM children', [])).toEqual([[1]]);
});

test('a database from a later release is refused', async () => {
  const { executeSql } = await createMigratedDatabase();

  await expect(createDatabase(executeSql, [])).rejects.toThrow('user_version 1 exceeds');
});

test('deleting a parent row cascades', async () => {
  const { executeSql, database } = await createMigratedDatabase();

  await database.runTransaction((transaction) => transaction.run(sql`DELETE FROM parents`));

  expect(await executeSql('SELECT * FROM children', [])).toEqual([]);
});

test('a rollback does not affect a concurrent transaction', async () => {
  const { executeSql, database } = await createMigratedDatabase();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.run(sql`INSERT INTO parents VALUES (2)`);
      throw new Error('Injected failure');
    }),
    database.runTransaction((transaction) => transaction.run(sql`INSERT INTO parents VALUES (3)`)),
  ]);

  expect(await executeSql('SELECT id FROM parents', [])).toEqual([[1], [3]]);
});

test('truncateLog runs its checkpoint after the open transaction', async () => {
  const executeSql = jest.fn(await openMemoryConnection());
  const database = await createDatabase(executeSql, [FIRST_MIGRATION]);
  executeSql.mockClear();

  await Promise.all([
    database.runTransaction((transaction) => transaction.run(sql`DELETE FROM parents`)),
    database.truncateLog(),
  ]);

  expect(executeSql.mock.calls.map(([statement]) => statement)).toEqual([
    'begin',
    'DELETE FROM parents',
    'commit',
    'PRAGMA wal_checkpoint(TRUNCATE)',
  ]);
});
