import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '@/services/types';

const TOKEN_KEY = 'dev:sessionToken';

export const browserTokenStore: TokenStore = {
  getToken: () => AsyncStorage.getItem(TOKEN_KEY),
  setToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
