import { spawnSync } from 'node:child_process';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setUpDatabase } from '../test/harness.js';
import { LoopbackSmtpServer } from '../test/LoopbackSmtpServer.js';
import { ServerProcess } from '../test/ServerProcess.js';
import { rateLimitCounters } from './db/schema/accounts.js';

const { database, url } = setUpDatabase();

async function startProcess() {
  const smtpServer = new LoopbackSmtpServer();
  await smtpServer.start();
  const serverProcess = await ServerProcess.start({ DATABASE_URL: url, SMTP_URL: smtpServer.url });
  onTestFinished(async () => {
    await Promise.all([serverProcess.stop(), smtpServer.stop()]);
  });
  return { smtpServer, serverProcess };
}

describe('the production entry point', () => {
  it('exits with 1 and names the variable when the configuration is invalid', () => {
    const result = spawnSync(process.execPath, ['--import', 'tsx', 'src/index.ts'], { env: {} });

    expect(result.status).toBe(1);
    expect(result.stderr.toString()).toContain('AUTH_SECRET: required but not set');
  });

  it('purges expired rows', async () => {
    await database.delete(rateLimitCounters);
    const expiredCounter = { key: 'expired', eventCount: 1, expiresAt: new Date(0) };
    await database.insert(rateLimitCounters).values(expiredCounter);

    await startProcess();

    await expect.poll(() => database.$count(rateLimitCounters), { timeout: 30_000 }).toBe(0);
  });

  it('signs a user in through SMTP', async () => {
    const { smtpServer, serverProcess } = await startProcess();
    const email = 'student@example.com';
    await serverProcess.postJson('/auth/code', { email });
    const code = smtpServer.getLatestCode();

    expect((await serverProcess.postJson('/auth/verify', { email, code })).status).toBe(200);
  });

  it('exits with 0 on SIGTERM', async () => {
    const { serverProcess } = await startProcess();
    await fetch(`${serverProcess.origin}/health`);

    expect(await serverProcess.stop()).toBe(0);
  });
});
