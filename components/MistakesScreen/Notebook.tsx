import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import QuestionActions from '@/components/Mistake/QuestionActions';
import ReviewPlan from '@/components/Review/ReviewPlan';
import Screen from '@/components/Screen';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { spacing } from '@/components/ui/theme';

import QuestionList from './QuestionList';
import { useQuestionList } from './useQuestionList';

const VIEWS = ['list', 'review'] as const;

/** The Mistakes tab of a notebook that has questions. */
export default function Notebook() {
  const { t } = useTranslation();
  const view = useLocalSearchParams().view === 'review' ? 'review' : 'list';
  const list = useQuestionList();
  const selectedIds = view === 'list' ? list.selectedIds : null;

  function endSelection() {
    list.setSelectedIds(null);
  }

  function handleChangeView(selectedView: (typeof VIEWS)[number]) {
    endSelection();
    router.setParams({ view: selectedView });
  }

  return (
    <Screen
      title={t('common.tabs.mistakes')}
      isTab
      isScrollable={false}
      footer={selectedIds && <QuestionActions ids={selectedIds} onDeleted={endSelection} />}
      onBack={selectedIds ? endSelection : undefined}
    >
      <View style={styles.viewSwitch}>
        <SegmentedControl
          label={t('mistakes.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`mistakes.views.${value}`) }))}
          value={view}
          onChange={handleChangeView}
          columnCount={VIEWS.length}
        />
      </View>
      {view === 'list' ? <QuestionList list={list} /> : <ReviewPlan />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingTop: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
