import { runCommand } from '../src/commands/runCommand.js';
import { DocumentConverter } from '../src/conversion/DocumentConverter.js';
import { openDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { seedDatabase } from '../src/db/seedDatabase.js';
import { systemClock, type AppDependencies } from '../src/dependencies.js';
import { startHttpServer } from '../src/httpServer.js';
import { createLogger } from '../src/logger.js';
import { runUntilShutdown } from '../src/runUntilShutdown.js';
import { ConsoleMailer } from './ConsoleMailer.js';
import { createDevApp } from './createDevApp.js';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databaseAdministration.js';

await runCommand(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const database = openDatabase(databaseUrl);
  await migrateDatabase(database);
  await seedDatabase(database);

  const mailer = new ConsoleMailer();
  const dependencies: AppDependencies = {
    config: {
      authSecret: 'development-only-secret',
      publicUrl: undefined,
      searchRateLimitPerMinute: 1_000,
      codeRateLimitPerIpPerHour: 10_000,
      trustedProxyCount: 0,
    },
    database,
    mailer,
    documentConverter: new DocumentConverter(process.env.LIBREOFFICE_PATH || undefined),
    clock: systemClock,
    logger: createLogger('warn'),
  };
  // All interfaces by default, so that a phone on the same network can connect.
  const host = process.env.HOST || '0.0.0.0';
  const port = Number(process.env.PORT || 3000);
  const server = await startHttpServer(createDevApp(dependencies, mailer), { host, port });
  console.log(`Slipwise server listening on http://${host}:${server.port}`);
  await runUntilShutdown(server, dependencies);
});
