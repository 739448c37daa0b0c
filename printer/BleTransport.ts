import type { BluetoothProblem } from '@/types/printer';

/** The bytes of each MTU that the ATT protocol uses for its own header. */
export const ATT_HEADER_SIZE = 3;
export const DEFAULT_MTU = 23;

/** All UUIDs are in lowercase 128-bit form. */
export interface BleAdvertisement {
  deviceId: string;
  name: string;
  rssi: number | null;
  serviceUuids: string[];
  manufacturerData: Uint8Array;
}

export interface BleCharacteristic {
  serviceUuid: string;
  uuid: string;
  isNotifiable: boolean;
  isWritableWithResponse: boolean;
  isWritableWithoutResponse: boolean;
}

export type WriteType = 'withResponse' | 'withoutResponse';

export interface BleConnection {
  characteristics: BleCharacteristic[];
  getMtu(): Promise<number>;
  /** Writes at most MTU - 3 bytes. The promise may never settle. */
  writeCharacteristic(
    characteristic: BleCharacteristic,
    bytes: Uint8Array,
    type: WriteType,
  ): Promise<void>;
  /** Returns a function that removes the subscription. */
  subscribeToCharacteristic(
    characteristic: BleCharacteristic,
    listener: (bytes: Uint8Array) => void,
  ): () => void;
  /** Calls the connection's `onDisconnect` synchronously. Does nothing on a closed connection. */
  closeConnection(): void;
}

/** The Bluetooth LE operations that the printer protocols need. */
export interface BleTransport {
  getProblem(options: { shouldRequestPermission: boolean }): Promise<BluetoothProblem | null>;
  /** Calls `listener` when the adapter changes state. Subscribing never prompts for permission. */
  subscribeToAdapterState(listener: () => void): () => void;
  /** Scans with no service filter and returns a function that stops the scan. */
  startScan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: Error) => void,
  ): () => void;
  /** `onDisconnect` is called once, whichever side closes the link. `signal` ends the attempt. */
  openConnection(
    deviceId: string,
    onDisconnect: () => void,
    signal?: AbortSignal,
  ): Promise<BleConnection>;
}

/** Expands a 16-bit UUID with the Bluetooth base UUID. */
export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}
