import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { setUpDatabase } from '../../test/harness.js';
import { writeTemporaryFiles } from '../../test/temporaryFiles.js';

const { url } = setUpDatabase();

async function importCsvRow(row: string) {
  const directory = await writeTemporaryFiles({ 'bank.csv': `subject,grade,stem,answer\n${row}` });
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'src/commands/importQuestions.ts', 'bank.csv'],
    { env: { ...process.env, DATABASE_URL: url, INIT_CWD: directory }, encoding: 'utf8' },
  );
}

it('imports a path relative to the directory in which npm ran', async () => {
  const { stdout } = await importCsvRow('math,3,6×7=?,42');

  expect(stdout).toContain('1 new, 0 updated, 0 unchanged');
});

it('exits with 1 and explains an invalid row', async () => {
  const { status, stderr } = await importCsvRow('math,3,6×7=?,');

  expect(status).toBe(1);
  expect(stderr).toContain('bank.csv, line 2: answer: required but missing\nNothing was imported.');
});
