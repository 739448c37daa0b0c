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
  await tokenStore.deleteToken();
  await deleteAllRows(database);
  await database.truncateLog();
  await Image.clearMemoryCache();
  await Image.clearDiskCache();
  await fileStore.deleteAllFiles();
  // Last, because it also removes the marker.
  await AsyncStorage.clear();
}

/** Returns whether an erasure started and did not finish. */
export async function isErasurePending(): Promise<boolean> {
  return (await AsyncStorage.getItem(PENDING_ERASURE_KEY)) !== null;
}
