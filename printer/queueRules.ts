import type { PrintJob, PrintJobError, PrintJobStatus } from '@/types/printJob';

export const FINISHED_STATUSES: PrintJobStatus[] = ['done', 'cancelled'];
export const MAX_HISTORY_JOB_COUNT = 100;

/** Without a limit, a printer that always resets at the same row would use up its roll. */
const MAX_DISCONNECT_COUNT = 3;

export type JobEvent =
  | { type: 'start' | 'retry' | 'cancel' }
  | { type: 'completeCopy'; isConfirmed: boolean }
  | { type: 'fail'; error: PrintJobError };

export function isFinished(job: PrintJob): boolean {
  return FINISHED_STATUSES.includes(job.status);
}

/** Returns the fields that `event` changes; none if it does not apply to the job's status. */
export function getJobChanges(job: PrintJob, event: JobEvent): Partial<PrintJob> {
  switch (event.type) {
    case 'start':
      return job.status === 'queued' ? { status: 'sending' } : {};
    case 'retry':
      return isFinished(job) ? {} : { status: 'queued', error: null, disconnectCount: 0 };
    case 'cancel':
      return isFinished(job) ? {} : { status: 'cancelled', error: null };
    case 'completeCopy': {
      const completedCopyCount = job.completedCopyCount + 1;
      return {
        completedCopyCount,
        disconnectCount: 0,
        isConfirmed: event.isConfirmed && (job.completedCopyCount === 0 || job.isConfirmed),
        status: completedCopyCount === job.copyCount ? 'done' : job.status,
      };
    }
    case 'fail': {
      if (job.status !== 'sending') return {};
      const disconnectCount = job.disconnectCount + 1;
      return event.error === 'disconnected' && disconnectCount < MAX_DISCONNECT_COUNT
        ? { status: 'queued', disconnectCount }
        : { status: 'failed', error: event.error };
    }
  }
}
