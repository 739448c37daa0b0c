import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { formatLocalDate } from '@/utils/localDate';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the local date as `yyyy-MM-dd`, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => formatLocalDate(Date.now()));
}
