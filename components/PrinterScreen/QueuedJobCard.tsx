import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError, describeJobSize } from '@/components/Printer/describeJob';
import JobThumbnail from '@/components/Printer/JobThumbnail';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ProgressBar from '@/components/ui/ProgressBar';
import { colors, layout, spacing } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectIsConnected } from '@/redux/printerSlice';
import { cancelPrintJobs, retryPrintJob } from '@/redux/printQueueThunks';
import type { PrintJob } from '@/types/printJob';

const THUMBNAIL_SIZE = 56;

function describeState(t: TFunction, job: PrintJob, isConnected: boolean): string {
  const { copyCount, completedCopyCount } = job;
  if (job.error) return describeError(t, job.error);
  if (job.status === 'queued')
    return t(isConnected ? 'printer.queue.waiting' : 'printer.queue.waitingForPrinter');
  if (copyCount === 1) return t('printer.queue.printing');
  return t('printer.queue.printingCopy', { copyNumber: completedCopyCount + 1, copyCount });
}

export default function QueuedJobCard({ job }: { job: PrintJob }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { copyCount, completedCopyCount } = job;
  const isSending = job.status === 'sending';
  const isFailed = job.status === 'failed';
  const isConnected = useAppSelector(selectIsConnected);
  const copyPercent = useAppSelector((state) => (isSending ? state.printQueue.copyPercent : 0));
  const handleCancel = () => dispatch(cancelPrintJobs([job.id])).unwrap();
  const handleRetry = () => dispatch(retryPrintJob(job.id)).unwrap();

  return (
    <Card>
      <View style={[layout.row, styles.summary]}>
        <JobThumbnail jobId={job.id} size={THUMBNAIL_SIZE} />
        <View style={layout.fill}>
          <AppText variant="heading" numberOfLines={1}>
            {job.title}
          </AppText>
          <AppText variant="secondary">
            {describeJobSize(t, job)}
            {!isSending &&
              completedCopyCount > 0 &&
              ` · ${t('printer.job.completedCopies', { completedCopyCount })}`}
          </AppText>
          <AppText variant="secondary" color={isFailed ? colors.actionText : undefined}>
            {describeState(t, job, isConnected)}
          </AppText>
        </View>
        {!isFailed && (
          <Button
            label={t('common.cancel')}
            variant="dangerText"
            isCompact
            onPress={handleCancel}
          />
        )}
      </View>
      {isSending && (
        <ProgressBar
          label={job.title}
          progress={(completedCopyCount + copyPercent / 100) / copyCount}
        />
      )}
      {isFailed && (
        <View style={layout.row}>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            isCompact
            onPress={handleCancel}
            style={layout.fill}
          />
          <Button label={t('common.retry')} isCompact onPress={handleRetry} style={layout.fill} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
