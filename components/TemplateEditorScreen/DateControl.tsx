import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTemplateContext } from '@/components/Template/useTemplateContext';
import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import Chip from '@/components/ui/Chip';
import FormGroup from '@/components/ui/FormGroup';
import FormRow from '@/components/ui/FormRow';
import { formatDate } from '@/templates/calendarDates';
import { formatLocalDate } from '@/utils/localDate';

import CalendarGrid from './CalendarGrid';
import type { ControlProps } from './ControlProps';
import MonthStepper from './MonthStepper';

export default function DateControl({ field, label, value, onChange }: ControlProps<'date'>) {
  const { t } = useTranslation();
  const context = useTemplateContext();
  const [isOpen, setIsOpen] = useState(false);
  const date = field.parseValue(value, context);
  const isUnset = field.isRequired === true && value === '';
  const dateText = isUnset
    ? t('templates.chooseDate')
    : formatDate(date, 'fullDate', context.language);

  function handleSelect(selectedDate: Date) {
    const localDate = formatLocalDate(selectedDate);
    onChange(localDate === context.today && !field.isRequired ? '' : localDate);
    setIsOpen(false);
  }

  if (field.isMonth) {
    return (
      <FormGroup label={label}>
        <MonthStepper month={date} onChange={handleSelect} />
      </FormGroup>
    );
  }
  return (
    <FormRow label={label}>
      <Chip
        role="button"
        label={dateText}
        accessibilityLabel={`${label}: ${dateText}`}
        trailingIcon="calendar-blank-outline"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={label} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <CalendarGrid selectedDate={date} onSelect={handleSelect} />
        <Button
          label={t('templates.today')}
          variant="secondary"
          isCompact
          onPress={() => handleSelect(new Date())}
        />
      </BottomSheet>
    </FormRow>
  );
}
