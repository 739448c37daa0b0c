import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from './useServices';

const REVIEW_PLAN_HREF = '/?view=review';

function openReviewPlan(): void {
  if (router.canDismiss()) router.dismissTo(REVIEW_PLAN_HREF);
  else router.navigate(REVIEW_PLAN_HREF);
}

/** Opens the review plan when the user taps the daily reminder. */
export function useReminderNavigation(): void {
  const { reminders } = useServices();
  useEffect(() => reminders.subscribeToTaps(openReviewPlan), [reminders]);
}
