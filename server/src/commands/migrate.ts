import { migrateDatabase } from '../db/migrateDatabase.js';
import { runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (database) => {
  await migrateDatabase(database);
  console.log('The database schema is up to date.');
});
