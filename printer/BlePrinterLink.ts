import { Mutex } from 'async-mutex';

import type { PrinterFamily, PrinterIdentity, PrinterStatus, ScannedDevice } from '@/types/printer';

import type { BleConnection, BleTransport } from './BleTransport';
import { systemClock } from './clock';
import { detectPrinter } from './detectPrinter';
import { findEndpoints } from './gattEndpoints';
import { JobTransfer } from './JobTransfer';
import { PrinterError } from './PrinterError';
import type { PrinterLink } from './PrinterLink';
import type { RasterJob } from './PrinterProtocol';
import { PrinterSession } from './PrinterSession';
import { getProbeOrder, getProtocol } from './protocols';
import { validateBitmap } from './rasterRows';

const SCAN_DURATION_MS = 10_000;
/** There is no signal that a subscription is active, so the first write waits this long. */
const SUBSCRIPTION_DELAY_MS = 250;

export class BlePrinterLink implements PrinterLink {
  /** Serializes connection attempts, status queries and jobs. */
  private readonly mutex = new Mutex();
  private readonly statusListeners = new Set<(status: PrinterStatus | null) => void>();
  private connection: BleConnection | null = null;
  private session: PrinterSession | null = null;
  private publishedStatus: PrinterStatus | null = null;
  private connectionAttempt: AbortController | null = null;
  private transfer: JobTransfer | null = null;
  private finishScan: (() => void) | null = null;

  constructor(
    private readonly transport: BleTransport,
    private readonly clock = systemClock,
  ) {}

  getBluetoothProblem(options: { shouldRequestPermission: boolean }) {
    return this.transport.getProblem(options);
  }

  subscribeToBluetooth(listener: () => void) {
    return this.transport.subscribeToAdapterState(listener);
  }

  scanPrinters(onDevice: (device: ScannedDevice) => void): Promise<void> {
    this.stopScan();
    return new Promise((resolve, reject) => {
      const cancelTimer = this.clock.setTimer(() => this.stopScan(), SCAN_DURATION_MS);
      const stopTransportScan = this.transport.startScan(
        (advertisement) => {
          const { deviceId: id, name, rssi } = advertisement;
          const detection = detectPrinter(advertisement);
          if (name !== '' || detection.kind !== 'unknown') onDevice({ id, name, rssi, detection });
        },
        (error) => {
          reject(error);
          this.stopScan();
        },
      );
      this.finishScan = () => {
        cancelTimer();
        stopTransportScan();
        resolve();
      };
    });
  }

  stopScan(): void {
    this.finishScan?.();
    this.finishScan = null;
  }

  connectPrinter(printer: PrinterIdentity): Promise<PrinterIdentity> {
    this.disconnectPrinter();
    this.connectionAttempt = new AbortController();
    const { signal } = this.connectionAttempt;
    const throwIfCancelled = () => {
      if (!signal.aborted) return;
      throw new PrinterError('cancelled', `The connection to ${printer.id} was cancelled.`);
    };
    return this.mutex.runExclusive(async () => {
      try {
        throwIfCancelled();
        const onDisconnect = () => this.handleDisconnect();
        this.connection = await this.transport.openConnection(printer.id, onDisconnect, signal);
        throwIfCancelled();
        const family = await this.probeFamily(printer);
        const session = this.requireSession();
        session.subscribeToChanges(() => this.publishStatus(this.session?.status ?? null));
        this.publishStatus(session.status);
        return { id: printer.id, name: printer.name, family };
      } catch (error) {
        this.connection?.closeConnection();
        throwIfCancelled();
        throw error;
      }
    });
  }

  disconnectPrinter(): void {
    this.connectionAttempt?.abort();
    this.connection?.closeConnection();
  }

  async getStatus(): Promise<PrinterStatus> {
    const session = this.requireSession();
    if (!this.mutex.isLocked()) {
      await this.mutex.runExclusive(() => session.protocol.queryStatus(session));
    }
    return session.status;
  }

  subscribeToStatus(listener: (status: PrinterStatus | null) => void): () => void {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  }

  async sendJob(job: RasterJob, onProgress?: (fraction: number) => void) {
    validateBitmap(job.bitmap);
    const session = this.requireSession();
    const transfer = new JobTransfer(session, job, onProgress);
    this.transfer = transfer;
    return { isConfirmed: await this.mutex.runExclusive(() => transfer.sendCopy()) };
  }

  cancelJob(): void {
    this.transfer?.interruptTransfer('cancelled');
  }

  /** Opens a session for each candidate protocol in turn, and keeps the one that is answered. */
  private async probeFamily({ name, family }: PrinterIdentity): Promise<PrinterFamily> {
    const candidates = getProbeOrder(family);
    let hasMatchingService = false;
    for (const [index, candidate] of candidates.entries()) {
      if (!this.connection) throw new PrinterError('disconnected', 'The connection is closed.');
      const protocol = getProtocol({ name, family: candidate });
      const endpoints = findEndpoints(this.connection, protocol.gattProfiles);
      if (!endpoints) continue;
      hasMatchingService = true;
      const session = new PrinterSession(this.connection, endpoints, protocol, this.clock);
      this.session = session;
      await session.waitForDuration(SUBSCRIPTION_DELAY_MS);
      const isAnswered = await (protocol.probePrinter?.(session) ?? protocol.queryStatus(session));
      const isLastAttempt = index === candidates.length - 1;
      if (isAnswered || (isLastAttempt && protocol.isReplyOptional)) return candidate;
      session.closeSession();
    }
    throw hasMatchingService
      ? new PrinterError('noResponse', `"${name}" did not answer the ${family} probe.`)
      : new PrinterError('protocolMismatch', `"${name}" lacks the ${family} GATT service.`);
  }

  private requireSession(): PrinterSession {
    if (!this.session) throw new PrinterError('disconnected', 'No printer is connected.');
    return this.session;
  }

  private handleDisconnect(): void {
    const { session } = this;
    this.connection = null;
    this.session = null;
    session?.closeSession();
    this.publishStatus(null);
  }

  private publishStatus(status: PrinterStatus | null): void {
    if (status === this.publishedStatus) return;
    this.publishedStatus = status;
    this.statusListeners.forEach((listener) => listener(status));
  }
}
