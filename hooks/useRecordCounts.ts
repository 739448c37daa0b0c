import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { countRecords } from '@/db/allTables';

import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

/** Counts the user's records each time the screen gains focus. */
export function useRecordCounts() {
  const { database } = useServices();
  const { value, reloadValue } = useAsyncValue(
    useCallback(() => countRecords(database), [database]),
  );
  useFocusEffect(reloadValue);
  return value;
}
