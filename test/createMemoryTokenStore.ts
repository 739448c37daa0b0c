import type { TokenStore } from '@/services/types';

export function createMemoryTokenStore(initialToken: string | null = null): TokenStore {
  let storedToken = initialToken;

  function storeToken(token: string | null): Promise<void> {
    storedToken = token;
    return Promise.resolve();
  }

  return {
    getToken: () => Promise.resolve(storedToken),
    setToken: storeToken,
    deleteToken: () => storeToken(null),
  };
}
