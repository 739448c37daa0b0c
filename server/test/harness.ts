import { afterAll, beforeAll, onTestFinished } from 'vitest';
import type { Database } from '../src/db/database.js';
import { errorSchema } from '../src/errors.js';
import { TemporaryDatabase } from './TemporaryDatabase.js';
import { TestServer, type DependencyOverrides } from './TestServer.js';

/** Gives the current test file an empty, migrated database. */
export function setUpDatabase(): TemporaryDatabase {
  const temporaryDatabase = new TemporaryDatabase();
  beforeAll(() => temporaryDatabase.create());
  afterAll(() => temporaryDatabase.drop());
  return temporaryDatabase;
}

/** Gives the current test file a running server on its own database. */
export function setUpServer(overrides?: DependencyOverrides): TestServer {
  const server = new TestServer(setUpDatabase().database, overrides);
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}

/** Starts a server on an existing database for the duration of the current test. */
export async function startServer(
  database: Database,
  overrides?: DependencyOverrides,
): Promise<TestServer> {
  const server = new TestServer(database, overrides);
  await server.start();
  onTestFinished(() => server.stop());
  return server;
}

/** Validates the shape of an error response, and returns its status and error code. */
export async function readError(response: Response): Promise<{ status: number; code: string }> {
  return { status: response.status, code: errorSchema.parse(await response.json()).error.code };
}
