import type { PrinterStatus } from '@/types/printer';

import type { BleCharacteristic, BleConnection } from './BleTransport';
import { concatBytes } from './bytes';
import type { Clock } from './clock';
import { FlowControl } from './FlowControl';
import { chooseWriteType, type GattEndpoints } from './gattEndpoints';
import { PrinterError } from './PrinterError';
import type { PrinterEvent, PrinterProtocol } from './PrinterProtocol';
import { UNKNOWN_STATUS } from './printerStatus';

export const REPLY_TIMEOUT_MS = 1500;
export const STALL_TIMEOUT_MS = 30_000;
const WRITE_TIMEOUT_MS = 5000;

export type EventType = PrinterEvent['type'];
export type EventOfType<Type extends EventType> = Extract<PrinterEvent, { type: Type }>;

/** One protocol on one connection: parses notifications and performs writes with timeouts. */
export class PrinterSession {
  status = UNKNOWN_STATUS;
  readonly flowControl: FlowControl;
  private readonly unsubscribers: (() => void)[];
  private readonly latestEvents = new Map<EventType, PrinterEvent>();
  private readonly changeListeners = new Set<() => void>();
  private pendingCommand: Uint8Array | null = null;
  private closeError: Error | null = null;

  constructor(
    readonly connection: BleConnection,
    private readonly endpoints: GattEndpoints,
    readonly protocol: PrinterProtocol,
    readonly clock: Clock,
  ) {
    this.flowControl = new FlowControl(protocol.limits, clock);
    this.unsubscribers = endpoints.notifiers.map((notifier) => this.readRecords(notifier));
  }

  /** Calls `listener` after each event, completed write and `notifyChange` call. */
  subscribeToChanges(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  notifyChange(): void {
    this.changeListeners.forEach((listener) => listener());
  }

  updateStatus(status: Partial<PrinterStatus>): void {
    this.status = { ...this.status, ...status };
    this.notifyChange();
  }

  hasEvent(type: EventType): boolean {
    return this.latestEvents.has(type);
  }

  /** Removes and returns the latest event of `type`. */
  takeEvent<Type extends EventType>(type: Type): EventOfType<Type> | undefined {
    const event = this.latestEvents.get(type) as EventOfType<Type> | undefined;
    this.latestEvents.delete(type);
    return event;
  }

  /** Returns whether `condition` held within `timeoutMs`. Throws once the session is closed. */
  async waitUntil(condition: () => boolean, timeoutMs: number): Promise<boolean> {
    const isSettled = () => this.closeError !== null || condition();
    if (timeoutMs > 0 && !isSettled()) {
      await new Promise<void>((resolve) => {
        const stopWaiting = () => {
          cancelTimer();
          unsubscribe();
          resolve();
        };
        const cancelTimer = this.clock.setTimer(stopWaiting, timeoutMs);
        const unsubscribe = this.subscribeToChanges(() => {
          if (isSettled()) stopWaiting();
        });
      });
    }
    if (this.closeError) throw this.closeError;
    return condition();
  }

  async waitForDuration(durationMs: number): Promise<void> {
    await this.waitUntil(() => false, durationMs);
  }

  /** Performs one write of at most the chunk size. A write that fails closes the connection. */
  async writeChunk(bytes: Uint8Array, endpoint: 'command' | 'raster'): Promise<void> {
    await this.requireCondition(() => this.flowControl.hasCredit(), STALL_TIMEOUT_MS, 'credit');
    this.flowControl.consumeCredit();
    const characteristic = this.endpoints[endpoint];
    const type = chooseWriteType(characteristic, this.protocol.limits.prefersWriteWithResponse);
    let isWritten = false;
    this.connection.writeCharacteristic(characteristic, bytes, type).then(
      () => {
        isWritten = true;
        this.notifyChange();
      },
      (error: unknown) => this.closeConnection(error instanceof Error ? error : undefined),
    );
    await this.requireCondition(() => isWritten, WRITE_TIMEOUT_MS, 'write completion');
  }

  async writeCommands(...commands: Uint8Array[]): Promise<void> {
    const bytes = concatBytes(commands);
    const chunkSize = this.flowControl.getChunkSize();
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      await this.writeChunk(bytes.subarray(offset, offset + chunkSize), 'command');
    }
  }

  /** Writes `command` and returns the next event of `type`, or `undefined` if none arrives. */
  async requestEvent<Type extends EventType>(
    command: Uint8Array,
    type: Type,
    timeoutMs = REPLY_TIMEOUT_MS,
    shouldStop = () => false,
  ): Promise<EventOfType<Type> | undefined> {
    this.latestEvents.delete(type);
    this.pendingCommand = command;
    await this.writeCommands(command);
    await this.waitUntil(() => this.hasEvent(type) || shouldStop(), timeoutMs);
    this.pendingCommand = null;
    return this.takeEvent(type);
  }

  /** Ends the subscriptions and makes every pending and later operation throw `error`. */
  closeSession(error: Error = new PrinterError('disconnected', 'The connection is closed.')): void {
    if (this.closeError) return;
    this.closeError = error;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.notifyChange();
  }

  closeConnection(error?: Error): void {
    this.closeSession(error);
    this.connection.closeConnection();
  }

  private async requireCondition(condition: () => boolean, timeoutMs: number, name: string) {
    if (await this.waitUntil(condition, timeoutMs)) return;
    const error = new PrinterError('noResponse', `No ${name} within ${timeoutMs} ms.`);
    this.closeConnection(error);
    throw error;
  }

  /** Reads notifications as a stream, because records are split and coalesced in transit. */
  private readRecords(characteristic: BleCharacteristic): () => void {
    let buffer: Uint8Array = new Uint8Array(0);
    return this.connection.subscribeToCharacteristic(characteristic, (bytes) => {
      buffer = concatBytes([buffer, bytes]);
      while (buffer.length > 0) {
        const record = this.protocol.parseRecord(buffer, {
          characteristicUuid: characteristic.uuid,
          pendingCommand: this.pendingCommand,
        });
        if (!record) return;
        buffer = buffer.subarray(record.byteCount);
        if (record.event) this.handleEvent(record.event);
      }
    });
  }

  private handleEvent(event: PrinterEvent): void {
    this.latestEvents.set(event.type, event);
    this.flowControl.handleEvent(event);
    if (event.type === 'status') this.updateStatus(event.status);
    else this.notifyChange();
  }
}
