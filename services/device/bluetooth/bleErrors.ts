import { BleError, BleErrorCode } from 'react-native-ble-plx';

import { PrinterError } from '@/printer/PrinterError';
import type { PrinterErrorCode } from '@/types/printer';

const ERROR_CODES: Partial<Record<BleErrorCode, PrinterErrorCode>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.DeviceNotFound]: 'deviceNotFound',
  [BleErrorCode.DeviceDisconnected]: 'disconnected',
  [BleErrorCode.DeviceNotConnected]: 'disconnected',
};

export function convertBleError(error: unknown, fallbackCode: PrinterErrorCode): PrinterError {
  const code = error instanceof BleError ? ERROR_CODES[error.errorCode] : undefined;
  return new PrinterError(code ?? fallbackCode, String(error));
}
