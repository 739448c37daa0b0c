import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '@/components/ui/AppText';
import { colors, spacing } from '@/components/ui/theme';
import { useStripBitmaps } from '@/hooks/useStripBitmaps';
import { countRows } from '@/raster/bitmap';
import type { StripDocument } from '@/types/strip';
import { getLengthMm } from '@/utils/stripGeometry';

import LiveStripFrame from './LiveStripFrame';
import Paper from './Paper';
import SidewaysStripView from './SidewaysStripView';
import StripView, { MAX_SHOWN_LENGTH_MM } from './StripView';

interface LiveStripProps {
  /** Compared by value. Without content, blank paper shows `emptyMessage`. */
  document: StripDocument | null | undefined;
  emptyMessage?: string;
  /** Lays the strip across the screen, for content that runs along the paper. */
  isSideways?: boolean;
}

/** An editor's real output with its length. The previous strip stays until the next is ready. */
export default function LiveStrip({ document, emptyMessage, isSideways = false }: LiveStripProps) {
  const { t } = useTranslation();
  const rendering = useStripBitmaps(document);
  const { value: bitmaps = [], error, isLoading } = rendering;
  const Strip = isSideways ? SidewaysStripView : StripView;
  return (
    <LiveStripFrame rendering={rendering} style={isSideways && styles.sidewaysFrame}>
      {bitmaps.length > 0 && <Strip bitmap={bitmaps[0]} />}
      {bitmaps.length === 0 && !error && (
        <Paper>
          <AppText variant="secondary" isCentered style={styles.placeholder}>
            {isLoading && document
              ? t('preview.rendering')
              : (emptyMessage ?? t('preview.emptyStrip'))}
          </AppText>
        </Paper>
      )}
      {getLengthMm(countRows(bitmaps)) > MAX_SHOWN_LENGTH_MM && (
        <AppText variant="secondary" color={colors.backdropText} isCentered>
          {t('preview.truncatedStrip')}
        </AppText>
      )}
    </LiveStripFrame>
  );
}

const styles = StyleSheet.create({
  sidewaysFrame: { maxWidth: '100%' },
  placeholder: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
