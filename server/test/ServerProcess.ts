import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { z } from 'zod';

const listeningLogSchema = z.object({ msg: z.literal('listening'), port: z.number() });

/** The production entry point in a child process, listening on a loopback port. */
export class ServerProcess {
  private constructor(
    readonly child: ChildProcess,
    readonly origin: string,
  ) {}

  static async start(
    environment: Record<'DATABASE_URL' | 'SMTP_URL', string> & Record<string, string>,
  ): Promise<ServerProcess> {
    const child = spawn(process.execPath, ['--import', 'tsx', 'src/index.ts'], {
      cwd: new URL('..', import.meta.url),
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        PGPASSWORD: process.env.PGPASSWORD,
        MAIL_FROM: 'Slipwise <sign-in@example.com>',
        AUTH_SECRET: 'a-test-secret-of-at-least-32-characters',
        PUBLIC_URL: 'https://api.example.com',
        HOST: '127.0.0.1',
        PORT: '0',
        ...environment,
      },
    });
    const port = await new Promise<number>((resolve, reject) => {
      createInterface(child.stdout).once('line', (line) => {
        resolve(listeningLogSchema.parse(JSON.parse(line)).port);
      });
      child.once('exit', (exitCode) => {
        reject(new Error(`The server exited with code ${String(exitCode)} before listening`));
      });
    });
    return new ServerProcess(child, `http://127.0.0.1:${port}`);
  }

  postJson(path: string, body: unknown): Promise<Response> {
    const headers = { 'Content-Type': 'application/json' };
    return fetch(this.origin + path, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  /** Sends SIGTERM and returns the exit code. */
  async stop(): Promise<number | null> {
    if (this.child.kill('SIGTERM')) await once(this.child, 'exit');
    return this.child.exitCode;
  }
}
