import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import AppText from '@/components/ui/AppText';
import Notice from '@/components/ui/Notice';
import { colors, layout, spacing } from '@/components/ui/theme';
import type { useStripBitmaps } from '@/hooks/useStripBitmaps';
import { countRows } from '@/raster/bitmap';
import { getErrorMessage } from '@/utils/errors';
import { getLengthMm } from '@/utils/stripGeometry';

interface LiveStripFrameProps {
  rendering: ReturnType<typeof useStripBitmaps>;
  /** Replaces the strip's length. */
  sizeText?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The caption of a live strip, with its length and the progress or failure of rendering. */
export default function LiveStripFrame({
  rendering,
  sizeText,
  children,
  style,
}: LiveStripFrameProps) {
  const { t } = useTranslation();
  const { value: bitmaps = [], error, isLoading, reloadValue } = rendering;
  const lengthMm = getLengthMm(countRows(bitmaps));
  return (
    <View testID="live-strip" aria-busy={isLoading} style={[styles.frame, style]}>
      <View style={[layout.row, styles.caption]}>
        <AppText variant="caption" color={colors.backdropText} style={layout.fill}>
          {t('preview.liveStrip')}
        </AppText>
        {isLoading && <ActivityIndicator color={colors.successText} aria-hidden />}
        {lengthMm > 0 && (
          <AppText variant="caption" color={colors.backdropText}>
            {sizeText ?? t('common.lengthMm', { lengthMm })}
          </AppText>
        )}
      </View>
      {error !== undefined && (
        <Notice
          tone="coral"
          icon="alert-circle-outline"
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: reloadValue }}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 290, alignSelf: 'center', gap: spacing.xs },
  caption: { minHeight: 20 },
});
