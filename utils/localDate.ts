import { lightFormat } from 'date-fns/lightFormat';

/** Returns the calendar date of `date` in the phone's time zone, as `yyyy-MM-dd`. */
export function formatLocalDate(date: Date | number): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
