import type { FakePrintEngine } from '../FakePrintEngine';

/** The physical state of a fake printer. */
export interface FakeCondition {
  isPoweredOn: boolean;
  isPaperOut: boolean;
  isCoverOpen: boolean;
  isOverheated: boolean;
  batteryPercent: number;
}

export interface FirmwareHost {
  name: string;
  engine: FakePrintEngine;
  condition: FakeCondition;
  sendNotification(shortUuid: string, bytes: ArrayLike<number>): void;
  reportViolation(description: string): void;
}

/** Returned by `executeCommand` while the first command has not arrived in full. */
export const INCOMPLETE = 0;

/** The protocol state of one connection. */
export interface FakeFirmware {
  /** Executes the first command of `bytes` and returns its size, or `INCOMPLETE`. */
  executeCommand(bytes: Uint8Array, shortUuid: string): number;
  handleWrite?(bytes: Uint8Array): void;
  handleSubscription?(shortUuid: string): void;
  handleConditionChange?(): void;
  handleBufferChange?(): void;
}

/** All UUIDs are in 16-bit form. */
export interface FakeModel {
  serviceUuid: string;
  writeUuids: string[];
  notifyUuids: string[];
  isWritableWithResponse?: boolean;
  bufferCapacity: number;
  createFirmware(host: FirmwareHost): FakeFirmware;
}

/** Returns a buffer listener that reports a pause at 3/4 full and a resume at 1/4 full. */
export function createWatermarkListener(
  engine: FakePrintEngine,
  onChange: (isPaused: boolean) => void,
): () => void {
  let isPaused = false;
  return () => {
    const fillRatio = engine.getFillRatio();
    if (isPaused ? fillRatio > 0.25 : fillRatio < 0.75) return;
    isPaused = !isPaused;
    onChange(isPaused);
  };
}
