import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { readError, setUpServer, startServer } from '../test/harness.js';
import { createUniqueEmail } from '../test/TestServer.js';
import { errorSchema } from './errors.js';

const server = setUpServer();

describe('error responses', () => {
  it('reports an unknown route', async () => {
    const response = await server.sendRequest('/dev/sign-in-code');

    expect(await readError(response)).toEqual({ status: 404, code: 'not_found' });
  });

  it.each([
    { contentType: 'application/json', body: '{"email":' },
    { contentType: 'application/json', body: 'null' },
    { contentType: 'text/plain', body: 'student@example.com' },
  ])('rejects the $contentType body $body', async ({ contentType, body }) => {
    const headers = { 'Content-Type': contentType };

    const response = await server.sendRequest('/auth/code', { method: 'POST', headers, body });

    expect(await readError(response)).toEqual({ status: 400, code: 'invalid_request' });
  });

  it('rejects an oversized body', async () => {
    const response = await server.postJson('/auth/code', { email: 'x'.repeat(5000) });

    expect(await readError(response)).toEqual({ status: 413, code: 'payload_too_large' });
  });

  it('hides the message of an unexpected error', async () => {
    const getCurrentTime = () => {
      throw new Error('private detail');
    };
    const failingServer = await startServer(server.database, { clock: { getCurrentTime } });

    const response = await failingServer.postJson('/auth/code', { email: createUniqueEmail() });

    expect(await response.json()).toMatchObject({
      error: { code: 'internal_error', message: 'Internal server error' },
    });
  });

  it('uses one request id in the body, the header and the log', async () => {
    const response = await server.sendRequest('/unknown');

    const { requestId } = errorSchema.parse(await response.json()).error;
    expect(response.headers.get('X-Request-Id')).toBe(requestId);
    expect(server.logLines.at(-1)).toContain(requestId);
  });
});

describe('logs', () => {
  it('contain no email, code, token or search text', async () => {
    const instance = await startServer(server.database);
    const email = createUniqueEmail();
    const token = await instance.signIn(email);
    await instance.sendRequest('/questions/search?q=trapezoid', { token });

    const code = instance.mailer.latestCodeByEmail.get(email) ?? '';
    expect(instance.logLines).toHaveLength(3);
    expect(instance.logLines.join()).not.toMatch(
      new RegExp(`${email}|\\b${code}\\b|${token}|trapezoid`),
    );
  });

  it('omit the parameters of a failed query', async () => {
    const error = await server.database
      .execute(sql`select ${'trapezoid'}::text from missing_table`)
      .catch((queryError: unknown) => queryError);

    server.dependencies.logger.error({ error }, 'request failed');

    expect(server.logLines.at(-1)).toContain('missing_table');
    expect(server.logLines.at(-1)).not.toContain('trapezoid');
  });
});
