import { DeviceEventEmitter, NativeModules } from 'react-native';

import { expandUuid } from '@/printer/BleTransport';

export const NATIVE_DEVICE = {
  id: 'AA:BB',
  name: 'Cached name',
  localName: 'X6h',
  rssi: -50,
  mtu: 23,
};

const NATIVE_CHARACTERISTIC = {
  serviceUUID: expandUuid('ae30').toUpperCase(),
  uuid: expandUuid('ae01').toUpperCase(),
  isNotifiable: false,
  isIndicatable: true,
  isWritableWithResponse: false,
  isWritableWithoutResponse: true,
};

function createMethod(result?: unknown) {
  return jest.fn<Promise<unknown>, unknown[]>().mockResolvedValue(result);
}

function createMethods() {
  return {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: createMethod('PoweredOn'),
    startDeviceScan: createMethod(),
    stopDeviceScan: createMethod(),
    isDeviceConnected: createMethod(false),
    connectToDevice: createMethod(NATIVE_DEVICE),
    cancelDeviceConnection: createMethod(NATIVE_DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: createMethod(NATIVE_DEVICE),
    servicesForDevice: createMethod([{ id: 1, uuid: NATIVE_CHARACTERISTIC.serviceUUID }]),
    characteristicsForService: createMethod([NATIVE_CHARACTERISTIC]),
    requestMTUForDevice: createMethod({ ...NATIVE_DEVICE, mtu: 185 }),
    requestConnectionPriorityForDevice: createMethod(NATIVE_DEVICE),
    writeCharacteristicForDevice: createMethod(NATIVE_CHARACTERISTIC),
    monitorCharacteristicForDevice: createMethod(new Promise(() => undefined)),
    cancelTransaction: createMethod(),
  };
}

/**
 * Replaces the native half of react-native-ble-plx, so that tests run its real JavaScript.
 * Import this module before the library.
 */
export const nativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  ...createMethods(),
};
NativeModules.BlePlx = nativeModule;

export function resetNativeModule(): void {
  Object.assign(nativeModule, createMethods());
  DeviceEventEmitter.removeAllListeners();
}

/** Serializes an error as the native module does. */
export function encodeNativeError(errorCode: number): string {
  return JSON.stringify({ errorCode });
}
