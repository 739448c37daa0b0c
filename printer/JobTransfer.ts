import type { PrinterErrorCode } from '@/types/printer';

import { getPrinterErrorCode, PrinterError } from './PrinterError';
import type { RasterJob, RasterPacket } from './PrinterProtocol';
import {
  type EventOfType,
  type EventType,
  type PrinterSession,
  STALL_TIMEOUT_MS,
} from './PrinterSession';
import { getFault } from './printerStatus';
import { splitIntoChunks } from './splitIntoChunks';

const BUSY_POLL_INTERVAL_MS = 500;
const COMPLETION_MARGIN_MS = 10_000;
const SLOWEST_ROWS_PER_SECOND = 15;

/** Sends one copy. A fault or cancellation interrupts it, and stays recorded even if it clears. */
export class JobTransfer {
  readonly completionTimeoutMs: number;
  private interruption: PrinterError | null = null;
  private sentRowCount = 0;

  constructor(
    readonly session: PrinterSession,
    private readonly job: RasterJob,
    private readonly onProgress?: (fraction: number) => void,
  ) {
    this.completionTimeoutMs =
      COMPLETION_MARGIN_MS + (job.bitmap.rowCount * 1000) / SLOWEST_ROWS_PER_SECOND;
  }

  /** Returns whether the printer confirmed the copy. */
  async sendCopy(): Promise<boolean> {
    const { session } = this;
    // iOS raises its write limit some time after connecting.
    session.flowControl.mtu = await session.connection.getMtu();
    await session.protocol.queryStatus(session);
    session.takeEvent('jobFailed');
    this.detectFault();
    this.throwIfInterrupted();

    const unsubscribe = session.subscribeToChanges(() => this.detectFault());
    try {
      const isConfirmed = await session.protocol.printJob(this, this.job);
      if (!isConfirmed) {
        await session.protocol.queryStatus(session);
        this.throwIfInterrupted();
      }
      session.flowControl.markIdle();
      return isConfirmed;
    } catch (error) {
      throw await this.abortJob(this.interruption ?? error);
    } finally {
      unsubscribe();
    }
  }

  interruptTransfer(code: PrinterErrorCode): void {
    if (this.interruption) return;
    const rowIndex = Math.floor(this.sentRowCount);
    this.interruption = new PrinterError(code, `Job interrupted at row ${rowIndex}: ${code}.`);
    this.session.notifyChange();
  }

  throwIfInterrupted(): void {
    if (this.interruption) throw this.interruption;
  }

  /** Like `PrinterSession.waitUntil`, but an interruption throws. */
  async waitUntil(condition: () => boolean, timeoutMs: number): Promise<boolean> {
    await this.session.waitUntil(() => this.isInterrupted() || condition(), timeoutMs);
    this.throwIfInterrupted();
    return condition();
  }

  async waitForDuration(durationMs: number): Promise<void> {
    await this.waitUntil(() => false, durationMs);
  }

  /** Like `PrinterSession.requestEvent`, but an interruption throws. */
  async requestEvent<Type extends EventType>(
    command: Uint8Array,
    type: Type,
    timeoutMs: number,
  ): Promise<EventOfType<Type> | undefined> {
    const event = await this.session.requestEvent(command, type, timeoutMs, this.isInterrupted);
    this.throwIfInterrupted();
    return event;
  }

  /** Polls with `statusQuery` and returns whether the printer became idle within `timeoutMs`. */
  async waitUntilIdle(statusQuery: Uint8Array, timeoutMs: number): Promise<boolean> {
    const { clock, flowControl } = this.session;
    const deadlineMs = clock.getTimeMs() + timeoutMs;
    while (clock.getTimeMs() < deadlineMs) {
      const reply = await this.requestEvent(statusQuery, 'status', deadlineMs - clock.getTimeMs());
      if (reply && !reply.status.isBusy) {
        flowControl.markIdle();
        return true;
      }
      await this.waitForDuration(BUSY_POLL_INTERVAL_MS);
    }
    return false;
  }

  /** Waits for the rows of an earlier job to leave the printer's buffer. */
  async requireIdle(statusQuery: Uint8Array): Promise<void> {
    if (await this.waitUntilIdle(statusQuery, STALL_TIMEOUT_MS)) return;
    throw new PrinterError('noResponse', `No idle status within ${STALL_TIMEOUT_MS} ms.`);
  }

  /** Writes `endCommand` and returns whether the printer then reported completion. */
  async requestCompletion(endCommand: Uint8Array): Promise<boolean> {
    const event = await this.requestEvent(endCommand, 'jobComplete', this.completionTimeoutMs);
    return event !== undefined;
  }

  /** Sends `packets`. After an interruption it completes the open packet, then throws. */
  async sendRaster(packets: Iterable<RasterPacket>): Promise<void> {
    const chunkSize = this.session.flowControl.getChunkSize();
    for (const chunk of splitIntoChunks(packets, chunkSize, this.isInterrupted)) {
      await this.sendChunk(chunk);
    }
    this.throwIfInterrupted();
  }

  /** Writes one chunk as soon as flow control permits. */
  async sendChunk(chunk: RasterPacket): Promise<void> {
    const { session } = this;
    const { flowControl } = session;
    await session.waitForDuration(flowControl.scheduleChunk(chunk));
    const canProceed = () =>
      this.isInterrupted() || (!flowControl.isPaused && flowControl.hasCredit());
    if (!(await session.waitUntil(canProceed, STALL_TIMEOUT_MS)))
      this.interruptTransfer('noResponse');
    // Without an abort command the connection is closed, so the open packet need not be completed.
    if (!session.protocol.abortJob) this.throwIfInterrupted();
    await session.writeChunk(chunk.bytes, 'raster');
    this.sentRowCount += chunk.rowCount;
    this.onProgress?.(Math.min(1, Math.round(this.sentRowCount) / this.job.bitmap.rowCount));
  }

  private readonly isInterrupted = () => this.interruption !== null;

  private detectFault(): void {
    const fault = getFault(this.session.status);
    if (fault) this.interruptTransfer(fault);
    else if (this.session.hasEvent('jobFailed')) this.interruptTransfer('rejected');
  }

  /** Leaves the printer ready for another job, or disconnected. Returns the error to report. */
  private async abortJob(error: unknown): Promise<unknown> {
    const { session } = this;
    if (!session.protocol.abortJob) {
      session.closeConnection();
      return error;
    }
    try {
      await session.protocol.abortJob(session);
      if (!['noResponse', 'rejected'].includes(getPrinterErrorCode(error))) return error;
      // A printer that stalls or rejects a job usually has a fault that it did not announce.
      if (!(await session.protocol.queryStatus(session))) session.closeConnection();
      const fault = getFault(session.status);
      return fault ? new PrinterError(fault, `The printer stopped with fault ${fault}.`) : error;
    } catch {
      session.closeConnection();
      return error;
    }
  }
}
