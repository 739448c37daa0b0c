import type { ReviewResult } from '@/types/mistake';
import { addLocalDays } from '@/utils/localDate';

export const MAX_MASTERY = 5;

/** Indexed by the mastery before the review. */
const INTERVALS_IN_DAYS = [1, 2, 4, 7, 15, 30];

export interface ReviewSchedule {
  mastery: number;
  nextReviewAt: string;
}

export function getIntervalInDays(mastery: number, result: ReviewResult): number {
  return result === 'remembered' ? INTERVALS_IN_DAYS[mastery] : 1;
}

/** Returns the schedule of a question with `mastery` after a review on the local date `today`. */
export function scheduleReview(
  mastery: number,
  result: ReviewResult,
  today: string,
): ReviewSchedule {
  return {
    mastery: result === 'remembered' ? Math.min(mastery + 1, MAX_MASTERY) : 0,
    nextReviewAt: addLocalDays(today, getIntervalInDays(mastery, result)),
  };
}
