import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeJobSize } from '@/components/Printer/describeJob';
import JobThumbnail from '@/components/Printer/JobThumbnail';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import HapticPressable from '@/components/ui/HapticPressable';
import Tag from '@/components/ui/Tag';
import { layout, spacing } from '@/components/ui/theme';
import { useAppDispatch } from '@/hooks/redux';
import { reprintJob } from '@/redux/printQueueThunks';
import type { PrintJob } from '@/types/printJob';

const THUMBNAIL_SIZE = 72;
const OUTCOME_TONES = { printed: 'green', sent: 'blue', cancelled: 'gray' } as const;

function getOutcome({ status, isConfirmed }: PrintJob): keyof typeof OUTCOME_TONES {
  if (status === 'cancelled') return 'cancelled';
  return isConfirmed ? 'printed' : 'sent';
}

export default function HistoryCard({ job, onOpen }: { job: PrintJob; onOpen: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const outcome = getOutcome(job);

  return (
    <Card style={styles.card}>
      <HapticPressable onPress={onOpen} style={styles.details}>
        <JobThumbnail jobId={job.id} size={THUMBNAIL_SIZE} />
        <View style={styles.summary}>
          <AppText variant="heading" numberOfLines={1}>
            {job.title}
          </AppText>
          <AppText variant="secondary">{describeJobSize(t, job)}</AppText>
          <View style={[layout.wrappingRow, styles.outcome]}>
            <Tag label={t(`printer.history.outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
            <AppText variant="secondary">
              {format(job.updatedAt, t('printer.history.timePattern'))}
            </AppText>
          </View>
        </View>
      </HapticPressable>
      <Button
        label={t('printer.history.reprint')}
        accessibilityLabel={t('printer.history.reprintJob', { title: job.title })}
        variant="text"
        isCompact
        onPress={() => dispatch(reprintJob(job)).unwrap()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, gap: 2 },
  outcome: { rowGap: 2, marginTop: 2 },
});
