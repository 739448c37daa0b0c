import { router } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { setPreviewRequest } from '@/redux/previewSlice';
import type { PrintRequest } from '@/types/strip';

import { useAppDispatch } from './redux';

/** Returns a function that shows a request in Print Preview. */
export function useOpenPreview(): (request: PrintRequest) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (request) => {
      Keyboard.dismiss();
      dispatch(setPreviewRequest(request));
      router.navigate('/preview');
    },
    [dispatch],
  );
}
