import { createApiClient } from './apiClient';
import type { components, operations } from './schema';

export type User = components['schemas']['User'];
export type QuestionMatch = components['schemas']['QuestionMatch'];
export type SearchQuery = operations['searchQuestions']['parameters']['query'];
export type Session = operations['verifyCode']['responses'][200]['content']['application/json'];

/** Keeps a percent-encoded Chinese query within the 8 KB request line that proxies accept. */
const MAX_QUERY_LENGTH = 800;

/** The server's operations. Each rejects with an `AppError`. */
export interface BankApi {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<Session>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  searchQuestions: (query: SearchQuery, signal?: AbortSignal) => Promise<QuestionMatch[]>;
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
    downloadFile: async (url) =>
      new Uint8Array(await sendRequest<ArrayBuffer>({ url, responseType: 'arraybuffer' })),
  };
}
