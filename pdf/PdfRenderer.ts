import { Mutex } from 'async-mutex';
import { toByteArray } from 'base64-js';

import type { FileStore } from '@/services/types';
import { AppError } from '@/utils/errors';

import { assertPageCount } from './limits';
import type {
  PageImage,
  PdfInfo,
  RendererCommand,
  RendererOutcome,
  RendererRequest,
  RendererResponse,
} from './rendererProtocol';

/** `print` is an A4 page at 200 dpi. */
const PIXEL_COUNTS = { thumbnail: 150_000, print: 3_900_000 };
export type PageImageSize = keyof typeof PIXEL_COUNTS;

export const RESPONSE_TIMEOUT_MS = 45_000;
const MAX_ATTEMPT_COUNT = 2;

interface PendingRequest {
  request: RendererRequest;
  /** Called without an outcome when the view is lost. */
  resolve: (outcome?: RendererOutcome) => void;
}

/**
 * Turns the pages of one PDF into temporary PNG files through a renderer view. It sends one request
 * at a time, so one page's pixels exist at a time, and repeats a request whose view was lost.
 */
export class PdfRenderer {
  private readonly mutex = new Mutex();
  private readonly imageUris = new Map<string, string>();
  private sendRequest: ((request: RendererRequest) => void) | undefined;
  private pendingRequest: PendingRequest | undefined;
  private requestCount = 0;
  private isTerminated = false;
  private isClosed = false;

  constructor(
    private readonly fileStore: FileStore,
    private readonly remountView: () => void,
  ) {}

  handleLoad = (sendRequest: (request: RendererRequest) => void): void => {
    this.sendRequest = sendRequest;
    if (this.pendingRequest) sendRequest(this.pendingRequest.request);
  };

  handleMessage = (message: string): void => {
    const response = JSON.parse(message) as RendererResponse;
    if (response.requestId === this.pendingRequest?.request.requestId) {
      this.pendingRequest.resolve(response);
    }
  };

  handleTermination = (): void => {
    this.isTerminated = true;
    this.pendingRequest?.resolve();
  };

  /** Rejects with an `AppError` if the file is encrypted, corrupt or over the page limit. */
  async getInfo(): Promise<PdfInfo> {
    const info = await this.mutex.runExclusive(() => this.runCommand<PdfInfo>({ type: 'getInfo' }));
    assertPageCount(info.pageCount);
    return info;
  }

  /** Returns the URI of the page's image, which exists until `closeRenderer`. */
  renderPage(pageNumber: number, size: PageImageSize): Promise<string> {
    return this.mutex.runExclusive(async () => {
      const key = `${size}:${pageNumber}`;
      const uri =
        this.imageUris.get(key) ?? (await this.writePageImage(pageNumber, PIXEL_COUNTS[size]));
      this.imageUris.set(key, uri);
      return uri;
    });
  }

  /** Cancels every request and deletes the images. */
  async closeRenderer(): Promise<void> {
    this.isClosed = true;
    this.pendingRequest?.resolve();
    await this.mutex.waitForUnlock();
    await Promise.allSettled([...this.imageUris.values()].map(this.fileStore.deleteTemporaryFile));
  }

  private async writePageImage(pageNumber: number, pixelCount: number): Promise<string> {
    const image = await this.runCommand<PageImage>({ type: 'renderPage', pageNumber, pixelCount });
    return this.fileStore.writeTemporaryFile(toByteArray(image.pngBase64), 'png');
  }

  private async runCommand<Result>(command: RendererCommand, attemptNumber = 1): Promise<Result> {
    if (this.isClosed)
      throw new AppError('cancelled', `${command.type} was cancelled by closeRenderer`);
    if (attemptNumber > MAX_ATTEMPT_COUNT) {
      throw new AppError(
        'renderer_failed',
        `${command.type} got no response in ${MAX_ATTEMPT_COUNT} attempts`,
      );
    }
    const outcome = await this.exchangeMessages({ ...command, requestId: ++this.requestCount });
    if (!outcome) return this.runCommand(command, attemptNumber + 1);
    if ('errorCode' in outcome) throw new AppError(outcome.errorCode, outcome.message);
    return outcome.result as Result;
  }

  private async exchangeMessages(request: RendererRequest): Promise<RendererOutcome | undefined> {
    if (this.isTerminated) {
      this.isTerminated = false;
      this.sendRequest = undefined;
      this.remountView();
    }
    const timer = setTimeout(this.handleTermination, RESPONSE_TIMEOUT_MS);
    try {
      return await new Promise((resolve) => {
        this.pendingRequest = { request, resolve };
        this.sendRequest?.(request);
      });
    } finally {
      clearTimeout(timer);
      this.pendingRequest = undefined;
    }
  }
}
