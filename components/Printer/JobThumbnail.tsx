import { StyleSheet, View } from 'react-native';

import BitmapImage from '@/components/Strip/BitmapImage';
import { colors, radii } from '@/components/ui/theme';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { useJobBitmap } from './useJobBitmap';

/** The top square of a job's strip. */
export default function JobThumbnail({ jobId, size }: { jobId: number; size: number }) {
  const bitmap = useJobBitmap(jobId, STRIP_WIDTH_DOTS);
  return (
    <View aria-hidden aria-busy={!bitmap} style={[styles.frame, { width: size, height: size }]}>
      {bitmap && <BitmapImage bitmap={bitmap} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
});
