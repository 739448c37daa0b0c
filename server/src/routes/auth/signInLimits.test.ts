import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { readError, setUpServer, startServer } from '../../../test/harness.js';
import { createUniqueEmail, type TestServer } from '../../../test/TestServer.js';
import { DEFAULT_CODE_RATE_LIMIT_PER_IP_PER_HOUR } from '../../config.js';
import { rateLimitCounters, signInCodes } from '../../db/schema/accounts.js';

const DAY_SECONDS = 24 * 60 * 60;

const server = setUpServer();

beforeEach(async () => {
  await server.database.delete(rateLimitCounters);
});

function submitWrongCodes(email: string, code: string, attemptCount: number): Promise<Response[]> {
  const wrongCode = code === '000000' ? '111111' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => server.verifyCode(email, wrongCode)),
  );
}

describe('attempts', () => {
  it.each([
    { failureCount: 4, expectedStatus: 200 },
    { failureCount: 5, expectedStatus: 400 },
  ])(
    'returns $expectedStatus for the right code after $failureCount failures',
    async ({ failureCount, expectedStatus }) => {
      const email = createUniqueEmail();
      const code = await server.requestCode(email);
      await submitWrongCodes(email, code, failureCount);

      expect((await server.verifyCode(email, code)).status).toBe(expectedStatus);
    },
  );

  it('evaluates only 5 of many concurrent attempts', async () => {
    const email = createUniqueEmail();
    await submitWrongCodes(email, await server.requestCode(email), 30);

    const rows = await server.database
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email));

    expect(rows).toMatchObject([{ failedAttemptCount: 5 }]);
  });
});

describe('after 20 failures across resends', () => {
  let email: string;
  let code: string;

  beforeEach(async () => {
    email = createUniqueEmail();
    for (let codeIndex = 0; codeIndex < 5; codeIndex++) {
      code = await server.requestCode(email);
      await submitWrongCodes(email, code, 4);
      server.clock.advanceSeconds(60);
    }
  });

  it('refuses even the right code until 24 hours after the first failure', async () => {
    const response = await server.verifyCode(email, code);

    expect(await readError(response)).toEqual({ status: 429, code: 'rate_limited' });
    expect(response.headers.get('Retry-After')).toBe(String(DAY_SECONDS - 300));
  });

  it('sends no further code', async () => {
    server.clock.advanceSeconds(2 * 60 * 60);

    expect((await server.postJson('/auth/code', { email })).status).toBe(429);
  });

  it('allows sign-in on the next day', async () => {
    server.clock.advanceSeconds(DAY_SECONDS);

    expect((await server.verifyCode(email, await server.requestCode(email))).status).toBe(200);
  });
});

describe('codes per address', () => {
  it('refuses a second code within 60 s and says how long to wait', async () => {
    const email = createUniqueEmail();
    await server.requestCode(email);
    server.clock.advanceSeconds(45);

    const response = await server.postJson('/auth/code', { email: email.toUpperCase() });

    expect(await readError(response)).toEqual({ status: 429, code: 'rate_limited' });
    expect(response.headers.get('Retry-After')).toBe('15');
  });

  it('sends one code when two instances receive concurrent requests', async () => {
    const secondServer = await startServer(server.database, { clock: server.clock });
    const email = createUniqueEmail();

    const responses = await Promise.all(
      [server, secondServer, server, secondServer].map((instance) =>
        instance.postJson('/auth/code', { email }),
      ),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([204, 429, 429, 429]);
  });

  it('refuses a sixth code in an hour', async () => {
    const email = createUniqueEmail();
    for (let codeIndex = 0; codeIndex < 5; codeIndex++) {
      await server.requestCode(email);
      server.clock.advanceSeconds(60);
    }

    const response = await server.postJson('/auth/code', { email });

    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '3300']);
  });

  it('does not count refused requests', async () => {
    const email = createUniqueEmail();
    for (let requestIndex = 0; requestIndex < 10; requestIndex++) {
      await server.postJson('/auth/code', { email });
    }
    server.clock.advanceSeconds(60);

    expect((await server.postJson('/auth/code', { email })).status).toBe(204);
  });
});

describe('requests per IP address', () => {
  async function getStatuses(instance: TestServer, forwardedForValues: string[]) {
    const statuses = [];
    for (const forwardedFor of forwardedForValues) {
      const headers = { 'X-Forwarded-For': forwardedFor };
      const response = await instance.postJson(
        '/auth/code',
        { email: createUniqueEmail() },
        headers,
      );
      statuses.push(response.status);
    }
    return statuses;
  }

  const startLimitedServer = (trustedProxyCount: number) =>
    startServer(server.database, { config: { codeRateLimitPerIpPerHour: 1, trustedProxyCount } });

  it('by default admits a class of 60 in which everyone needs a second code', async () => {
    const instance = await startServer(server.database, {
      config: { codeRateLimitPerIpPerHour: DEFAULT_CODE_RATE_LIMIT_PER_IP_PER_HOUR },
    });
    const emails = Array.from({ length: 60 }, createUniqueEmail);
    await Promise.all(emails.map((email) => instance.requestCode(email)));
    instance.clock.advanceSeconds(60);

    const tokens = await Promise.all(emails.map((email) => instance.signIn(email)));

    expect(new Set(tokens).size).toBe(60);
  });

  it('ignores X-Forwarded-For unless a proxy is configured', async () => {
    const instance = await startLimitedServer(0);

    expect(await getStatuses(instance, ['192.0.2.1', '192.0.2.2'])).toEqual([204, 429]);
  });

  it('uses only the X-Forwarded-For entry that the configured proxy appended', async () => {
    const instance = await startLimitedServer(1);
    const forwardedForValues = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];

    expect(await getStatuses(instance, forwardedForValues)).toEqual([204, 204, 429]);
  });

  it('counts an IPv6 /64 prefix as one client', async () => {
    const instance = await startLimitedServer(1);
    const forwardedForValues = ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1'];

    expect(await getStatuses(instance, forwardedForValues)).toEqual([204, 429, 204]);
  });

  it('limits attempts across addresses', async () => {
    const instance = await startLimitedServer(0);

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => instance.verifyCode(createUniqueEmail(), '123456')),
    );

    expect(responses.filter((response) => response.status === 429)).toHaveLength(1);
  });
});
