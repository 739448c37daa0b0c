import { isAnyOf } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import i18next from 'i18next';

import type { PrinterLink } from '@/printer/PrinterLink';
import type { PrintJob } from '@/types/printJob';
import { showErrorToast, showToast } from '@/utils/toast';

import { resetAppState } from './actions';
import type { AppDispatch } from './createAppThunk';
import type { StartListening } from './listeners';
import { disconnectPrinter, selectIsConnected, setPrinterStatus } from './printerSlice';
import { refreshPrinter } from './printerThunks';
import {
  enqueuePrintJobs,
  loadPrintJobs,
  selectPendingJobs,
  sendPrintJob,
} from './printQueueSlice';
import { retryPrintJob } from './printQueueThunks';
import type { RootState } from './rootReducer';
import { forgetPrinter } from './savedPrintersSlice';

/** Returns the job to send now. A failed job at the head holds the queue. */
function selectNextJob(state: RootState): PrintJob | undefined {
  if (!selectIsConnected(state) || state.printQueue.activeJobId !== null) return undefined;
  const job = selectPendingJobs(state).at(0);
  return job?.status === 'queued' ? job : undefined;
}

function showOutcomeToast({ status, error, isConfirmed }: PrintJob, isQueueEmpty: boolean): void {
  if (status === 'done' && isQueueEmpty) {
    showToast('success', i18next.t(isConfirmed ? 'printer.toasts.printed' : 'printer.toasts.sent'));
  } else if (status === 'failed' || status === 'queued') {
    const reason = i18next.t(`printerErrors.${error ?? 'disconnected'}.reason`);
    showToast('error', i18next.t('printer.toasts.failed', { reason }));
  }
}

export function registerPrinterListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectNextJob(state) !== undefined,
    effect: async (_action, listenerApi) => {
      const job = selectNextJob(listenerApi.getState());
      if (job) await listenerApi.dispatch(sendPrintJob(job)).unwrap().catch(showErrorToast);
    },
  });

  startListening({
    actionCreator: sendPrintJob.fulfilled,
    effect: ({ payload: job }, listenerApi) => {
      if (job) showOutcomeToast(job, selectPendingJobs(listenerApi.getState()).length === 0);
    },
  });

  // A job that cannot start opens the Printer screen, which shows what it is waiting for.
  startListening({
    actionCreator: enqueuePrintJobs.fulfilled,
    effect: ({ payload: jobs }, listenerApi) => {
      if (jobs.length === 0) return;
      const state = listenerApi.getState();
      const isHeld = selectPendingJobs(state)[0].status === 'failed';
      if (selectIsConnected(state) && !isHeld) {
        showToast('info', i18next.t('printer.toasts.started'));
        return;
      }
      showToast('info', i18next.t(isHeld ? 'printer.toasts.held' : 'printer.toasts.waiting'));
      router.navigate('/printer');
    },
  });

  startListening({
    actionCreator: retryPrintJob.pending,
    effect: (_action, listenerApi) => {
      const isConnected = selectIsConnected(listenerApi.getState());
      showToast('info', i18next.t(`printer.toasts.${isConnected ? 'started' : 'waiting'}`));
    },
  });

  startListening({
    matcher: isAnyOf(disconnectPrinter, forgetPrinter, resetAppState),
    effect: (_action, { extra }) => extra.printerLink.disconnectPrinter(),
  });
}

/** Loads the queue, mirrors the link's events in the store, and reconnects to the last printer. */
export async function startPrinting(
  dispatch: AppDispatch,
  printerLink: PrinterLink,
): Promise<void> {
  await dispatch(loadPrintJobs()).unwrap();
  printerLink.subscribeToStatus((status) => dispatch(setPrinterStatus(status)));
  printerLink.subscribeToBluetooth(() => void dispatch(refreshPrinter()));
  void dispatch(refreshPrinter());
}
