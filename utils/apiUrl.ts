/** Returns `value` if it is an HTTPS address; the session token must never travel in clear text. */
export function parseProductionApiUrl(value: unknown): string {
  if (typeof value !== 'string' || !/^https:\/\/[^\s/]+/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received ${String(value)}`);
  }
  return value;
}
