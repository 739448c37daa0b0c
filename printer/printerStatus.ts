import type { PrinterFault, PrinterStatus } from '@/types/printer';

const MIN_BATTERY_PERCENT = 5;
const BATTERY_WARNING_PERCENT = 20;

export const UNKNOWN_STATUS: PrinterStatus = {
  batteryPercent: null,
  isPaperOut: null,
  isBatteryLow: false,
  isCoverOpen: false,
  isOverheated: false,
  isBusy: false,
};

function isBatteryBelow({ batteryPercent }: PrinterStatus, thresholdPercent: number): boolean {
  return batteryPercent !== null && batteryPercent < thresholdPercent;
}

/** Returns the condition that prevents printing, if there is one. */
export function getFault(status: PrinterStatus): PrinterFault | null {
  if (status.isPaperOut) return 'outOfPaper';
  if (status.isCoverOpen) return 'coverOpen';
  if (status.isOverheated) return 'overheated';
  if (isBatteryBelow(status, MIN_BATTERY_PERCENT)) return 'lowBattery';
  return null;
}

export function hasBatteryWarning(status: PrinterStatus): boolean {
  return status.isBatteryLow || isBatteryBelow(status, BATTERY_WARNING_PERCENT);
}

/** Whether the printer has stopped printing its buffered rows. A low battery does not stop it. */
export function isHeadStopped(status: PrinterStatus): boolean {
  return status.isPaperOut === true || status.isCoverOpen || status.isOverheated;
}
