import { createTestNotebook, getNoonTimestamp } from '@/test/createTestNotebook';

import type { AppDatabase } from './database';
import { getMistakeAnalysis } from './mistakeAnalysis';
import { insertReview } from './reviewLogs';
import { deleteQuestions } from './wrongQuestions';

const TODAY = '2027-01-30';

async function createReviewedNotebook() {
  const database = await createTestNotebook([{}, {}]);
  await insertReview(database, 'q0', 'remembered', getNoonTimestamp('2026-11-01'));
  await insertReview(database, 'q1', 'remembered', getNoonTimestamp('2027-01-27'));
  await insertReview(database, 'q1', 'remembered', getNoonTimestamp('2027-01-28'));
  await insertReview(database, 'q1', 'forgot', getNoonTimestamp(TODAY));
  return database;
}

async function getMasteryValues(database: AppDatabase): Promise<number[]> {
  return (await getMistakeAnalysis(database, TODAY)).masteryHistory.map((day) => day.totalMastery);
}

test('the mastery history follows the reviews of 30 days', async () => {
  const database = await createReviewedNotebook();

  expect(await getMasteryValues(database)).toEqual([...Array<number>(26).fill(1), 2, 3, 3, 1]);
});

test('deleting a question lowers the mastery of past days', async () => {
  const database = await createReviewedNotebook();

  await deleteQuestions(database, ['q1']);

  expect(await getMasteryValues(database)).toEqual(Array<number>(30).fill(1));
});

test('ranks subjects and reasons by their question counts', async () => {
  const database = await createTestNotebook([
    { subject: 'math', reason: 'concept' },
    { subject: 'physics', reason: 'concept', mastery: 5 },
    { subject: 'physics', reason: 'careless' },
  ]);

  expect(await getMistakeAnalysis(database, TODAY)).toMatchObject({
    masteredCount: 1,
    subjectCounts: [
      { category: 'physics', questionCount: 2 },
      { category: 'math', questionCount: 1 },
    ],
    reasonCounts: [
      { category: 'concept', questionCount: 2 },
      { category: 'careless', questionCount: 1 },
    ],
  });
});

test('ranks tags by average mastery, without the mastered ones', async () => {
  const database = await createTestNotebook([
    { tags: ['units', 'fractions'], mastery: 1 },
    { tags: ['fractions'], mastery: 4 },
    { tags: ['tenses'], mastery: 5 },
  ]);

  expect((await getMistakeAnalysis(database, TODAY)).weakestTags).toEqual([
    { tag: 'units', averageMastery: 1 },
    { tag: 'fractions', averageMastery: 2.5 },
  ]);
});
