import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import HapticPressable from '@/components/ui/HapticPressable';
import Icon from '@/components/ui/Icon';
import { colors, layout, MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';

import type { QuestionListState } from './useQuestionList';

/** The number of matches with the Due filter, or the controls of selection mode. */
export default function ListSummary({ list }: { list: QuestionListState }) {
  const { t } = useTranslation();
  const { filter, selectedIds, setSelectedIds } = list;
  const matchCount = list.query.value?.matchCount ?? 0;
  const isEverythingSelected = matchCount > 0 && selectedIds?.length === matchCount;

  return (
    <View style={layout.row}>
      <AppText variant="label" color={colors.backdropText} aria-live="polite" style={layout.fill}>
        {selectedIds
          ? t('mistakes.list.selectedCount', { selectedCount: selectedIds.length })
          : t('mistakes.mistakeCount', { count: matchCount })}
      </AppText>
      {selectedIds ? (
        <Button
          label={t(isEverythingSelected ? 'mistakes.list.selectNone' : 'mistakes.list.selectAll')}
          variant="text"
          isCompact
          onPress={isEverythingSelected ? () => setSelectedIds([]) : list.selectAllQuestions}
        />
      ) : (
        <HapticPressable
          role="checkbox"
          aria-label={t('mistakes.list.dueOnly')}
          aria-checked={filter.isDueOnly}
          onPress={() => list.updateFilter({ isDueOnly: !filter.isDueOnly })}
          style={styles.dueFilter}
        >
          <Icon
            name={filter.isDueOnly ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={18}
            color={colors.successText}
          />
          <AppText variant="label" color={colors.successText}>
            {t('mistakes.list.dueOnly')}
          </AppText>
        </HapticPressable>
      )}
      <Button
        label={t(selectedIds ? 'common.done' : 'mistakes.list.select')}
        variant="text"
        isCompact
        onPress={() => setSelectedIds(selectedIds ? null : [])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dueFilter: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
