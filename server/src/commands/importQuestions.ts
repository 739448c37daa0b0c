import { parseArgs } from 'node:util';
import { QUESTION_FORMATS } from '../import/formats/index.js';
import { importQuestions } from '../import/importQuestions.js';
import type { ImportedQuestion } from '../import/questionRecord.js';
import { readQuestions } from '../import/readQuestions.js';
import { resolveArgumentPath, runDatabaseCommand } from './runCommand.js';

const PROGRESS_INTERVAL_QUESTION_COUNT = 5_000;
const USAGE =
  `Usage: npm run import:questions -- [--format ${[...QUESTION_FORMATS.keys()].join('|')}] ` +
  '[--encoding <name>] <file or directory>...';

async function* reportProgress(questions: AsyncIterable<ImportedQuestion>) {
  let questionCount = 0;
  for await (const question of questions) {
    yield question;
    questionCount += 1;
    if (questionCount % PROGRESS_INTERVAL_QUESTION_COUNT === 0) {
      console.log(`Read ${questionCount} questions...`);
    }
  }
  console.log(`Read ${questionCount} questions. Updating the bank and its search index...`);
}

await runDatabaseCommand(async (database) => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { format: { type: 'string' }, encoding: { type: 'string' } },
  });
  const format = QUESTION_FORMATS.get(values.format?.toLowerCase() ?? '');
  if (values.format && !format) throw new Error(`Unknown --format "${values.format}"\n${USAGE}`);
  if (positionals.length === 0) throw new Error(USAGE);

  const inputPaths = positionals.map(resolveArgumentPath);
  const questions = readQuestions(inputPaths, { format, encoding: values.encoding });
  const summary = await importQuestions(database, reportProgress(questions));
  const { questionCount, insertedCount, updatedCount } = summary;
  console.log(
    `Imported ${questionCount} questions: ${insertedCount} new, ${updatedCount} updated, ` +
      `${questionCount - insertedCount - updatedCount} unchanged.`,
  );
});
