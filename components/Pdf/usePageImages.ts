import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { PageImageSize, PdfRenderer } from '@/pdf/PdfRenderer';

/**
 * Renders the pages in order while the screen is in front, and returns the URIs that are ready.
 * The URI of a page that failed is null.
 */
export function usePageImages(
  renderer: PdfRenderer,
  pageCount: number,
  size: PageImageSize,
): (string | null)[] {
  const isFocused = useIsFocused();
  const [imageUris, setImageUris] = useState<(string | null)[]>([]);

  useEffect(() => {
    if (!isFocused || imageUris.length >= pageCount) return undefined;
    let isCurrent = true;
    void renderer
      .renderPage(imageUris.length + 1, size)
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setImageUris([...imageUris, uri]);
      });
    return () => {
      isCurrent = false;
    };
  }, [imageUris, isFocused, pageCount, renderer, size]);

  return imageUris;
}
