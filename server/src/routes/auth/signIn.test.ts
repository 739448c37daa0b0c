import { describe, expect, it } from 'vitest';
import { readError, setUpServer, startServer } from '../../../test/harness.js';
import { createUniqueEmail } from '../../../test/TestServer.js';
import { rateLimitCounters, signInCodes } from '../../db/schema/accounts.js';

const server = setUpServer();

async function signInAndReadUser(email: string): Promise<unknown> {
  const response = await server.verifyCode(email, await server.requestCode(email));
  return ((await response.json()) as { user: unknown }).user;
}

describe('POST /auth/code', () => {
  it('mails a six-digit code', async () => {
    expect(await server.requestCode(createUniqueEmail())).toMatch(/^\d{6}$/);
  });

  it.each(['', 'student', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'rejects the email %j',
    async (email) => {
      const response = await server.postJson('/auth/code', { email });

      expect(await readError(response)).toEqual({ status: 400, code: 'invalid_request' });
    },
  );

  it('responds identically for known and unknown addresses', async () => {
    const knownEmail = createUniqueEmail();
    await server.signIn(knownEmail);
    server.clock.advanceSeconds(60);
    const describeResponse = async (email: string) => {
      const response = await server.postJson('/auth/code', { email });
      return [response.status, [...response.headers.keys()], await response.text()];
    };

    expect(await describeResponse(knownEmail)).toEqual(await describeResponse(createUniqueEmail()));
  });

  it('stores only a hash of the code', async () => {
    const code = await server.requestCode(createUniqueEmail());

    const rows = await server.database.select().from(signInCodes);

    expect(rows.map((row) => row.codeHash).join()).not.toContain(code);
  });

  it('stores neither the email nor the IP address in rate limit counters', async () => {
    await server.requestCode(createUniqueEmail());

    const rows = await server.database.select().from(rateLimitCounters);

    expect(JSON.stringify(rows)).not.toMatch(/example\.com|127\.0\.0\.1/);
  });
});

describe('POST /auth/verify', () => {
  it('creates the user at the first sign-in', async () => {
    const email = createUniqueEmail();

    expect(await signInAndReadUser(email)).toEqual({
      uid: expect.any(String) as string,
      email,
      createdAt: server.clock.getCurrentTime().toISOString(),
    });
  });

  it('returns the same user at a later sign-in', async () => {
    const email = createUniqueEmail();
    const user = await signInAndReadUser(email);
    server.clock.advanceSeconds(60);

    expect(await signInAndReadUser(email)).toEqual(user);
  });

  it('ignores the case, width and surrounding spaces of the email', async () => {
    await server.postJson('/auth/code', { email: ' Li.Hua＠Example.COM\u3000' });
    const code = server.mailer.latestCodeByEmail.get('li.hua@example.com') ?? '';

    expect((await server.verifyCode('LI.HUA@example.com ', code)).status).toBe(200);
  });

  it("rejects another address's code", async () => {
    const email = createUniqueEmail();
    await server.requestCode(email);

    const response = await server.verifyCode(email, await server.requestCode(createUniqueEmail()));

    expect(await readError(response)).toEqual({ status: 400, code: 'invalid_code' });
  });

  it.each([
    { ageSeconds: 599, expectedStatus: 200 },
    { ageSeconds: 600, expectedStatus: 400 },
  ])('returns $expectedStatus after $ageSeconds s', async ({ ageSeconds, expectedStatus }) => {
    const email = createUniqueEmail();
    const code = await server.requestCode(email);
    server.clock.advanceSeconds(ageSeconds);

    expect((await server.verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it('rejects a code that a resend replaced', async () => {
    const email = createUniqueEmail();
    const firstCode = await server.requestCode(email);
    server.clock.advanceSeconds(60);
    await server.requestCode(email);

    expect((await server.verifyCode(email, firstCode)).status).toBe(400);
  });

  it('accepts a code once when two instances receive it concurrently', async () => {
    const secondServer = await startServer(server.database, { clock: server.clock });
    const email = createUniqueEmail();
    const code = await server.requestCode(email);

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        (index % 2 === 0 ? server : secondServer).verifyCode(email, code),
      ),
    );

    const statuses = responses.map((response) => response.status).sort();
    expect(statuses).toEqual([200, ...Array<number>(19).fill(400)]);
  });
});
