import type { BleAdvertisement, BleConnection, BleTransport } from '@/printer/BleTransport';
import type { Clock } from '@/printer/clock';
import { PrinterError } from '@/printer/PrinterError';
import type { BluetoothProblem } from '@/types/printer';

import type { FakePrinter } from './FakePrinter';

const RADIO_LATENCY_MS = 300;

/** A Bluetooth adapter whose only devices are fake printers. */
export class FakeBleTransport implements BleTransport {
  problem: BluetoothProblem | null = null;
  private readonly stateListeners = new Set<() => void>();

  constructor(
    readonly printers: FakePrinter[],
    private readonly clock: Clock,
  ) {}

  getPrinter(name: string): FakePrinter {
    const printer = this.printers.find((candidate) => candidate.name === name);
    if (!printer) throw new Error(`No fake printer is named "${name}".`);
    return printer;
  }

  setProblem(problem: BluetoothProblem | null): void {
    this.problem = problem;
    if (this.isRadioUnavailable()) this.printers.forEach((printer) => printer.closeConnection());
    this.stateListeners.forEach((listener) => listener());
  }

  getProblem(): Promise<BluetoothProblem | null> {
    return Promise.resolve(this.isRadioUnavailable() ? this.problem : null);
  }

  subscribeToAdapterState(listener: () => void): () => void {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  }

  startScan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: Error) => void,
  ): () => void {
    return this.clock.setTimer(() => {
      if (this.problem) onError(new PrinterError(this.problem, `Scan failed: ${this.problem}.`));
      else
        this.listPoweredPrinters().forEach(({ advertisement }) => onAdvertisement(advertisement));
    }, RADIO_LATENCY_MS);
  }

  async openConnection(deviceId: string, onDisconnect: () => void): Promise<BleConnection> {
    await new Promise<void>((resolve) => this.clock.setTimer(resolve, RADIO_LATENCY_MS));
    const printer = this.listPoweredPrinters().find(
      ({ advertisement }) => advertisement.deviceId === deviceId,
    );
    if (!printer || this.isRadioUnavailable()) {
      throw new PrinterError('connectionFailed', `Device ${deviceId} is unreachable.`);
    }
    return printer.openConnection(onDisconnect);
  }

  private listPoweredPrinters(): FakePrinter[] {
    return this.printers.filter(({ condition }) => condition.isPoweredOn);
  }

  /** As on Android, disabled location services affect only scans. */
  private isRadioUnavailable(): boolean {
    return this.problem !== null && this.problem !== 'locationOff';
  }
}
