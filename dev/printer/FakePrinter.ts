import {
  ATT_HEADER_SIZE,
  type BleAdvertisement,
  type BleCharacteristic,
  type BleConnection,
  expandUuid,
  type WriteType,
} from '@/printer/BleTransport';
import { concatBytes } from '@/printer/bytes';
import type { Clock } from '@/printer/clock';
import type { PrinterFamily } from '@/types/printer';

import { FakePrintEngine } from './FakePrintEngine';
import { FAKE_MODELS } from './firmware';
import {
  type FakeCondition,
  type FakeFirmware,
  type FakeModel,
  type FirmwareHost,
  INCOMPLETE,
} from './firmware/FakeModel';

export interface FakePrinterOptions {
  name: string;
  family: PrinterFamily;
  isPoweredOn?: boolean;
  mtu?: number;
  rssi?: number;
  /** Defaults to the speed that was measured on an MX10. */
  rowDurationMs?: number;
  writeLatencyMs?: number;
}

/** Faults of the radio link, which a test may change at any time. */
export interface LinkFaults {
  shouldHangNextWrite?: boolean;
  shouldDropNextWrite?: boolean;
  shouldDropNotification?: (bytes: Uint8Array) => boolean;
  maxNotificationSize?: number;
}

interface OpenConnection {
  firmware: FakeFirmware;
  /** Both maps are keyed by 16-bit UUID. */
  listeners: Map<string, (bytes: Uint8Array) => void>;
  unparsedBytes: Map<string, Uint8Array>;
  onDisconnect: () => void;
}

function getShortUuid({ uuid }: BleCharacteristic): string {
  return uuid.slice(4, 8);
}

function listCharacteristics(model: FakeModel): BleCharacteristic[] {
  return [...model.writeUuids, ...model.notifyUuids].map((shortUuid) => {
    const isWritable = model.writeUuids.includes(shortUuid);
    return {
      serviceUuid: expandUuid(model.serviceUuid),
      uuid: expandUuid(shortUuid),
      isNotifiable: !isWritable,
      isWritableWithResponse: isWritable && model.isWritableWithResponse === true,
      isWritableWithoutResponse: isWritable,
    };
  });
}

/** A Bluetooth LE peripheral that decodes a printer protocol's bytes into dots. */
export class FakePrinter implements FirmwareHost {
  readonly name: string;
  readonly advertisement: BleAdvertisement;
  readonly engine: FakePrintEngine;
  readonly writes: Uint8Array[] = [];
  /** Writes and commands that the protocol does not permit. */
  readonly violations: string[] = [];
  readonly linkFaults: LinkFaults = {};
  mtu: number;
  condition: FakeCondition = {
    isPoweredOn: true,
    isPaperOut: false,
    isCoverOpen: false,
    isOverheated: false,
    batteryPercent: 82,
  };
  private readonly model: FakeModel;
  private readonly writeLatencyMs: number;
  private connection: OpenConnection | null = null;

  constructor(
    options: FakePrinterOptions,
    private readonly clock: Clock,
  ) {
    const { name, family, mtu = 185, rssi = -52, rowDurationMs = 24, writeLatencyMs = 0 } = options;
    this.name = name;
    this.mtu = mtu;
    this.condition.isPoweredOn = options.isPoweredOn ?? true;
    this.writeLatencyMs = writeLatencyMs;
    this.model = FAKE_MODELS[family];
    const manufacturerData = new Uint8Array(0);
    this.advertisement = {
      deviceId: `fake:${name}`,
      name,
      rssi,
      serviceUuids: [],
      manufacturerData,
    };
    this.engine = new FakePrintEngine(clock, {
      bufferCapacity: this.model.bufferCapacity,
      rowDurationMs,
      onBufferChange: () => this.connection?.firmware.handleBufferChange?.(),
      onPaperEnd: () => this.setCondition({ isPaperOut: true }),
    });
  }

  setCondition(change: Partial<FakeCondition>): void {
    this.condition = { ...this.condition, ...change };
    const { isPoweredOn, isPaperOut, isCoverOpen, isOverheated } = this.condition;
    if (!isPoweredOn) this.closeConnection();
    this.connection?.firmware.handleConditionChange?.();
    this.engine.isStopped = isPaperOut || isCoverOpen || isOverheated;
    if (this.engine.isStopped) this.engine.abortJobs();
  }

  isConnected(): boolean {
    return this.connection !== null;
  }

  openConnection(onDisconnect: () => void): BleConnection {
    this.closeConnection();
    const connection: OpenConnection = {
      firmware: this.model.createFirmware(this),
      listeners: new Map(),
      unparsedBytes: new Map(),
      onDisconnect,
    };
    this.connection = connection;
    return {
      characteristics: listCharacteristics(this.model),
      getMtu: () => Promise.resolve(this.mtu),
      writeCharacteristic: (...parameters) => this.handleWrite(connection, ...parameters),
      subscribeToCharacteristic(characteristic, listener) {
        const shortUuid = getShortUuid(characteristic);
        connection.listeners.set(shortUuid, listener);
        connection.firmware.handleSubscription?.(shortUuid);
        return () => connection.listeners.delete(shortUuid);
      },
      closeConnection: () => {
        if (this.connection === connection) this.closeConnection();
      },
    };
  }

  closeConnection(): void {
    const { connection } = this;
    this.connection = null;
    this.engine.abortJobs();
    connection?.onDisconnect();
  }

  sendNotification(shortUuid: string, values: ArrayLike<number>): void {
    const bytes = Uint8Array.from(values);
    if (this.linkFaults.shouldDropNotification?.(bytes)) return;
    const listeners = this.connection?.listeners;
    const partSize = this.linkFaults.maxNotificationSize ?? bytes.length;
    for (let offset = 0; offset < bytes.length; offset += partSize) {
      const part = bytes.subarray(offset, offset + partSize);
      void Promise.resolve().then(() => listeners?.get(shortUuid)?.(part));
    }
  }

  reportViolation(description: string): void {
    this.violations.push(description);
  }

  private async handleWrite(
    connection: OpenConnection,
    characteristic: BleCharacteristic,
    bytes: Uint8Array,
    type: WriteType,
  ): Promise<void> {
    const { shouldHangNextWrite, shouldDropNextWrite } = this.linkFaults;
    Object.assign(this.linkFaults, { shouldHangNextWrite: false, shouldDropNextWrite: false });
    if (shouldHangNextWrite) await new Promise(() => undefined);
    if (this.writeLatencyMs > 0) {
      await new Promise<void>((resolve) => this.clock.setTimer(resolve, this.writeLatencyMs));
    }
    if (shouldDropNextWrite || this.connection !== connection) return;
    if (bytes.length > this.mtu - ATT_HEADER_SIZE) {
      this.reportViolation(`Dropped a write of ${bytes.length} bytes at MTU ${this.mtu}.`);
    } else if (type === 'withResponse' && !characteristic.isWritableWithResponse) {
      this.reportViolation(`${characteristic.uuid} does not accept a write with response.`);
    } else {
      this.executeCommands(connection, getShortUuid(characteristic), bytes);
    }
  }

  private executeCommands(connection: OpenConnection, shortUuid: string, bytes: Uint8Array): void {
    const { firmware, unparsedBytes } = connection;
    this.writes.push(bytes);
    let stream = concatBytes([unparsedBytes.get(shortUuid) ?? [], bytes]);
    while (stream.length > 0) {
      const byteCount = firmware.executeCommand(stream, shortUuid);
      if (byteCount === INCOMPLETE) break;
      stream = stream.subarray(byteCount);
    }
    unparsedBytes.set(shortUuid, stream);
    firmware.handleWrite?.(bytes);
  }
}
