import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { administerDatabase, createDatabaseIfMissing } from '../../dev/databaseAdministration.js';
import { readError, setUpDatabase, startServer } from '../../test/harness.js';
import { TemporaryDatabase } from '../../test/TemporaryDatabase.js';
import { openDatabase, REQUEST_TIMEOUTS, runTransaction } from './database.js';
import { isDatabaseUnavailable } from './databaseErrors.js';
import { migrateDatabase } from './migrateDatabase.js';
import { users } from './schema/accounts.js';
import { verifyDatabase } from './verifyDatabase.js';

const { database, url } = setUpDatabase();

/** Ends this database's connections and refuses new ones, as a stopped PostgreSQL does. */
async function stopDatabase(): Promise<void> {
  onTestFinished(startDatabase);
  await administerDatabase(url, (name) => `alter database ${name} allow_connections false`);
  await administerDatabase(
    url,
    (name) => `select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where '"' || datname || '"' = '${name}' and backend_type = 'client backend'`,
  );
}

function startDatabase(): Promise<void> {
  return administerDatabase(url, (name) => `alter database ${name} allow_connections true`);
}

describe('a database outage', () => {
  it('fails the health check with 503', async () => {
    const server = await startServer(database);
    await stopDatabase();

    const response = await server.sendRequest('/health');

    expect(await readError(response)).toEqual({ status: 503, code: 'service_unavailable' });
  });

  it('answers a valid token with 503, not 401', async () => {
    const server = await startServer(database);
    const token = await server.signIn();
    await stopDatabase();

    expect((await server.sendRequest('/questions/search?q=angle', { token })).status).toBe(503);
  });

  it('ends without a server restart', async () => {
    const server = await startServer(database);
    const token = await server.signIn();
    await stopDatabase();
    await server.sendRequest('/health');

    await startDatabase();

    expect((await server.sendRequest('/questions/search?q=angle', { token })).status).toBe(200);
  });

  it('does not prevent start-up', async () => {
    await stopDatabase();

    await expect(verifyDatabase(database)).resolves.toBeUndefined();
  });

  it('leaks no connection from an interrupted transaction', async () => {
    const pendingTransaction = runTransaction(database, (transaction) =>
      transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );

    await expect(pendingTransaction).rejects.toSatisfy(isDatabaseUnavailable);
    expect(database.$client.totalCount).toBe(database.$client.idleCount);
  });
});

it('applies the statement timeout to request connections', async () => {
  const requestDatabase = openDatabase(url, REQUEST_TIMEOUTS);
  onTestFinished(() => requestDatabase.$client.end());

  const { rows } = await requestDatabase.execute(sql`show statement_timeout`);

  expect(rows).toEqual([{ statement_timeout: '5s' }]);
});

describe('an empty database', () => {
  async function createEmptyDatabase() {
    const temporaryDatabase = new TemporaryDatabase();
    onTestFinished(() => temporaryDatabase.drop());
    await createDatabaseIfMissing(temporaryDatabase.url);
    return temporaryDatabase.database;
  }

  it('prevents start-up', async () => {
    await expect(verifyDatabase(await createEmptyDatabase())).rejects.toThrow('sessions');
  });

  it('can be migrated by two deployments concurrently', async () => {
    const emptyDatabase = await createEmptyDatabase();

    await Promise.all([migrateDatabase(emptyDatabase), migrateDatabase(emptyDatabase)]);

    expect(await emptyDatabase.$count(users)).toBe(0);
  });
});
