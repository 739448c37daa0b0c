import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/components/ui/theme';
import { useServices } from '@/hooks/useServices';
import { encodeBitmapPng } from '@/raster/bitmapPng';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { useJobBitmap } from './useJobBitmap';

/** The top square of a job's strip. */
export default function JobThumbnail({ jobId, size }: { jobId: number; size: number }) {
  const { raster } = useServices();
  const bitmap = useJobBitmap(jobId, STRIP_WIDTH_DOTS);
  const uri = useMemo(
    () => bitmap && `data:image/png;base64,${fromByteArray(encodeBitmapPng(raster, bitmap))}`,
    [raster, bitmap],
  );
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {uri && (
        <Image
          source={{ uri }}
          alt=""
          contentFit="contain"
          cachePolicy="none"
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  image: { flex: 1 },
});
