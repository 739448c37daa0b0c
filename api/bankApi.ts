import { createApiClient } from './apiClient';
import type { components, operations } from './schema';

export type User = components['schemas']['User'];
export type QuestionMatch = components['schemas']['QuestionMatch'];
export type SearchQuery = operations['searchQuestions']['parameters']['query'];
export type Session = operations['verifyCode']['responses'][200]['content']['application/json'];
export type ExamPaper = components['schemas']['ExamPaper'];
export type PaperQuery = NonNullable<operations['listPapers']['parameters']['query']>;

export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the fraction of the file that has been transferred. */
  onProgress?: (progress: number) => void;
}

/** Allows for 20 MB on a slow mobile connection. */
const TRANSFER_TIMEOUT_MS = 600_000;

/** Keeps a percent-encoded Chinese query within the 8 KB request line that proxies accept. */
const MAX_QUERY_LENGTH = 800;

/** The server's operations. Each rejects with an `AppError`. */
export interface BankApi {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<Session>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  searchQuestions: (query: SearchQuery, signal?: AbortSignal) => Promise<QuestionMatch[]>;
  listPapers: (query: PaperQuery, signal?: AbortSignal) => Promise<ExamPaper[]>;
  downloadPaper: (pdfUrl: string, options: TransferOptions) => Promise<Uint8Array>;
  /** Uploads a Word or PowerPoint file, and returns it as a PDF. */
  convertDocument: (uploadPart: Blob, options: TransferOptions) => Promise<Uint8Array>;
  /** Downloads a URL that the server returned. */
  downloadFile: (url: string) => Promise<Uint8Array>;
}

export function createBankApi(apiUrl: string, getToken: () => Promise<string | null>): BankApi {
  const sendRequest = createApiClient(apiUrl, getToken);
  return {
    requestCode: (email) => sendRequest({ method: 'POST', url: '/auth/code', data: { email } }),
    verifyCode: (email, code) =>
      sendRequest({ method: 'POST', url: '/auth/verify', data: { email, code } }),
    signOut: () => sendRequest({ method: 'POST', url: '/auth/sign-out' }),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
    searchQuestions(query, signal) {
      const q = Array.from(query.q).slice(0, MAX_QUERY_LENGTH).join('');
      return sendRequest({ url: '/questions/search', params: { ...query, q }, signal });
    },
    listPapers: (query, signal) => sendRequest({ url: '/papers', params: query, signal }),
    async downloadPaper(pdfUrl, { signal, onProgress }) {
      const pdf = await sendRequest<ArrayBuffer>({
        url: pdfUrl,
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
        onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return new Uint8Array(pdf);
    },
    async convertDocument(uploadPart, { signal, onProgress }) {
      const data = new FormData();
      data.append('file', uploadPart);
      const pdf = await sendRequest<ArrayBuffer>({
        method: 'POST',
        url: '/documents/convert',
        data,
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return new Uint8Array(pdf);
    },
    downloadFile: async (url) =>
      new Uint8Array(await sendRequest<ArrayBuffer>({ url, responseType: 'arraybuffer' })),
  };
}
