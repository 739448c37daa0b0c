import type { BleTransport } from '@/printer/BleTransport';

import type { FakeBleTransport } from './FakeBleTransport';

/** Adds fake printers to a real adapter's devices. On a simulator, only the fakes are listed. */
export function combineTransports(real: BleTransport, fake: FakeBleTransport): BleTransport {
  let transports = [real, fake];
  const combineCallbacks = (callbacks: (() => void)[]) => () =>
    callbacks.forEach((callback) => callback());

  return {
    async getProblem(options) {
      const problem = await real.getProblem(options);
      if (problem === 'unsupported') transports = [fake];
      return problem && problem !== 'unsupported' ? problem : fake.getProblem();
    },
    subscribeToAdapterState: (listener) =>
      combineCallbacks(transports.map((transport) => transport.subscribeToAdapterState(listener))),
    startScan: (...listeners) =>
      combineCallbacks(transports.map((transport) => transport.startScan(...listeners))),
    openConnection(deviceId, onDisconnect, signal) {
      const isFake = fake.printers.some(({ advertisement }) => advertisement.deviceId === deviceId);
      return isFake
        ? fake.openConnection(deviceId, onDisconnect)
        : real.openConnection(deviceId, onDisconnect, signal);
    },
  };
}
