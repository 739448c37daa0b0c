import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar date of `date` in the phone's time zone, as `yyyy-MM-dd`. */
export function formatLocalDate(date: Date | number): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(localDate), dayCount));
}

/** Returns the number of calendar days from `startDate` to `endDate`; negative if that is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
