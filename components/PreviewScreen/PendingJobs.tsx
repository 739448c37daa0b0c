import { useTranslation } from 'react-i18next';

import QueuedJobCard from '@/components/PrinterScreen/QueuedJobCard';
import Button from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/redux';
import { cancelPrintJobs } from '@/redux/printQueueThunks';
import type { PrintJob } from '@/types/printJob';

/** The progress of the first of `jobs`, which is the next to print. */
export default function PendingJobs({ jobs }: { jobs: PrintJob[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <QueuedJobCard job={jobs[0]} />
      {jobs.length > 1 && (
        <Button
          label={t('preview.cancelRemaining', { jobCount: jobs.length })}
          variant="dangerText"
          isCompact
          onPress={() => dispatch(cancelPrintJobs(jobs.map(({ id }) => id))).unwrap()}
        />
      )}
    </>
  );
}
