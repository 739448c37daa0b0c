import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DensityControl from '@/components/Printer/DensityControl';
import AppText from '@/components/ui/AppText';
import Stepper from '@/components/ui/Stepper';
import { layout } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/redux';
import { selectSupportsDensity } from '@/redux/savedPrintersSlice';
import { MAX_COPY_COUNT, type Density } from '@/types/print';

interface PrintJobOptionsProps {
  density: Density;
  copyCount: number;
  onDensityChange: (density: Density) => void;
  onCopyCountChange: (copyCount: number) => void;
}

export default function PrintJobOptions({
  density,
  copyCount,
  onDensityChange,
  onCopyCountChange,
}: PrintJobOptionsProps) {
  const { t } = useTranslation();
  const supportsDensity = useAppSelector(selectSupportsDensity);
  return (
    <>
      {supportsDensity && (
        <View style={[layout.wrappingRow, styles.densityRow]}>
          <AppText variant="heading">{t('preview.density')}</AppText>
          <View style={styles.densityControl}>
            <DensityControl value={density} onChange={onDensityChange} />
          </View>
        </View>
      )}
      <Stepper
        label={t('preview.copies')}
        value={copyCount}
        min={1}
        max={MAX_COPY_COUNT}
        onChange={onCopyCountChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  densityRow: { justifyContent: 'space-between' },
  densityControl: { flexBasis: 200, flexGrow: 1, maxWidth: 256 },
});
