import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import FormRow from './FormRow';
import IconButton from './IconButton';

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Shown instead of `value`, for instance with its unit. */
  valueText?: string;
  onChange: (value: number) => void;
}

export default function Stepper({
  label,
  description,
  value,
  min,
  max,
  step = 1,
  valueText = String(value),
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <FormRow label={label} description={description}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        isOutlined
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText variant="heading" isCentered aria-live="polite" style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        isOutlined
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </FormRow>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 28, fontVariant: ['tabular-nums'] },
});
