import { createTestNotebook, getNoonTimestamp } from '@/test/createTestNotebook';

import { insertReview } from './reviewLogs';
import { getReviewPlan, listDueQuestions } from './reviewPlan';

const TODAY = '2027-01-02';

function createScheduledNotebook(dates: string[]) {
  return createTestNotebook(dates.map((nextReviewAt) => ({ nextReviewAt })));
}

test('lists the questions that are due on or before today, oldest first', async () => {
  const database = await createScheduledNotebook([TODAY, '2027-01-03', '2026-12-20', TODAY]);

  const questions = await listDueQuestions(database, TODAY, 10);

  expect(questions.map(({ id }) => id)).toEqual(['q2', 'q0', 'q3']);
});

test('counts the questions of each of the next seven days', async () => {
  const database = await createScheduledNotebook([
    TODAY,
    '2027-01-03',
    '2027-01-03',
    '2027-01-09',
    '2027-01-10',
  ]);

  const { upcomingDays } = await getReviewPlan(database, TODAY);

  expect(upcomingDays.map(({ dueCount }) => dueCount)).toEqual([2, 0, 0, 0, 0, 0, 1]);
});

test.each([
  ['includes today', ['2026-12-31', '2027-01-01', TODAY], 3],
  ['lasts until the end of today', ['2026-12-31', '2027-01-01'], 2],
  ['restarts after a missed day', ['2026-12-31', TODAY], 1],
  ['is zero after a missed yesterday', ['2026-12-30', '2026-12-31'], 0],
])('the streak %s', async (_, reviewDates, streakDayCount) => {
  const database = await createTestNotebook([{}]);
  for (const date of reviewDates)
    await insertReview(database, 'q0', 'forgot', getNoonTimestamp(date));

  expect(await getReviewPlan(database, TODAY)).toMatchObject({ streakDayCount });
});

test('a day with nothing due does not break the streak', async () => {
  const database = await createScheduledNotebook(['2026-12-30']);
  for (const date of ['2026-12-30', '2026-12-31', TODAY])
    await insertReview(database, 'q0', 'remembered', getNoonTimestamp(date));

  expect(await getReviewPlan(database, TODAY)).toMatchObject({ streakDayCount: 3 });
});

test('a review of an earlier day cannot be undone', async () => {
  const database = await createTestNotebook([{}]);
  await insertReview(database, 'q0', 'forgot', getNoonTimestamp('2027-01-01'));

  expect(await getReviewPlan(database, TODAY)).toMatchObject({ undoableLogId: null });
});
