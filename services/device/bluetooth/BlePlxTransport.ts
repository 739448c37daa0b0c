import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { BleManager, type Device, ScanMode, State } from 'react-native-ble-plx';

import type { BleAdvertisement, BleConnection, BleTransport } from '@/printer/BleTransport';
import type { BluetoothProblem } from '@/types/printer';

import { checkAndroidPermissions } from './androidPermissions';
import { convertBleError } from './bleErrors';
import { BlePlxConnection } from './BlePlxConnection';

const CONNECTION_TIMEOUT_MS = 10_000;

/** `Unknown` and `Resetting` are absent because they are transient. */
const STATE_PROBLEMS: Partial<Record<State, BluetoothProblem | null>> = {
  [State.PoweredOn]: null,
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
};

function convertToAdvertisement(device: Device): BleAdvertisement {
  return {
    deviceId: device.id,
    name: (device.localName ?? device.name ?? '').trim(),
    rssi: device.rssi,
    serviceUuids: (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
    manufacturerData: toByteArray(device.manufacturerData ?? ''),
  };
}

/** The phone's Bluetooth adapter, through react-native-ble-plx. */
export class BlePlxTransport implements BleTransport {
  private readonly stateListeners = new Set<() => void>();
  private manager: BleManager | null = null;
  private lastConnection: BlePlxConnection | null = null;

  async getProblem({ shouldRequestPermission }: { shouldRequestPermission: boolean }) {
    if (Platform.OS === 'android' && !(await checkAndroidPermissions(shouldRequestPermission))) {
      return 'permissionDenied';
    }
    return new Promise<BluetoothProblem | null>((resolve) => {
      const subscription = this.getManager().onStateChange((state) => {
        const problem = STATE_PROBLEMS[state];
        if (problem === undefined) return;
        subscription.remove();
        resolve(problem);
      }, true);
    });
  }

  subscribeToAdapterState(listener: () => void): () => void {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  }

  startScan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: Error) => void,
  ): () => void {
    const manager = this.getManager();
    const reportError = (error: unknown) => onError(convertBleError(error, 'unknown'));
    manager
      .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
        if (device) onAdvertisement(convertToAdvertisement(device));
        else reportError(error);
      })
      .catch(reportError);
    return () => void manager.stopDeviceScan().catch(reportError);
  }

  async openConnection(
    deviceId: string,
    onDisconnect: () => void,
    signal?: AbortSignal,
  ): Promise<BleConnection> {
    const manager = this.getManager();
    // Otherwise the previous link's disconnection event could close the new one.
    await this.lastConnection?.pendingDisconnect;
    const cancelAttempt = () => void Promise.allSettled([manager.cancelDeviceConnection(deviceId)]);
    signal?.addEventListener('abort', cancelAttempt);
    try {
      const device = await manager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
      const connection = new BlePlxConnection(manager, device, onDisconnect);
      this.lastConnection = connection;
      await connection.initializeLink();
      return connection;
    } catch (error) {
      throw convertBleError(error, 'connectionFailed');
    } finally {
      signal?.removeEventListener('abort', cancelAttempt);
    }
  }

  /** Creates the manager on first use, because on iOS that opens the permission prompt. */
  private getManager(): BleManager {
    if (!this.manager) {
      this.manager = new BleManager();
      this.manager.onStateChange(() => this.stateListeners.forEach((listener) => listener()));
    }
    return this.manager;
  }
}
