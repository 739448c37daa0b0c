import type { HttpBindings } from '@hono/node-server';
import type { Logger } from 'pino';
import type { AppConfig } from './config.js';
import type { DocumentConverter } from './conversion/DocumentConverter.js';
import type { Database } from './db/database.js';
import type { Mailer } from './mailer.js';

export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

/** What an entry point passes to `createApp`. Handlers read it from `context.var.dependencies`. */
export interface AppDependencies {
  config: AppConfig;
  database: Database;
  mailer: Mailer;
  documentConverter: DocumentConverter;
  clock: Clock;
  logger: Logger;
}

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: { dependencies: AppDependencies; requestId: string };
}
