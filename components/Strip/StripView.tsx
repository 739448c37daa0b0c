import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MonoBitmap } from '@/types/bitmap';
import { getLengthMm } from '@/utils/stripGeometry';

import BitmapImage from './BitmapImage';
import Paper from './Paper';
import { BAND_LENGTH_MM, splitIntoBands } from './splitIntoBands';

/** Only Print Preview virtualizes its bands, so other screens show the start of a long strip. */
export const MAX_SHOWN_LENGTH_MM = 500;

/** A bitmap on paper that fills the parent's width. */
export default function StripView({ bitmap }: { bitmap: MonoBitmap }) {
  const { t } = useTranslation();
  const bands = useMemo(
    () => splitIntoBands(bitmap).slice(0, MAX_SHOWN_LENGTH_MM / BAND_LENGTH_MM),
    [bitmap],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('preview.strip', { lengthMm: getLengthMm(bitmap.rowCount) })}
    >
      <Paper>
        {bands.map((band, index) => (
          <BitmapImage key={index} bitmap={band} />
        ))}
      </Paper>
    </View>
  );
}
