import type { MonoBitmap } from '@/types/bitmap';
import type { Density } from '@/types/print';
import type { PrinterStatus } from '@/types/printer';

import type { JobTransfer } from './JobTransfer';
import type { PrinterSession } from './PrinterSession';

/** 240 rows, which fit the one-byte argument of the PeriPage feed command. */
export const MAX_FEED_LENGTH_MM = 30;

export type PrinterEvent =
  | { type: 'status'; status: Partial<PrinterStatus> }
  | { type: 'reply'; bytes: Uint8Array }
  | { type: 'jobComplete' }
  | { type: 'jobFailed' }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'credit'; count: number }
  | { type: 'maxWriteSize'; byteCount: number }
  | { type: 'rateLimit'; bytesPerSecond: number }
  | { type: 'retransmit'; packetIndex: number };

/** A record at the start of a notification stream. One without an event is skipped. */
export interface ParsedRecord {
  byteCount: number;
  event?: PrinterEvent;
}

export interface RecordContext {
  characteristicUuid: string;
  /** The command that awaits a reply, for protocols whose replies have no opcode. */
  pendingCommand: Uint8Array | null;
}

export interface GattProfile {
  serviceUuid: string;
  commandUuid: string;
  /** Defaults to `commandUuid`. */
  rasterUuid?: string;
  notifyUuids: string[];
}

/** Bytes that no command may interrupt: a row frame or a raster block. */
export interface RasterPacket {
  bytes: Uint8Array;
  rowCount: number;
}

/** One copy of a print job. */
export interface RasterJob {
  bitmap: MonoBitmap;
  density: Density;
  feedLengthMm: number;
}

export interface TransferLimits {
  maxChunkSize: number;
  bytesPerSecond: number;
  /** Chunks are a multiple of this size when the MTU permits. */
  chunkAlignment?: number;
  /** The number of writes permitted beyond the credits that the printer has granted. */
  extraCreditCount?: number;
  /** Whether the printer is known to withhold credits while its buffer is full. */
  hasCreditBackpressure?: boolean;
  prefersWriteWithResponse?: boolean;
}

/** The bytes and command order of one printer family. Holds no connection state. */
export interface PrinterProtocol {
  gattProfiles: GattProfile[];
  limits: TransferLimits;
  defaultFeedLengthMm: number;
  /** Whether a printer that never answers the probe is still accepted. */
  isReplyOptional?: boolean;
  /** Parses the first record of non-empty `bytes`; returns `null` while it is incomplete. */
  parseRecord(bytes: Uint8Array, context: RecordContext): ParsedRecord | null;
  /** Performs the first exchange and returns whether it succeeded. Defaults to `queryStatus`. */
  probePrinter?(session: PrinterSession): Promise<boolean>;
  /** Updates `session.status` and returns whether the printer answered. */
  queryStatus(session: PrinterSession): Promise<boolean>;
  /** Returns whether the printer confirmed the job. */
  printJob(transfer: JobTransfer, job: RasterJob): Promise<boolean>;
  /** Ends an interrupted job at a packet boundary. Without it, the connection is closed instead. */
  abortJob?(session: PrinterSession): Promise<void>;
}
