import type { Clock } from '@/printer/clock';

/** The paper that one job produced. */
export interface FakePrintout {
  rows: Uint8Array[];
  feedRowCount: number;
  state: 'printing' | 'finished' | 'aborted';
}

interface EngineOptions {
  bufferCapacity: number;
  rowDurationMs: number;
  onBufferChange: () => void;
  onPaperEnd: () => void;
}

interface BufferEntry {
  byteCount: number;
  durationMs: number;
  executeCommand: () => void;
}

/** A finite receive buffer and a print head that drains it at a fixed speed. */
export class FakePrintEngine {
  readonly printouts: FakePrintout[] = [];
  /** Rows that were dropped because the buffer was full. */
  overflowCount = 0;
  /** Times that the head stopped within a job for lack of rows, which prints a white band. */
  underrunCount = 0;
  /** The length of the loaded roll. When it ends, the next roll is endless. */
  remainingPaperRowCount = Infinity;
  isStopped = false;
  private bufferedByteCount = 0;
  private buffer: BufferEntry[] = [];
  private openPrintout: FakePrintout | null = null;
  private headTimeMs = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly options: EngineOptions,
  ) {}

  getFillRatio(): number {
    return this.bufferedByteCount / this.options.bufferCapacity;
  }

  isBusy(): boolean {
    return this.bufferedByteCount > 0;
  }

  startJob(): void {
    this.endJob();
    const state = this.isStopped ? 'aborted' : 'printing';
    this.openPrintout = { rows: [], feedRowCount: 0, state };
    this.printouts.push(this.openPrintout);
  }

  /** Buffers an MSB-first `row` that occupies `byteCount` bytes. */
  addRow(row: Uint8Array, byteCount = row.length): void {
    const printout = this.openPrintout;
    if (printout?.state !== 'printing') return;
    if (this.bufferedByteCount + byteCount > this.options.bufferCapacity) {
      this.overflowCount++;
      return;
    }
    if (!this.isBusy() && printout.rows.length > 0) this.underrunCount++;
    this.enqueueEntry({
      byteCount,
      durationMs: this.options.rowDurationMs,
      executeCommand: () => this.printRow(printout, row),
    });
  }

  addFeed(rowCount: number): void {
    if (this.openPrintout?.state === 'printing') this.openPrintout.feedRowCount += rowCount;
  }

  /** Calls `onFinished` once the open job's last row has printed, unless the job is aborted. */
  endJob(onFinished?: () => void): void {
    const printout = this.openPrintout;
    this.openPrintout = null;
    if (!printout) return;
    this.runAfterBufferedRows(() => {
      if (printout.state === 'aborted') return;
      printout.state = 'finished';
      onFinished?.();
    });
  }

  runAfterBufferedRows(executeCommand: () => void): void {
    this.enqueueEntry({ byteCount: 0, durationMs: 0, executeCommand });
  }

  /** Discards the buffered rows and the remainder of the open job. */
  abortJobs(): void {
    for (const printout of this.printouts) {
      if (printout.state === 'printing') printout.state = 'aborted';
    }
    this.buffer = this.buffer.filter(({ byteCount }) => byteCount === 0);
    this.bufferedByteCount = 0;
    this.advanceHead();
  }

  private printRow(printout: FakePrintout, row: Uint8Array): void {
    printout.rows.push(row);
    if (--this.remainingPaperRowCount > 0) return;
    this.remainingPaperRowCount = Infinity;
    this.options.onPaperEnd();
  }

  private enqueueEntry(entry: BufferEntry): void {
    if (this.buffer.length === 0) this.headTimeMs = this.clock.getTimeMs();
    this.buffer.push(entry);
    this.bufferedByteCount += entry.byteCount;
    this.advanceHead();
  }

  private advanceHead(dueTimeMs = 0): void {
    const nowMs = Math.max(dueTimeMs, this.clock.getTimeMs());
    while (this.buffer.length > 0 && this.headTimeMs + this.buffer[0].durationMs <= nowMs) {
      const [entry] = this.buffer.splice(0, 1);
      this.headTimeMs += entry.durationMs;
      this.bufferedByteCount -= entry.byteCount;
      entry.executeCommand();
    }
    this.cancelTimer?.();
    if (this.buffer.length > 0) {
      const nextTimeMs = this.headTimeMs + this.buffer[0].durationMs;
      this.cancelTimer = this.clock.setTimer(
        () => this.advanceHead(nextTimeMs),
        nextTimeMs - nowMs,
      );
    }
    this.options.onBufferChange();
  }
}
