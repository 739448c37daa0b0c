// This import comes first, because the library reads its native module when it loads.
import {
  encodeNativeError,
  NATIVE_DEVICE,
  nativeModule,
  resetNativeModule,
} from '@/test/printer/fakeBlePlxModule';

import { setImmediate } from 'node:timers/promises';

import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode } from 'react-native-ble-plx';

import { expandUuid } from '@/printer/BleTransport';

import { BlePlxTransport } from './BlePlxTransport';

const WITH_PROMPT = { shouldRequestPermission: true };

async function openConnection() {
  const onDisconnect = jest.fn();
  const transport = new BlePlxTransport();
  const connection = await transport.openConnection(NATIVE_DEVICE.id, onDisconnect);
  return { transport, connection, onDisconnect, characteristic: connection.characteristics[0] };
}

beforeEach(() => {
  resetNativeModule();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

describe('adapter state', () => {
  it('makes no native call until it is used', () => {
    new BlePlxTransport().subscribeToAdapterState(jest.fn());
    expect(nativeModule.createClient).not.toHaveBeenCalled();
    expect(DeviceEventEmitter.listenerCount('StateChangeEvent')).toBe(0);
  });

  it.each([
    ['PoweredOn', null],
    ['PoweredOff', 'poweredOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'unsupported'],
  ])('skips the transient Unknown state and reports %s as %s', async (state, expectedProblem) => {
    nativeModule.state.mockResolvedValue('Unknown');
    const problem = new BlePlxTransport().getProblem(WITH_PROMPT);
    await setImmediate();
    DeviceEventEmitter.emit('StateChangeEvent', state);
    expect(await problem).toBe(expectedProblem);
  });
});

describe('scan', () => {
  it('reports the advertised name, lowercase services and decoded manufacturer data', () => {
    const onAdvertisement = jest.fn();
    new BlePlxTransport().startScan(onAdvertisement, jest.fn());
    const serviceUUIDs = [expandUuid('af30').toUpperCase()];
    const device = { ...NATIVE_DEVICE, serviceUUIDs, manufacturerData: 'AVk=' };
    DeviceEventEmitter.emit('ScanEvent', [null, device]);
    expect(onAdvertisement).toHaveBeenCalledWith({
      deviceId: 'AA:BB',
      name: 'X6h',
      rssi: -50,
      serviceUuids: [expandUuid('af30')],
      manufacturerData: new Uint8Array([0x01, 0x59]),
    });
  });

  it('passes no service filter, and an options object', () => {
    new BlePlxTransport().startScan(jest.fn(), jest.fn());
    expect(nativeModule.startDeviceScan).toHaveBeenCalledWith(null, { scanMode: 2 });
  });

  it('reports disabled location services', () => {
    const onError = jest.fn();
    new BlePlxTransport().startScan(jest.fn(), onError);
    const error = encodeNativeError(BleErrorCode.LocationServicesDisabled);
    DeviceEventEmitter.emit('ScanEvent', [error, null]);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'locationOff' }));
  });
});

describe('connection', () => {
  it('connects with a timeout', async () => {
    await openConnection();
    expect(nativeModule.connectToDevice).toHaveBeenCalledWith('AA:BB', { timeout: 10_000 });
  });

  it('lists characteristics with lowercase UUIDs', async () => {
    const { characteristic } = await openConnection();
    expect(characteristic).toMatchObject({ uuid: expandUuid('ae01'), isNotifiable: true });
  });

  it('continues at MTU 23 when the device refuses the MTU request', async () => {
    nativeModule.requestMTUForDevice.mockRejectedValue(new Error(encodeNativeError(206)));
    const { connection } = await openConnection();
    expect(await connection.getMtu()).toBe(23);
  });

  it('reads the MTU again on iOS only', async () => {
    const { connection } = await openConnection();
    nativeModule.requestMTUForDevice.mockResolvedValue({ ...NATIVE_DEVICE, mtu: 248 });
    expect(await connection.getMtu()).toBe(Platform.OS === 'ios' ? 248 : 185);
  });

  it('reports an identifier that the system has discarded', async () => {
    const error = new Error(encodeNativeError(BleErrorCode.DeviceNotFound));
    nativeModule.connectToDevice.mockRejectedValue(error);
    await expect(openConnection()).rejects.toMatchObject({ code: 'deviceNotFound' });
  });

  it('cancels a pending attempt when its signal aborts', async () => {
    nativeModule.connectToDevice.mockReturnValue(new Promise(() => undefined));
    const controller = new AbortController();
    void new BlePlxTransport().openConnection(NATIVE_DEVICE.id, jest.fn(), controller.signal);
    await setImmediate();
    controller.abort();
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(NATIVE_DEVICE.id);
  });

  it('releases the device when discovery fails', async () => {
    nativeModule.servicesForDevice.mockRejectedValue(new Error(encodeNativeError(300)));
    await expect(openConnection()).rejects.toMatchObject({ code: 'connectionFailed' });
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  it('reports a disconnection once, whichever side causes it', async () => {
    const { connection, onDisconnect } = await openConnection();
    DeviceEventEmitter.emit('DisconnectionEvent', [null, NATIVE_DEVICE]);
    expect(onDisconnect).toHaveBeenCalledTimes(1);
    connection.closeConnection();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('does not reconnect before the previous link has closed', async () => {
    const { transport, connection } = await openConnection();
    nativeModule.cancelDeviceConnection.mockReturnValue(new Promise(() => undefined));
    connection.closeConnection();
    void transport.openConnection(NATIVE_DEVICE.id, jest.fn());
    await setImmediate();
    expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(1);
  });
});

describe('data', () => {
  it.each([
    ['withResponse', true],
    ['withoutResponse', false],
  ] as const)('writes base64 %s', async (type, expectedResponseFlag) => {
    const { connection, characteristic } = await openConnection();
    await connection.writeCharacteristic(
      characteristic,
      new Uint8Array([0, 0x80, 0xff, 1]).subarray(1),
      type,
    );
    const [, , , value, responseFlag] = nativeModule.writeCharacteristicForDevice.mock.calls[0];
    expect([value, responseFlag]).toEqual(['gP8B', expectedResponseFlag]);
  });

  it.each([
    [false, 'disconnected'],
    [true, 'rejected'],
  ])('with isConnected %s, reports a failed write as %s', async (isConnected, expectedCode) => {
    const { connection, characteristic } = await openConnection();
    nativeModule.isDeviceConnected.mockResolvedValue(isConnected);
    nativeModule.writeCharacteristicForDevice.mockRejectedValue(new Error(encodeNativeError(401)));
    const write = connection.writeCharacteristic(
      characteristic,
      new Uint8Array(1),
      'withoutResponse',
    );
    await expect(write).rejects.toMatchObject({ code: expectedCode });
  });

  it('cancels a hung write when disconnecting', async () => {
    const { connection, characteristic } = await openConnection();
    nativeModule.writeCharacteristicForDevice.mockReturnValue(new Promise(() => undefined));
    void connection.writeCharacteristic(characteristic, new Uint8Array(1), 'withoutResponse');
    connection.closeConnection();
    const transactionId = nativeModule.writeCharacteristicForDevice.mock.calls[0][5];
    expect(nativeModule.cancelTransaction).toHaveBeenCalledWith(transactionId);
  });

  it('decodes notifications and ignores their errors', async () => {
    const { connection, characteristic } = await openConnection();
    const listener = jest.fn();
    connection.subscribeToCharacteristic(characteristic, listener);
    const transactionId = nativeModule.monitorCharacteristicForDevice.mock.calls[0][3];
    DeviceEventEmitter.emit('ReadEvent', [null, { value: 'gP8B' }, transactionId]);
    DeviceEventEmitter.emit('ReadEvent', [encodeNativeError(201), null, transactionId]);
    expect(listener.mock.calls).toEqual([[new Uint8Array([0x80, 0xff, 1])]]);
  });
});
