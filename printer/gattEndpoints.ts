import type { BleCharacteristic, BleConnection, WriteType } from './BleTransport';
import type { GattProfile } from './PrinterProtocol';

export interface GattEndpoints {
  command: BleCharacteristic;
  raster: BleCharacteristic;
  notifiers: BleCharacteristic[];
}

/** Returns the characteristics of the first of `profiles` that the device serves. */
export function findEndpoints(
  connection: BleConnection,
  profiles: GattProfile[],
): GattEndpoints | null {
  for (const { serviceUuid, commandUuid, rasterUuid = commandUuid, notifyUuids } of profiles) {
    const candidates = connection.characteristics.filter(
      (item) => item.serviceUuid === serviceUuid,
    );
    const command = candidates.find(({ uuid }) => uuid === commandUuid);
    const raster = candidates.find(({ uuid }) => uuid === rasterUuid);
    const notifiers = candidates.filter(
      ({ uuid, isNotifiable }) => isNotifiable && notifyUuids.includes(uuid),
    );
    if (command && raster) return { command, raster, notifiers };
  }
  return null;
}

/** Chooses a type that `characteristic` supports, because iOS silently drops any other write. */
export function chooseWriteType(
  { isWritableWithResponse, isWritableWithoutResponse }: BleCharacteristic,
  prefersResponse = false,
): WriteType {
  return isWritableWithResponse && (prefersResponse || !isWritableWithoutResponse)
    ? 'withResponse'
    : 'withoutResponse';
}
