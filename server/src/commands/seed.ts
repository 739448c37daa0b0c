import { seedDatabase } from '../db/seedDatabase.js';
import { runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (database) => {
  await seedDatabase(database);
  console.log('The starter content is up to date.');
});
