import { useTranslation } from 'react-i18next';

import SegmentedControl from '@/components/ui/SegmentedControl';
import { DENSITIES, type Density } from '@/types/print';

interface DensityControlProps {
  value: Density;
  onChange: (density: Density) => void;
}

export default function DensityControl({ value, onChange }: DensityControlProps) {
  const { t } = useTranslation();
  const options = DENSITIES.map((density) => ({
    value: density,
    label: t(`printer.densities.level${density}`),
  }));
  return (
    <SegmentedControl
      label={t('printer.density')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
