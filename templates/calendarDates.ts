import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

export const WEEK_START_DAYS = { monday: 1, sunday: 0 } as const;
export type WeekStart = keyof typeof WEEK_START_DAYS;

const DATE_FORMATS = {
  fullDate: { year: 'numeric', month: 'short', day: 'numeric' },
  monthAndDay: { month: 'short', day: 'numeric' },
  monthAndYear: { year: 'numeric', month: 'long' },
  month: { month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDate(
  date: Date,
  format: keyof typeof DATE_FORMATS,
  language: string,
): string {
  return date.toLocaleDateString(language, DATE_FORMATS[format]);
}

/** Returns the seven days of the week that contains `date`. */
export function listWeekDays(date: Date, weekStart: WeekStart): Date[] {
  const firstDay = startOfWeek(date, { weekStartsOn: WEEK_START_DAYS[weekStart] });
  return Array.from({ length: 7 }, (_, index) => addDays(firstDay, index));
}

export function listWeekdayNames(
  format: 'shortWeekday' | 'narrowWeekday',
  language: string,
  weekStart: WeekStart = 'monday',
): string[] {
  return listWeekDays(new Date(), weekStart).map((day) => formatDate(day, format, language));
}

/** Returns the weeks of the month that contains `date`, with null for a day of another month. */
export function listMonthWeeks(date: Date, weekStart: WeekStart): (Date | null)[][] {
  const month = { start: startOfMonth(date), end: endOfMonth(date) };
  return eachWeekOfInterval(month, { weekStartsOn: WEEK_START_DAYS[weekStart] }).map((firstDay) =>
    listWeekDays(firstDay, weekStart).map((day) =>
      day.getMonth() === date.getMonth() ? day : null,
    ),
  );
}
