import { createApp } from './app.js';
import { runCommand } from './commands/runCommand.js';
import { loadConfig } from './config.js';
import { DocumentConverter } from './conversion/DocumentConverter.js';
import { openDatabase, REQUEST_TIMEOUTS } from './db/database.js';
import { verifyDatabase } from './db/verifyDatabase.js';
import { systemClock, type AppDependencies } from './dependencies.js';
import { startHttpServer } from './httpServer.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';
import { runUntilShutdown } from './runUntilShutdown.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const poolConfig = { ...REQUEST_TIMEOUTS, max: config.databasePoolSize };
  const dependencies: AppDependencies = {
    config,
    database: openDatabase(config.databaseUrl, poolConfig),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    documentConverter: new DocumentConverter(config.libreOfficePath),
    clock: systemClock,
    logger: createLogger(config.logLevel),
  };
  await verifyDatabase(dependencies.database);
  const server = await startHttpServer(createApp(dependencies), config);
  dependencies.logger.info({ host: config.host, port: server.port }, 'listening');
  await runUntilShutdown(server, dependencies);
});
