import { describe, expect, it } from 'vitest';
import { readError, setUpServer } from '../../../test/harness.js';
import { createUniqueEmail } from '../../../test/TestServer.js';
import { purgeExpiredRows } from '../../db/purgeExpiredRows.js';
import { rateLimitCounters, sessions, signInCodes } from '../../db/schema/accounts.js';

const SESSION_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

const server = setUpServer();

const sendSearch = (token?: string) => server.sendRequest('/questions/search?q=angle', { token });
const signOut = (token: string) => server.sendRequest('/auth/sign-out', { method: 'POST', token });

describe('tokens', () => {
  it.each([undefined, 'unknown-token'])('rejects the token %j', async (token) => {
    expect(await readError(await sendSearch(token))).toEqual({ status: 401, code: 'unauthorized' });
  });

  it.each([
    { ageSeconds: SESSION_LIFETIME_SECONDS - 1, expectedStatus: 200 },
    { ageSeconds: SESSION_LIFETIME_SECONDS, expectedStatus: 401 },
  ])('returns $expectedStatus after $ageSeconds s', async ({ ageSeconds, expectedStatus }) => {
    const token = await server.signIn();
    server.clock.advanceSeconds(ageSeconds);

    expect((await sendSearch(token)).status).toBe(expectedStatus);
  });

  it('stores only a hash of the token', async () => {
    const token = await server.signIn();

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the token', async () => {
    const token = await server.signIn();

    expect((await signOut(token)).status).toBe(204);
    expect((await sendSearch(token)).status).toBe(401);
  });

  it("keeps the user's other devices signed in", async () => {
    const email = createUniqueEmail();
    const tabletToken = await server.signIn(email);
    server.clock.advanceSeconds(60);

    await signOut(await server.signIn(email));

    expect((await sendSearch(tabletToken)).status).toBe(200);
  });
});

describe('purgeExpiredRows', () => {
  it('deletes expired codes, sessions and counters', async () => {
    await server.signIn();
    await server.requestCode(createUniqueEmail());
    server.clock.advanceSeconds(SESSION_LIFETIME_SECONDS);

    await purgeExpiredRows(server.database, server.clock.getCurrentTime());

    const tables = [signInCodes, sessions, rateLimitCounters];
    const rowCounts = await Promise.all(tables.map((table) => server.database.$count(table)));
    expect(rowCounts).toEqual([0, 0, 0]);
  });

  it('keeps an unexpired session', async () => {
    const token = await server.signIn();

    await purgeExpiredRows(server.database, server.clock.getCurrentTime());

    expect((await sendSearch(token)).status).toBe(200);
  });
});
