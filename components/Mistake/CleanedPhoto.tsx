import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import BitmapImage from '@/components/Strip/BitmapImage';
import { splitIntoBands } from '@/components/Strip/splitIntoBands';
import Notice from '@/components/ui/Notice';
import { colors } from '@/components/ui/theme';
import { useServices } from '@/hooks/useServices';
import { useStripBitmaps } from '@/hooks/useStripBitmaps';
import { buildPageStrip } from '@/stripBuilders/buildPageStrip';
import type { PageSettings } from '@/types/page';
import { getErrorMessage } from '@/utils/errors';

interface CleanedPhotoProps {
  path: string;
  pageSettings: PageSettings;
}

/** A question's photo as it prints, without the pen marks that would reveal its answer. */
export default function CleanedPhoto({ path, pageSettings }: CleanedPhotoProps) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { value: bitmaps, error } = useStripBitmaps(
    buildPageStrip(fileStore.getUri(path), pageSettings),
  );
  const bands = useMemo(() => bitmaps?.flatMap((bitmap) => splitIntoBands(bitmap)), [bitmaps]);

  if (error !== undefined) return <Notice tone="coral" message={getErrorMessage(error)} />;
  if (!bands) return <ActivityIndicator color={colors.successText} style={styles.spinner} />;
  if (bands.length === 0) return <Notice message={t('preview.blankPage')} />;
  return (
    <View accessible role="img" aria-label={t('mistakes.detail.cleanCopy')} style={styles.photo}>
      {bands.map((band, index) => (
        <BitmapImage key={index} bitmap={band} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { height: 80 },
  photo: { maxWidth: 300 },
});
