import type {
  BluetoothProblem,
  PrinterIdentity,
  PrinterStatus,
  ScannedDevice,
} from '@/types/printer';

import type { RasterJob } from './PrinterProtocol';

/** The app's connection to one printer at a time. Operations reject with a `PrinterError`. */
export interface PrinterLink {
  getBluetoothProblem(options: {
    shouldRequestPermission: boolean;
  }): Promise<BluetoothProblem | null>;
  /** Calls `listener` when Bluetooth is switched on or off. Never prompts for permission. */
  subscribeToBluetooth(listener: () => void): () => void;

  /** Reports each named or recognized device, and resolves when the scan ends. */
  scanPrinters(onDevice: (device: ScannedDevice) => void): Promise<void>;
  stopScan(): void;

  /** Replaces the current connection. The result has the family that the probe verified. */
  connectPrinter(printer: PrinterIdentity): Promise<PrinterIdentity>;
  /** Also cancels a connection attempt. */
  disconnectPrinter(): void;

  /** Queries the printer. During a job it returns the latest report instead. */
  getStatus(): Promise<PrinterStatus>;
  /** `listener` receives each report, and `null` when the connection closes. */
  subscribeToStatus(listener: (status: PrinterStatus | null) => void): () => void;

  /** Prints one copy, and resolves when it is confirmed or can be assumed to have printed. */
  sendJob(
    job: RasterJob,
    onProgress?: (fraction: number) => void,
  ): Promise<{ isConfirmed: boolean }>;
  cancelJob(): void;
}
