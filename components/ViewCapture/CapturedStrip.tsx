import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LiveStrip from '@/components/Strip/LiveStrip';
import Notice from '@/components/ui/Notice';
import type { useCapturedDocument } from '@/hooks/useViewCapture';
import { getErrorMessage } from '@/utils/errors';

/** The live strip of an editor whose blocks are captured. */
export default function CapturedStrip({
  capture,
}: {
  capture: ReturnType<typeof useCapturedDocument>;
}) {
  const { t } = useTranslation();
  if (capture.error) {
    return (
      <Notice
        tone="coral"
        icon="alert-circle-outline"
        message={getErrorMessage(capture.error)}
        action={{ label: t('common.retry'), onPress: capture.retryCapture }}
      />
    );
  }
  return (
    <View aria-busy={capture.isCapturing}>
      <LiveStrip
        document={capture.document}
        emptyMessage={capture.isCapturing ? t('preview.rendering') : undefined}
      />
    </View>
  );
}
