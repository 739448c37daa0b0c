import { useMemo } from 'react';

import type { Photo, StoredPhoto } from '@/types/photo';

import { useServices } from './useServices';

/** Resolves a stored photo's path to a URI. */
export function useStoredPhoto(storedPhoto: StoredPhoto | null): Photo | null {
  const { fileStore } = useServices();
  return useMemo(
    () =>
      storedPhoto && {
        uri: fileStore.getUri(storedPhoto.path),
        width: storedPhoto.width,
        height: storedPhoto.height,
      },
    [fileStore, storedPhoto],
  );
}
