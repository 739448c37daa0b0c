import { useEffect, useState } from 'react';

import { useDraft } from '@/hooks/useDraft';
import { useServices } from '@/hooks/useServices';

/** The server refuses a second code for one address within this interval. */
const RESEND_INTERVAL_MS = 60_000;

const NO_REQUEST = { email: '', requestedAt: 0 };

/** The latest code request. It is kept as a draft, since the user leaves the app to read the email. */
export function useCodeRequest() {
  const { bankApi } = useServices();
  const { draft: request, updateDraft, resetDraft } = useDraft('signIn', NO_REQUEST);
  const [currentTime, setCurrentTime] = useState(() => Date.now());

  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);

  const resendDelaySeconds = Math.max(
    0,
    Math.ceil((request.requestedAt + RESEND_INTERVAL_MS - currentTime) / 1000),
  );

  async function requestCode(email: string): Promise<void> {
    const hasRecentCode = email === request.email && resendDelaySeconds > 0;
    if (hasRecentCode) return;
    await bankApi.requestCode(email);
    const requestedAt = Date.now();
    updateDraft({ email, requestedAt });
    setCurrentTime(requestedAt);
  }

  return { email: request.email, resendDelaySeconds, requestCode, clearRequest: resetDraft };
}
