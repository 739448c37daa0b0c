export const MIN_DAILY_QUOTA = 5;
export const MAX_DAILY_QUOTA = 50;
export const DEFAULT_DAILY_QUOTA = 10;

/** The local date (yyyy-MM-dd) on which each learned term of one book was marked. */
export type LearnedDates = ReadonlyMap<string, string>;

export function getDefaultBookId(grade: number): string {
  if (grade <= 6) return 'primary';
  return grade <= 9 ? 'zhongkao' : 'gaokao';
}

/**
 * Returns the first `dailyQuota` terms that were not learned before `today`. Marking or unmarking a
 * term therefore never changes the day's list, and unlearned terms carry over to the next day.
 * A term learned today stays in the list when `dailyQuota` is lowered.
 */
export function getDailyTerms(
  bookTerms: string[],
  learnedDates: LearnedDates,
  dailyQuota: number,
  today: string,
): string[] {
  return bookTerms
    .filter((term) => (learnedDates.get(term) ?? today) >= today)
    .filter((term, index) => index < dailyQuota || learnedDates.has(term));
}
