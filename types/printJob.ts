import type { MonoBitmap } from './bitmap';
import type { Density, SourceType } from './print';
import type { PrinterErrorCode } from './printer';

export type PrintJobStatus = 'queued' | 'sending' | 'done' | 'failed' | 'cancelled';

/** `appTerminated` marks a job that was sending when the app's process ended. */
export type PrintJobError = PrinterErrorCode | 'appTerminated';

export interface PrintJob {
  /** Ascends in queue order. */
  id: number;
  title: string;
  sourceType: SourceType;
  /** The position of this job among the jobs of its request. */
  partIndex: number;
  partCount: number;
  widthPx: number;
  heightPx: number;
  density: Density;
  copyCount: number;
  completedCopyCount: number;
  /** Disconnections during the current copy. */
  disconnectCount: number;
  status: PrintJobStatus;
  error: PrintJobError | null;
  /** Whether the printer confirmed every completed copy. */
  isConfirmed: boolean;
  createdAt: number;
  updatedAt: number;
}

/** Each bitmap becomes one job. */
export interface PrintJobRequest {
  title: string;
  sourceType: SourceType;
  bitmaps: MonoBitmap[];
  density: Density;
  copyCount: number;
}
