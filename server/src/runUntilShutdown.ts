import { purgeExpiredRows } from './db/purgeExpiredRows.js';
import type { AppDependencies } from './dependencies.js';
import type { HttpServer } from './httpServer.js';

const PURGE_INTERVAL_MS = 10 * 60 * 1000;

/** Purges expired rows periodically. On SIGINT or SIGTERM, drains requests and disconnects. */
export async function runUntilShutdown(
  server: HttpServer,
  { database, clock, logger }: AppDependencies,
): Promise<void> {
  const startPurge = () => {
    purgeExpiredRows(database, clock.getCurrentTime()).catch((error: unknown) => {
      logger.error({ error }, 'purge of expired rows failed');
    });
  };
  startPurge();
  const purgeTimer = setInterval(startPurge, PURGE_INTERVAL_MS);

  // The listeners stay registered: npm forwards a signal that the terminal has already delivered.
  const signal = await new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  logger.info({ signal }, 'shutting down');
  clearInterval(purgeTimer);
  await server.close();
  await database.$client.end();
}
