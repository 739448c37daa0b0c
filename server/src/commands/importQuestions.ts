import { importQuestions } from '../import/importQuestions.js';
import { readQuestions } from '../import/readQuestions.js';
import { resolveArgumentPath, runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (database) => {
  const paths = process.argv.slice(2).map(resolveArgumentPath);
  const { questionCount } = await importQuestions(database, readQuestions(paths));
  console.log(`Imported ${questionCount} questions.`);
});
