import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import HapticPressable from '@/components/ui/HapticPressable';
import { colors, layout, MIN_TOUCH_SIZE, radii } from '@/components/ui/theme';
import { formatDate, listMonthWeeks, listWeekdayNames } from '@/templates/calendarDates';

import MonthStepper from './MonthStepper';

const MAX_WEEK_COUNT = 6;

interface CalendarGridProps {
  selectedDate: Date;
  onSelect: (date: Date) => void;
}

export default function CalendarGrid({ selectedDate, onSelect }: CalendarGridProps) {
  const { language } = useTranslation().i18n;
  const [month, setMonth] = useState(selectedDate);

  function renderDay(day: Date | null, index: number) {
    if (day === null) return <View key={index} style={layout.fill} />;
    const isSelected = isSameDay(day, selectedDate);
    return (
      <HapticPressable
        key={index}
        role="radio"
        aria-label={formatDate(day, 'fullDate', language)}
        aria-checked={isSelected}
        onPress={() => onSelect(day)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <AppText color={isSelected ? colors.inverseText : colors.bodyText}>{day.getDate()}</AppText>
      </HapticPressable>
    );
  }

  return (
    <>
      <MonthStepper month={month} onChange={setMonth} />
      <View aria-hidden style={styles.week}>
        {listWeekdayNames('narrowWeekday', language).map((name, index) => (
          <AppText key={index} variant="caption" isCentered style={layout.fill}>
            {name}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" style={styles.weeks}>
        {listMonthWeeks(month, 'monday').map((days, index) => (
          <View key={index} style={styles.week}>
            {days.map(renderDay)}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the month buttons under the user's thumb.
  weeks: { minHeight: MAX_WEEK_COUNT * MIN_TOUCH_SIZE },
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  selectedDay: { backgroundColor: colors.successText },
});
