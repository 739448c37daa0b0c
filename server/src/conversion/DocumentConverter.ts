import { tmpdir } from 'node:os';
import pLimit from 'p-limit';
import { ApiError } from '../errors.js';
import { countPdfPages, MAX_PAGE_COUNT } from '../pdfFiles.js';
import { detectFormat } from './detectFormat.js';
import { runLibreOffice } from './runLibreOffice.js';

const DEFAULT_OPTIONS = {
  temporaryDirectory: tmpdir(),
  workerCount: 2,
  /** Requests that are uploading, waiting or converting. */
  queueSlotCount: 8,
  timeoutMs: 60_000,
};

export type DocumentConverterOptions = typeof DEFAULT_OPTIONS;

/** Converts Word and PowerPoint files with LibreOffice, through a bounded queue. */
export class DocumentConverter {
  private readonly options: DocumentConverterOptions;
  private readonly runInWorker: ReturnType<typeof pLimit>;
  private reservedSlotCount = 0;

  constructor(
    private readonly executablePath = 'soffice',
    options: Partial<DocumentConverterOptions> = {},
  ) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.runInWorker = pLimit(this.options.workerCount);
  }

  /** Holds a queue slot while `handleRequest` runs. Throws `converter_busy` if none is free. */
  async reserveQueueSlot(handleRequest: () => Promise<void>): Promise<void> {
    if (this.reservedSlotCount >= this.options.queueSlotCount) {
      const message = `All ${this.options.queueSlotCount} conversion queue slots are in use`;
      throw new ApiError('converter_busy', message, { 'Retry-After': '10' });
    }
    this.reservedSlotCount += 1;
    try {
      await handleRequest();
    } finally {
      this.reservedSlotCount -= 1;
    }
  }

  /** Throws an `ApiError` for a refused file. `requestSignal` stops the conversion. */
  async convertToPdf(file: File, requestSignal: AbortSignal): Promise<Buffer> {
    const pdf = await this.runInWorker(() => this.runConversion(file, requestSignal));
    if ((await countPdfPages(pdf)) > MAX_PAGE_COUNT) {
      throw new ApiError('too_many_pages', `file has more than ${MAX_PAGE_COUNT} pages`);
    }
    return pdf;
  }

  private async runConversion(file: File, requestSignal: AbortSignal): Promise<Buffer> {
    const { temporaryDirectory, timeoutMs } = this.options;
    const bytes = Buffer.from(await file.arrayBuffer());
    const format = await detectFormat(bytes, file.name);
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      return await runLibreOffice({
        executablePath: this.executablePath,
        temporaryDirectory,
        bytes,
        format,
        signal: AbortSignal.any([requestSignal, timeoutSignal]),
      });
    } catch (error) {
      if (requestSignal.aborted) throw new ApiError('invalid_request', 'The client disconnected');
      if (timeoutSignal.aborted) {
        throw new ApiError('conversion_timeout', `The conversion exceeded ${timeoutMs} ms`);
      }
      throw error;
    }
  }
}
