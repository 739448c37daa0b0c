import { restoreTimeZone, setTimeZone } from '@/test/timeZone';
import { formatLocalDate } from '@/utils/localDate';

import { scheduleReview } from './reviewSchedule';

afterEach(restoreTimeZone);

test.each([
  [0, 1, '2027-01-02'],
  [1, 2, '2027-01-03'],
  [2, 3, '2027-01-05'],
  [3, 4, '2027-01-08'],
  [4, 5, '2027-01-16'],
  [5, 5, '2027-01-31'],
])(
  'remembered at mastery %i gives mastery %i, due %s',
  (previousMastery, mastery, nextReviewAt) => {
    expect(scheduleReview(previousMastery, 'remembered', '2027-01-01')).toEqual({
      mastery,
      nextReviewAt,
    });
  },
);

test('forgot resets the mastery and is due the next day', () => {
  expect(scheduleReview(5, 'forgot', '2027-12-31')).toEqual({
    mastery: 0,
    nextReviewAt: '2028-01-01',
  });
});

test.each([
  ['a second before midnight', 'Asia/Shanghai', '2027-01-08T23:59:59+08:00', '2027-01-09'],
  ['at midnight', 'Asia/Shanghai', '2027-01-09T00:00:00+08:00', '2027-01-10'],
  ['before a 23-hour day', 'America/New_York', '2027-03-13T23:30:00-05:00', '2027-03-14'],
  ['early on a 25-hour day', 'America/New_York', '2027-11-07T00:30:00-04:00', '2027-11-08'],
  [
    'before a day that skips midnight',
    'America/Sao_Paulo',
    '2018-11-03T23:30:00-03:00',
    '2018-11-04',
  ],
])(
  'a review %s is next due on the following calendar date',
  (_, timeZone, instant, expectedDate) => {
    setTimeZone(timeZone);

    const today = formatLocalDate(Date.parse(instant));

    expect(scheduleReview(0, 'remembered', today).nextReviewAt).toBe(expectedDate);
  },
);
