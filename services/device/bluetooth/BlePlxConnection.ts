import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import {
  type BleManager,
  ConnectionPriority,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';

import {
  type BleCharacteristic,
  type BleConnection,
  DEFAULT_MTU,
  type WriteType,
} from '@/printer/BleTransport';
import { PrinterError } from '@/printer/PrinterError';

import { convertBleError } from './bleErrors';

const PREFERRED_MTU = 247;
const DISCOVERY_TIMEOUT_MS = 15_000;

let transactionCount = 0;

export class BlePlxConnection implements BleConnection {
  characteristics: BleCharacteristic[] = [];
  /** Resolves once a `closeConnection` call has taken effect natively. */
  pendingDisconnect: Promise<unknown> = Promise.resolve();
  private readonly disconnectSubscription: Subscription;
  private mtu = DEFAULT_MTU;
  private isOpen = true;
  private writeTransactionId: string | null = null;

  constructor(
    private readonly manager: BleManager,
    private readonly device: Device,
    private readonly onDisconnect: () => void,
  ) {
    this.disconnectSubscription = device.onDisconnected(() => this.closeConnection());
  }

  /** Discovers the characteristics and negotiates the link. Disconnects if discovery fails. */
  async initializeLink(): Promise<void> {
    // Disconnecting rejects the pending discovery, which has no timeout of its own on iOS.
    const timerId = setTimeout(() => this.closeConnection(), DISCOVERY_TIMEOUT_MS);
    try {
      await this.device.discoverAllServicesAndCharacteristics();
      const services = await this.device.services();
      const lists = await Promise.all(services.map((service) => service.characteristics()));
      this.characteristics = lists.flat().map((characteristic) => ({
        serviceUuid: characteristic.serviceUUID.toLowerCase(),
        uuid: characteristic.uuid.toLowerCase(),
        isNotifiable: characteristic.isNotifiable || characteristic.isIndicatable,
        isWritableWithResponse: characteristic.isWritableWithResponse,
        isWritableWithoutResponse: characteristic.isWritableWithoutResponse,
      }));
      await this.requestMtu();
      // Optional: at a small MTU, Android's default connection interval is too slow for the head.
      await Promise.allSettled([this.device.requestConnectionPriority(ConnectionPriority.High)]);
      if (!this.isOpen) throw new Error(`Device ${this.device.id} disconnected during setup.`);
    } catch (error) {
      this.closeConnection();
      throw error;
    } finally {
      clearTimeout(timerId);
    }
  }

  async getMtu(): Promise<number> {
    // iOS negotiates by itself, and the request only reads its current limit.
    if (Platform.OS === 'ios') await this.requestMtu();
    return this.mtu;
  }

  async writeCharacteristic(
    { serviceUuid, uuid }: BleCharacteristic,
    bytes: Uint8Array,
    type: WriteType,
  ) {
    const { device } = this;
    this.writeTransactionId = `write-${++transactionCount}`;
    const parameters = [serviceUuid, uuid, fromByteArray(bytes), this.writeTransactionId] as const;
    try {
      await (type === 'withResponse'
        ? device.writeCharacteristicWithResponseForService(...parameters)
        : device.writeCharacteristicWithoutResponseForService(...parameters));
    } catch (error) {
      // A lost link can fail the write before its disconnection event arrives.
      const isConnected = await device.isConnected().catch(() => false);
      throw isConnected
        ? convertBleError(error, 'rejected')
        : new PrinterError('disconnected', String(error));
    } finally {
      this.writeTransactionId = null;
    }
  }

  subscribeToCharacteristic(
    { serviceUuid, uuid }: BleCharacteristic,
    listener: (bytes: Uint8Array) => void,
  ) {
    // An error means that the subscription was removed or that the link closed.
    const subscription = this.device.monitorCharacteristicForService(
      serviceUuid,
      uuid,
      (_error, characteristic) => {
        if (characteristic?.value) listener(toByteArray(characteristic.value));
      },
    );
    return () => subscription.remove();
  }

  closeConnection(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.disconnectSubscription.remove();
    // Both calls reject if the link is already closed.
    this.pendingDisconnect = Promise.allSettled([
      ...(this.writeTransactionId ? [this.manager.cancelTransaction(this.writeTransactionId)] : []),
      this.device.cancelConnection(),
    ]);
    this.onDisconnect();
  }

  /** Keeps the current MTU if the device refuses the request. */
  private async requestMtu(): Promise<void> {
    const device = await this.device.requestMTU(PREFERRED_MTU).catch(() => null);
    this.mtu = device?.mtu ?? this.mtu;
  }
}
