export const PRINTER_FAMILIES = ['cat', 'mxw01', 'phomemo', 'peripage', 'lxD02', 'escPos'] as const;
export type PrinterFamily = (typeof PRINTER_FAMILIES)[number];

/** Conditions of the phone that prevent scanning or connecting. */
export const BLUETOOTH_PROBLEMS = [
  'poweredOff',
  'permissionDenied',
  'locationOff',
  'unsupported',
] as const;
export type BluetoothProblem = (typeof BLUETOOTH_PROBLEMS)[number];

/** A condition of the printer that prevents printing. */
export type PrinterFault = 'outOfPaper' | 'coverOpen' | 'overheated' | 'lowBattery';

export type PrinterErrorCode =
  | BluetoothProblem
  | PrinterFault
  | 'cancelled'
  | 'connectionFailed'
  | 'deviceNotFound'
  | 'disconnected'
  | 'mtuTooSmall'
  | 'protocolMismatch'
  | 'rejected'
  | 'noResponse'
  | 'unknown';

/** What a printer has reported. `null` means that it has not reported the value. */
export interface PrinterStatus {
  batteryPercent: number | null;
  isPaperOut: boolean | null;
  isBatteryLow: boolean;
  isCoverOpen: boolean;
  isOverheated: boolean;
  isBusy: boolean;
}

export interface PrinterIdentity {
  /** The MAC address on Android; a phone-specific UUID on iOS. */
  id: string;
  name: string;
  family: PrinterFamily;
}

export type UnsupportedReason = 'wideHead' | 'unsupportedProtocol';

export type Detection =
  | { kind: 'supported'; family: PrinterFamily }
  | { kind: 'unsupported'; reason: UnsupportedReason }
  | { kind: 'unknown' };

export interface ScannedDevice {
  id: string;
  name: string;
  rssi: number | null;
  detection: Detection;
}
