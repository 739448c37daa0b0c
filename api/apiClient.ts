import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { AppError, isErrorCode, type ErrorCode } from '@/utils/errors';

import type { components } from './schema';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Resolves with the response body, or rejects with an `AppError`. */
export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

/** Returns the code of an API error body. A proxy's HTML error page has none. */
function parseErrorCode(body: unknown): string | undefined {
  try {
    const json: unknown =
      body instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(body)) : body;
    return (json as components['schemas']['Error']).error.code;
  } catch {
    return undefined;
  }
}

function classifyError(error: unknown): ErrorCode {
  if (isCancel(error)) return 'cancelled';
  if (!isAxiosError(error)) return 'unknown';
  if (error.code === 'ETIMEDOUT') return 'timeout';
  if (error.response === undefined) return 'offline';
  if (error.response.status === 401) return 'unauthorized';

  const code = parseErrorCode(error.response.data);
  if (isErrorCode(code)) return code;
  return error.response.status >= 500 ? 'server_error' : 'unknown';
}

export function createApiClient(
  apiUrl: string,
  getToken: () => Promise<string | null>,
): SendRequest {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return async function sendRequest<Body>(config: AxiosRequestConfig) {
    // A URL taken from a response can name another host, which must not receive the token.
    const isApiOrigin = new URL(client.getUri(config), apiUrl).origin === new URL(apiUrl).origin;
    const token = isApiOrigin ? await getToken() : null;
    const headers = axios.AxiosHeaders.from(config.headers as Record<string, string> | undefined);
    if (token !== null) headers.setAuthorization(`Bearer ${token}`);

    try {
      return (await client.request<Body>({ ...config, headers })).data;
    } catch (error) {
      throw new AppError(
        classifyError(error),
        `Request to ${String(config.url)} failed: ${String(error)}`,
      );
    }
  };
}
