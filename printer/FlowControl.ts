import { ATT_HEADER_SIZE, DEFAULT_MTU } from './BleTransport';
import type { Clock } from './clock';
import type { PrinterEvent, RasterPacket, TransferLimits } from './PrinterProtocol';

/** The longest delay that the sender recovers by writing without pauses. */
const MAX_BURST_MS = 150;
/** 40 rows per second, the speed of the print heads that have been measured. */
const ESTIMATED_ROW_DURATION_MS = 25;
/** The most rows assumed to fit the buffer of a printer that applies no backpressure. */
const MAX_BUFFERED_ROW_COUNT = 800;

/** Decides how much may be written and when: chunk size, byte rate, pauses and credits. */
export class FlowControl {
  mtu = DEFAULT_MTU;
  isPaused = false;
  /** `null` until the printer grants its first credit. */
  creditCount: number | null = null;
  private hasBackpressure = false;
  private maxChunkSize: number;
  private bytesPerSecond: number;
  private nextWriteTimeMs = 0;
  private printEndTimeMs = 0;

  constructor(
    private readonly limits: TransferLimits,
    private readonly clock: Clock,
  ) {
    this.maxChunkSize = limits.maxChunkSize;
    this.bytesPerSecond = limits.bytesPerSecond;
  }

  handleEvent(event: PrinterEvent): void {
    switch (event.type) {
      case 'pause':
        this.isPaused = true;
        this.hasBackpressure = true;
        break;
      case 'resume':
      case 'retransmit':
      case 'jobComplete':
        this.isPaused = false;
        break;
      case 'credit':
        this.creditCount = (this.creditCount ?? this.limits.extraCreditCount ?? 0) + event.count;
        if (this.limits.hasCreditBackpressure) this.hasBackpressure = true;
        break;
      case 'maxWriteSize':
        if (event.byteCount > 0) this.maxChunkSize = Math.min(this.maxChunkSize, event.byteCount);
        break;
      case 'rateLimit':
        this.bytesPerSecond = event.bytesPerSecond;
        break;
    }
  }

  getChunkSize(): number {
    const size = Math.min(this.mtu - ATT_HEADER_SIZE, this.maxChunkSize);
    const alignment = this.limits.chunkAlignment ?? 1;
    return size < alignment ? size : size - (size % alignment);
  }

  hasCredit(): boolean {
    return this.creditCount === null || this.creditCount > 0;
  }

  consumeCredit(): void {
    if (this.creditCount !== null) this.creditCount--;
  }

  /** Reserves a write time for `chunk` and returns the delay until then. */
  scheduleChunk({ bytes, rowCount }: RasterPacket): number {
    const nowMs = this.clock.getTimeMs();
    this.printEndTimeMs =
      Math.max(this.printEndTimeMs, nowMs) + rowCount * ESTIMATED_ROW_DURATION_MS;
    const bufferAvailableTimeMs = this.hasBackpressure
      ? 0
      : this.printEndTimeMs - MAX_BUFFERED_ROW_COUNT * ESTIMATED_ROW_DURATION_MS;
    const writeTimeMs = Math.max(this.nextWriteTimeMs, nowMs - MAX_BURST_MS, bufferAvailableTimeMs);
    this.nextWriteTimeMs = writeTimeMs + (bytes.length * 1000) / this.bytesPerSecond;
    return Math.max(0, writeTimeMs - nowMs);
  }

  /** Estimates the time until the head has printed every row sent. */
  estimateRemainingPrintMs(): number {
    return Math.max(0, this.printEndTimeMs - this.clock.getTimeMs());
  }

  /** Records that the printer's buffer is empty. */
  markIdle(): void {
    this.isPaused = false;
    this.printEndTimeMs = 0;
  }
}
