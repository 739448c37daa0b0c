import { useTranslation } from 'react-i18next';

import SliderRow from '@/components/ui/SliderRow';
import Stepper from '@/components/ui/Stepper';

import type { ControlProps } from './ControlProps';

const MAX_STEPPER_STEP_COUNT = 40;

export default function NumberControl({ field, label, value, onChange }: ControlProps<'number'>) {
  const { t } = useTranslation();
  const { min, max, step = 1, unit } = field;
  const amount = field.parseValue(value);
  const unitTexts = { mm: t('common.lengthMm', { lengthMm: amount }), hour: `${amount}:00` };
  const Control = (max - min) / step > MAX_STEPPER_STEP_COUNT ? SliderRow : Stepper;
  return (
    <Control
      label={label}
      min={min}
      max={max}
      step={step}
      value={amount}
      valueText={unit ? unitTexts[unit] : String(amount)}
      onChange={(nextAmount) => onChange(String(Math.round(nextAmount)))}
    />
  );
}
