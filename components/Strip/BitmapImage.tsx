import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useMemo } from 'react';

import { useServices } from '@/hooks/useServices';
import { encodeBitmapPng } from '@/raster/bitmapPng';
import type { MonoBitmap } from '@/types/bitmap';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

interface BitmapImageProps {
  /** A band of a strip: a whole strip can exceed the GPU's texture size. */
  bitmap: MonoBitmap;
}

/** Shows a bitmap's exact dots across the parent's width. */
export default function BitmapImage({ bitmap }: BitmapImageProps) {
  const { raster } = useServices();
  const source = useMemo(
    () => ({ uri: `data:image/png;base64,${fromByteArray(encodeBitmapPng(raster, bitmap))}` }),
    [raster, bitmap],
  );
  return (
    <Image
      source={source}
      alt=""
      contentFit="fill"
      cachePolicy="none"
      style={{ width: '100%', aspectRatio: STRIP_WIDTH_DOTS / bitmap.rowCount }}
    />
  );
}
