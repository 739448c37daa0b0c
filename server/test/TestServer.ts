import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { ConsoleMailer } from '../dev/ConsoleMailer.js';
import { createApp } from '../src/app.js';
import type { AppConfig } from '../src/config.js';
import { DocumentConverter } from '../src/conversion/DocumentConverter.js';
import type { Database } from '../src/db/database.js';
import type { AppDependencies } from '../src/dependencies.js';
import { startHttpServer, type HttpServer } from '../src/httpServer.js';
import { createLogger } from '../src/logger.js';
import { FakeClock } from './FakeClock.js';

export type DependencyOverrides = Partial<Omit<AppDependencies, 'config' | 'database'>> & {
  config?: Partial<AppConfig>;
};

export interface RequestOptions extends Omit<RequestInit, 'headers'> {
  token?: string;
  headers?: Record<string, string>;
}

const DEFAULT_CONFIG: AppConfig = {
  authSecret: 'test-secret',
  publicUrl: undefined,
  searchRateLimitPerMinute: 10_000,
  codeRateLimitPerIpPerHour: 10_000,
  trustedProxyCount: 0,
};

export function createUniqueEmail(): string {
  return `student-${randomUUID()}@example.com`;
}

/** The app on a loopback port, with a fake clock, a recording mailer and captured logs. */
export class TestServer {
  readonly clock = new FakeClock();
  readonly mailer = new ConsoleMailer(() => undefined);
  readonly logLines: string[] = [];
  readonly dependencies: AppDependencies;
  private httpServer: HttpServer | undefined;

  constructor(
    readonly database: Database,
    overrides: DependencyOverrides = {},
  ) {
    this.dependencies = {
      database,
      mailer: this.mailer,
      documentConverter: new DocumentConverter(),
      clock: this.clock,
      logger: createLogger('debug', { write: (line) => this.logLines.push(line) }),
      ...overrides,
      config: { ...DEFAULT_CONFIG, ...overrides.config },
    };
  }

  get origin(): string {
    if (!this.httpServer) throw new Error('TestServer.start has not been called');
    return `http://127.0.0.1:${this.httpServer.port}`;
  }

  async start(): Promise<void> {
    const address = { host: '127.0.0.1', port: 0 };
    this.httpServer = await startHttpServer(createApp(this.dependencies), address);
  }

  async stop(): Promise<void> {
    await this.httpServer?.close();
  }

  /** Fetches a path, or an absolute URL that the server returned. */
  sendRequest(path: string, { token, headers, ...init }: RequestOptions = {}): Promise<Response> {
    return fetch(new URL(path, this.origin), {
      ...init,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    });
  }

  postJson(path: string, body: unknown, headers: Record<string, string> = {}): Promise<Response> {
    return this.sendRequest(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  }

  /** Requests a sign-in code and returns the code that was mailed. */
  async requestCode(email: string): Promise<string> {
    const response = await this.postJson('/auth/code', { email });
    const code = this.mailer.latestCodeByEmail.get(email);
    if (!response.ok || !code) throw new Error(`POST /auth/code returned ${response.status}`);
    return code;
  }

  verifyCode(email: string, code: string): Promise<Response> {
    return this.postJson('/auth/verify', { email, code });
  }

  /** Signs in, by default as a new user, and returns the token. */
  async signIn(email = createUniqueEmail()): Promise<string> {
    const response = await this.verifyCode(email, await this.requestCode(email));
    return z.object({ token: z.string() }).parse(await response.json()).token;
  }
}
