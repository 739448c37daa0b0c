import { listMonthWeeks, listWeekdayNames, type WeekStart } from './calendarDates';

function listDayNumbers(date: Date, weekStart: WeekStart) {
  return listMonthWeeks(date, weekStart).map((days) => days.map((day) => day?.getDate() ?? 0));
}

test.each([
  ['monday', [0, 0, 0, 0, 0, 0, 1]],
  ['sunday', [1, 2, 3, 4, 5, 6, 7]],
] as const)(
  'Sunday 1 August is in its column when the week starts on %s',
  (weekStart, expectedWeek) => {
    expect(listDayNumbers(new Date(2027, 7, 15), weekStart)[0]).toEqual(expectedWeek);
  },
);

test('February of a leap year ends on the 29th', () => {
  expect(listDayNumbers(new Date(2028, 1, 1), 'monday').at(-1)).toEqual([28, 29, 0, 0, 0, 0, 0]);
});

test('weekday names follow the language and the start of the week', () => {
  expect(listWeekdayNames('narrowWeekday', 'zh-Hans', 'sunday').join('')).toBe('日一二三四五六');
});
