import { createTestNotebook, getNoonTimestamp } from '@/test/createTestNotebook';
import { rejectWrites } from '@/test/rejectWrites';
import { restoreTimeZone, setTimeZone } from '@/test/timeZone';
import { formatLocalDate } from '@/utils/localDate';

import { deleteReview, insertReview, listReviews } from './reviewLogs';
import { getReviewSummary } from './reviewPlan';
import { wrongQuestions } from './schema';
import { getQuestions } from './wrongQuestions';

const NOW = getNoonTimestamp('2027-01-08');

afterEach(restoreTimeZone);

test('a review reschedules its question and is logged', async () => {
  const database = await createTestNotebook([{}]);

  await insertReview(database, 'q0', 'remembered', NOW);

  expect(await getQuestions(database, ['q0'])).toMatchObject([
    { mastery: 1, nextReviewAt: '2027-01-09' },
  ]);
  expect(await listReviews(database, 'q0')).toMatchObject([
    { result: 'remembered', reviewedAt: NOW },
  ]);
});

test('the log is rolled back when the mastery cannot be written', async () => {
  const database = await createTestNotebook([{}]);
  await rejectWrites(database, 'update', wrongQuestions);

  await expect(insertReview(database, 'q0', 'remembered', NOW)).rejects.toThrow();

  expect(await listReviews(database, 'q0')).toEqual([]);
});

test('two concurrent submissions count as one review', async () => {
  const database = await createTestNotebook([{}]);

  await Promise.all(
    [NOW, NOW + 1].map((timestamp) => insertReview(database, 'q0', 'remembered', timestamp)),
  );

  expect(await listReviews(database, 'q0')).toHaveLength(1);
});

test('deleting a review restores the previous schedule', async () => {
  const schedule = { mastery: 4, nextReviewAt: '2027-01-02' };
  const database = await createTestNotebook([schedule]);
  await insertReview(database, 'q0', 'forgot', NOW);
  const [log] = await listReviews(database, 'q0');

  await deleteReview(database, log.id, NOW);

  expect(await getQuestions(database, ['q0'])).toMatchObject([schedule]);
  expect(await listReviews(database, 'q0')).toEqual([]);
});

test('after a time zone change a question becomes due at the new local midnight', async () => {
  const database = await createTestNotebook([{}]);
  const getSummaryAt = (instant: string) =>
    getReviewSummary(database, formatLocalDate(Date.parse(instant)));
  setTimeZone('Asia/Shanghai');
  await insertReview(database, 'q0', 'remembered', Date.parse('2027-01-08T07:00+08:00'));

  setTimeZone('America/Los_Angeles');

  expect(await getSummaryAt('2027-01-08T23:59-08:00')).toMatchObject({
    dueCount: 0,
    reviewedCount: 1,
  });
  expect(await getSummaryAt('2027-01-09T00:00-08:00')).toMatchObject({
    dueCount: 1,
    reviewedCount: 0,
  });
});
