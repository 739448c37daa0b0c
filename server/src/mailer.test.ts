import { beforeEach, describe, expect, it } from 'vitest';
import { readError, setUpDatabase, startServer } from '../test/harness.js';
import { LoopbackSmtpServer } from '../test/LoopbackSmtpServer.js';
import { createUniqueEmail, type TestServer } from '../test/TestServer.js';
import { createSmtpMailer } from './mailer.js';

const { database } = setUpDatabase();

let smtpServer: LoopbackSmtpServer;
let server: TestServer;
let email: string;

beforeEach(async () => {
  smtpServer = new LoopbackSmtpServer();
  await smtpServer.start();
  const mailer = createSmtpMailer(smtpServer.url, 'Slipwise <sign-in@example.com>');
  server = await startServer(database, { mailer });
  email = createUniqueEmail();
  return () => smtpServer.stop();
});

const requestCode = () => server.postJson('/auth/code', { email });

describe('SMTP delivery', () => {
  it('addresses one message from the configured sender to the user', async () => {
    await requestCode();

    expect(smtpServer.messages).toMatchObject([
      { from: { name: 'Slipwise', address: 'sign-in@example.com' }, to: [{ address: email }] },
    ]);
  });

  it('delivers a code that signs the user in', async () => {
    await requestCode();

    expect((await server.verifyCode(email, smtpServer.getLatestCode())).status).toBe(200);
  });
});

describe('SMTP failure', () => {
  it('reports a rejected recipient', async () => {
    smtpServer.isRejecting = true;

    expect(await readError(await requestCode())).toEqual({ status: 502, code: 'mail_failed' });
  });

  it('reports an unreachable SMTP server', async () => {
    await smtpServer.stop();

    expect(await readError(await requestCode())).toEqual({ status: 502, code: 'mail_failed' });
  });

  it('logs the reason without the address', async () => {
    smtpServer.isRejecting = true;

    await requestCode();

    expect(server.logLines.join()).toContain('Mailbox [email] is unavailable');
  });

  it('allows an immediate retry', async () => {
    smtpServer.isRejecting = true;
    await requestCode();
    smtpServer.isRejecting = false;

    expect((await requestCode()).status).toBe(204);
  });

  it('keeps the previous code valid', async () => {
    await requestCode();
    server.clock.advanceSeconds(60);
    smtpServer.isRejecting = true;

    await requestCode();

    expect((await server.verifyCode(email, smtpServer.getLatestCode())).status).toBe(200);
  });
});
