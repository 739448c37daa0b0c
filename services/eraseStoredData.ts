import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { deleteAllRows } from '@/db/allTables';

import type { AppServices } from './types';

const PENDING_ERASURE_KEY = 'slipwise:pendingErasure';

/** Deletes the token and every row, file and setting. */
export async function eraseStoredData({
  database,
  fileStore,
  tokenStore,
}: AppServices): Promise<void> {
  await AsyncStorage.setItem(PENDING_ERASURE_KEY, 'true');
  try {
    await tokenStore.deleteToken();
    await deleteAllRows(database);
    await database.truncateLog();
    await Image.clearMemoryCache();
    await Image.clearDiskCache();
    await fileStore.deleteAllFiles();
    await AsyncStorage.clear();
  } finally {
    // The marker outlives only a terminated process. After a reported failure the user can
    // create new records, which the next launch must not erase.
    await AsyncStorage.removeItem(PENDING_ERASURE_KEY);
  }
}

/** Returns whether an erasure started and did not finish. */
export async function isErasurePending(): Promise<boolean> {
  return (await AsyncStorage.getItem(PENDING_ERASURE_KEY)) !== null;
}
