import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeJobSize } from '@/components/Printer/describeJob';
import { useJobBitmap } from '@/components/Printer/useJobBitmap';
import StripView, { MAX_SHOWN_LENGTH_MM } from '@/components/Strip/StripView';
import AppText from '@/components/ui/AppText';
import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import Confirmation from '@/components/ui/Confirmation';
import Notice from '@/components/ui/Notice';
import { colors, layout, radii, spacing } from '@/components/ui/theme';
import { useAppDispatch } from '@/hooks/redux';
import { deleteFinishedJob } from '@/redux/printQueueSlice';
import { reprintJob } from '@/redux/printQueueThunks';
import type { PrintJob } from '@/types/printJob';
import { DOTS_PER_MM } from '@/utils/stripGeometry';

/** The strip of a finished job, with Reprint and Delete. */
export default function JobSheet({ job, onClose }: { job: PrintJob; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bitmap = useJobBitmap(job.id, MAX_SHOWN_LENGTH_MM * DOTS_PER_MM);
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);

  async function handleReprint() {
    await dispatch(reprintJob(job)).unwrap();
    onClose();
  }

  if (isConfirmVisible) {
    const closeConfirmation = () => setIsConfirmVisible(false);
    return (
      <BottomSheet title={t('printer.history.deleteTitle')} isVisible onClose={closeConfirmation}>
        <Confirmation
          message={t('printer.history.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => dispatch(deleteFinishedJob(job.id)).unwrap()}
          onClose={closeConfirmation}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title={job.title} isVisible onClose={onClose}>
      <View style={layout.row}>
        <Button
          label={t('common.delete')}
          variant="secondary"
          onPress={() => setIsConfirmVisible(true)}
          style={layout.fill}
        />
        <Button
          label={t('printer.history.reprint')}
          icon="printer"
          onPress={handleReprint}
          style={layout.fill}
        />
      </View>
      {job.status === 'done' && !job.isConfirmed && (
        <Notice tone="blue" message={t('printer.history.unconfirmed')} />
      )}
      <View style={styles.stripFrame}>
        {bitmap && <StripView bitmap={bitmap} />}
        <AppText variant="secondary" isCentered>
          {describeJobSize(t, job)}
        </AppText>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stripFrame: {
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.mutedSurface,
  },
});
