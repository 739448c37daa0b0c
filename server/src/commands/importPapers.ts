import { importPapers } from '../papers/importPapers.js';
import { resolveArgumentPath, runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (database) => {
  const [manifestPath, ...otherArguments] = process.argv.slice(2);
  if (!manifestPath || otherArguments.length > 0) {
    throw new Error('Usage: npm run import:papers -- <manifestPath>');
  }
  const paperCount = await importPapers(database, resolveArgumentPath(manifestPath));
  console.log(`Imported ${paperCount} papers.`);
});
