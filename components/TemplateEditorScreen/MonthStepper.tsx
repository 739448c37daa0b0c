import { addMonths } from 'date-fns/addMonths';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import { layout } from '@/components/ui/theme';
import { formatDate } from '@/templates/calendarDates';

interface MonthStepperProps {
  /** Any day of the month. */
  month: Date;
  onChange: (month: Date) => void;
}

export default function MonthStepper({ month, onChange }: MonthStepperProps) {
  const { t, i18n } = useTranslation();
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-left"
        label={t('templates.previousMonth')}
        isOutlined
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText variant="heading" aria-live="polite" isCentered style={layout.fill}>
        {formatDate(month, 'monthAndYear', i18n.language)}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('templates.nextMonth')}
        isOutlined
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}
