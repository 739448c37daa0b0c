import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { getFault } from '@/printer/printerStatus';
import { refreshPrinter, selectReconnectTarget } from '@/redux/printerThunks';
import { selectPendingJobs } from '@/redux/printQueueSlice';
import type { RootState } from '@/redux/rootReducer';

const POLL_INTERVAL_MS = 3000;
const KEEP_AWAKE_TAG = 'printing';

/** Some printers do not announce that a fault has cleared, and none announces its return. */
function selectShouldPoll(state: RootState): boolean {
  const { status } = state.printer;
  if (status) return getFault(status) !== null;
  return selectReconnectTarget(state) !== undefined && selectPendingJobs(state).length > 0;
}

/** Keeps the connection and its status current, and the screen on during a job. Renders nothing. */
export default function PrinterMonitor() {
  const dispatch = useAppDispatch();
  const shouldPoll = useAppSelector(selectShouldPoll);
  const isSending = useAppSelector((state) => state.printQueue.activeJobId !== null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(refreshPrinter());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!shouldPoll) return;
    const intervalId = setInterval(() => void dispatch(refreshPrinter()), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [dispatch, shouldPoll]);

  // A job lowers the battery level, and cancelling one closes some printers' connections.
  useEffect(() => {
    if (!isSending) void dispatch(refreshPrinter());
  }, [dispatch, isSending]);

  // Timers stop while the screen is locked. A refused wake lock does not affect the job.
  useEffect(() => {
    if (!isSending) return;
    void Promise.allSettled([activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
    return () => void Promise.allSettled([deactivateKeepAwake(KEEP_AWAKE_TAG)]);
  }, [isSending]);

  return null;
}
