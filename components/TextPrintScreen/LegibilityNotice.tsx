import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@/components/ui/Notice';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import type { TextStripOptions } from '@/stripBuilders/buildTextStrip';

import { findLegibleLength } from './findLegibleLength';

interface LegibilityNoticeProps {
  options: TextStripOptions;
  onLengthChange: (lengthMm: number) => void;
}

/** Offers the shortest legible length when a fixed length makes the text too small. */
export default function LegibilityNotice({ options, onLengthChange }: LegibilityNoticeProps) {
  const { t } = useTranslation();
  const { raster } = useServices();
  const { value: lengthMm } = useAsyncValue(
    useCallback((signal) => findLegibleLength(raster, options, signal), [raster, options]),
  );

  if (lengthMm === null) return <Notice message={t('textPrint.neverLegible')} />;
  if (lengthMm === undefined || lengthMm <= options.lengthMm) return null;
  return (
    <Notice
      message={t('textPrint.tooSmall')}
      action={{
        label: t('textPrint.useLength', { lengthMm }),
        onPress: () => onLengthChange(lengthMm),
      }}
    />
  );
}
