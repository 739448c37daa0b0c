import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import SectionHeader from '@/components/ui/SectionHeader';
import { layout } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectPendingJobs } from '@/redux/printQueueSlice';
import { cancelPrintJobs } from '@/redux/printQueueThunks';

import QueuedJobCard from './QueuedJobCard';

/** Keeps the list of nearby printers within reach below a long queue. */
const COLLAPSED_JOB_COUNT = 3;

export default function QueueSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const jobs = useAppSelector(selectPendingJobs);
  const [isExpanded, setIsExpanded] = useState(false);
  if (jobs.length === 0) return null;
  const visibleJobs = isExpanded ? jobs : jobs.slice(0, COLLAPSED_JOB_COUNT);

  return (
    <View style={layout.column}>
      <SectionHeader title={t('printer.queue.title')}>
        {jobs.length > 1 && (
          <Button
            label={t('printer.queue.cancelAll')}
            variant="text"
            isCompact
            onPress={() => dispatch(cancelPrintJobs(jobs.map(({ id }) => id))).unwrap()}
          />
        )}
      </SectionHeader>
      {visibleJobs.map((job) => (
        <QueuedJobCard key={job.id} job={job} />
      ))}
      {visibleJobs.length < jobs.length && (
        <Button
          label={t('printer.queue.showAll', { jobCount: jobs.length })}
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
