import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import HistoryCard from '@/components/PrintHistoryScreen/HistoryCard';
import JobSheet from '@/components/PrintHistoryScreen/JobSheet';
import Screen from '@/components/Screen';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { colors, layout } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/redux';
import { MAX_HISTORY_JOB_COUNT } from '@/printer/queueRules';
import { selectFinishedJobs } from '@/redux/printQueueSlice';

export default function PrintHistoryRoute() {
  const { t } = useTranslation();
  const jobs = useAppSelector(selectFinishedJobs);
  const [openJobId, setOpenJobId] = useState<number | null>(null);
  const openJob = jobs.find(({ id }) => id === openJobId);

  return (
    <Screen title={t('printer.history.title')} isScrollable={false}>
      <FlatList
        data={jobs}
        renderItem={({ item }) => <HistoryCard job={item} onOpen={() => setOpenJobId(item.id)} />}
        keyExtractor={({ id }) => String(id)}
        windowSize={5}
        contentContainerStyle={layout.screenContent}
        ListEmptyComponent={
          <EmptyState
            title={t('printer.history.emptyTitle')}
            message={t('printer.history.emptyMessage')}
          >
            <Button
              label={t('printer.history.emptyAction')}
              onPress={() => router.dismissTo('/tools')}
            />
          </EmptyState>
        }
        ListFooterComponent={
          jobs.length === 0 ? null : (
            <AppText variant="secondary" color={colors.backdropText} isCentered>
              {t('printer.history.retention', { jobCount: MAX_HISTORY_JOB_COUNT })}
            </AppText>
          )
        }
      />
      {openJob && <JobSheet job={openJob} onClose={() => setOpenJobId(null)} />}
    </Screen>
  );
}
