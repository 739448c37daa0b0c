import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import { colors, layout, spacing } from '@/components/ui/theme';
import { useAppDispatch } from '@/hooks/redux';
import { useServices } from '@/hooks/useServices';
import { encodeBitmapPng } from '@/raster/bitmapPng';
import { saveImageMaterial } from '@/redux/materialsSlice';
import type { MonoBitmap } from '@/types/bitmap';
import { getLengthMm, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';
import { showToast } from '@/utils/toast';

/** A strip's title and length, and the actions that export it. */
export default function StripHeader({ bitmap, title }: { bitmap: MonoBitmap; title: string }) {
  const { t } = useTranslation();
  const { fileStore, raster, system } = useServices();
  const dispatch = useAppDispatch();

  const writePng = () => fileStore.writeTemporaryFile(encodeBitmapPng(raster, bitmap), 'png');

  async function handleShare() {
    await system.shareImage(await writePng());
  }

  async function handleSave() {
    const size = { width: STRIP_WIDTH_DOTS, height: bitmap.rowCount };
    await dispatch(
      saveImageMaterial({ uri: await writePng(), ...size, extension: 'png' }),
    ).unwrap();
    showToast('success', t('preview.savedAsMaterial'));
  }

  return (
    <View style={styles.header}>
      <View style={layout.fill}>
        <AppText variant="heading">
          {t('common.lengthMm', { lengthMm: getLengthMm(bitmap.rowCount) })}
        </AppText>
        <AppText variant="secondary" color={colors.backdropText} numberOfLines={1}>
          {title}
        </AppText>
      </View>
      <IconButton
        icon="bookmark-plus-outline"
        label={t('preview.saveAsMaterial')}
        onPress={handleSave}
      />
      <IconButton icon="share-variant-outline" label={t('preview.share')} onPress={handleShare} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
});
