import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Notice from '@/components/ui/Notice';
import { colors, layout, spacing } from '@/components/ui/theme';
import { useStripBitmaps } from '@/hooks/useStripBitmaps';
import { countRows } from '@/raster/bitmap';
import type { StripDocument } from '@/types/strip';
import { getErrorMessage } from '@/utils/errors';
import { getLengthMm } from '@/utils/stripGeometry';

import Paper from './Paper';
import StripView, { MAX_SHOWN_LENGTH_MM } from './StripView';

interface LiveStripProps {
  /** Compared by value. Without content, blank paper shows `emptyMessage`. */
  document: StripDocument | null | undefined;
  emptyMessage?: string;
}

/** An editor's real output with its length. The previous strip stays until the next is ready. */
export default function LiveStrip({ document, emptyMessage }: LiveStripProps) {
  const { t } = useTranslation();
  const { value: bitmaps = [], error, isLoading, reloadValue } = useStripBitmaps(document);
  const lengthMm = getLengthMm(countRows(bitmaps));

  if (error) {
    return (
      <Notice
        tone="coral"
        icon="alert-circle-outline"
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: reloadValue }}
      />
    );
  }
  return (
    <View testID="live-strip" aria-busy={isLoading} style={styles.strip}>
      <View style={[layout.row, styles.caption]}>
        <AppText variant="caption" color={colors.backdropText} style={layout.fill}>
          {t('preview.liveStrip')}
        </AppText>
        {isLoading && <ActivityIndicator color={colors.successText} aria-hidden />}
        {lengthMm > 0 && (
          <AppText variant="caption" color={colors.backdropText}>
            {t('common.lengthMm', { lengthMm })}
          </AppText>
        )}
      </View>
      {bitmaps.length > 0 ? (
        <StripView bitmap={bitmaps[0]} />
      ) : (
        <Paper>
          <AppText variant="secondary" isCentered style={styles.placeholder}>
            {isLoading ? t('preview.rendering') : (emptyMessage ?? t('preview.emptyStrip'))}
          </AppText>
        </Paper>
      )}
      {lengthMm > MAX_SHOWN_LENGTH_MM && (
        <AppText variant="secondary" color={colors.backdropText} isCentered>
          {t('preview.truncatedStrip')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', maxWidth: 290, alignSelf: 'center', gap: spacing.xs },
  caption: { minHeight: 20 },
  placeholder: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
