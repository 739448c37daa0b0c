import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { setUpDatabase } from '../../test/harness.js';
import { writeTemporaryFiles } from '../../test/temporaryFiles.js';
import { papers } from '../db/schema/papers.js';
import { seedPapers } from './seedPapers.js';

const { database } = setUpDatabase();

const QUESTION = {
  subject: 'math',
  grade: 2,
  term: 1,
  kind: 'blank',
  stem: '$3+4=$____',
  answer: '7',
  analysis: '',
};

async function seedOneQuestion(): Promise<void> {
  const directory = await writeTemporaryFiles({ 'math.jsonl': JSON.stringify(QUESTION) });
  await seedPapers(database, directory);
}

beforeEach(async () => {
  await database.delete(papers);
});

test('stores a paper of each type', async () => {
  await seedOneQuestion();
  expect(await database.select().from(papers).orderBy(papers.type)).toMatchObject([
    { type: 'unit' },
    { type: 'midterm' },
    { type: 'final', pageCount: 2 },
  ]);
});

test('keeps a paper that the operator replaced', async () => {
  await seedOneQuestion();
  await database.update(papers).set({ title: 'Replaced' }).where(eq(papers.type, 'final'));
  await seedOneQuestion();
  expect(await database.$count(papers, eq(papers.title, 'Replaced'))).toBe(1);
});
