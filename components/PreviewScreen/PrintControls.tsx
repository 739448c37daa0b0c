import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import ConfirmSheet from '@/components/ui/ConfirmSheet';
import LoadingState from '@/components/ui/LoadingState';
import { layout } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { countRows } from '@/raster/bitmap';
import { enqueuePrintJobs, selectPendingJobs } from '@/redux/printQueueSlice';
import {
  selectCurrentPrinter,
  selectPrinterDensity,
  updatePrinterSettings,
} from '@/redux/savedPrintersSlice';
import type { MonoBitmap } from '@/types/bitmap';
import type { Density } from '@/types/print';
import type { PrintRequest } from '@/types/strip';
import { getLengthMm, MAX_JOB_LENGTH_MM } from '@/utils/stripGeometry';

import PendingJobs from './PendingJobs';
import PrintJobOptions from './PrintJobOptions';
import { useRenderAll } from './useRenderAll';

interface PrintControlsProps {
  request: PrintRequest;
  /** The jobs of the document on screen; empty while it is rendering. */
  shownBitmaps: MonoBitmap[];
}

export default function PrintControls({ request, shownBitmaps }: PrintControlsProps) {
  const { t } = useTranslation();
  const { title, sourceType, documents } = request;
  const dispatch = useAppDispatch();
  const { renderAll, cancelRendering, progress } = useRenderAll(documents);
  // A known printer remembers its own density.
  const [localDensity, setLocalDensity] = useState(useAppSelector(selectPrinterDensity));
  const density = useAppSelector(selectCurrentPrinter)?.density ?? localDensity;
  const [copyCount, setCopyCount] = useState(1);
  const [confirmation, setConfirmation] = useState({ isVisible: false, bitmaps: shownBitmaps });
  const [jobIds, setJobIds] = useState<number[]>([]);
  const pendingJobs = useAppSelector(selectPendingJobs).filter(({ id }) => jobIds.includes(id));

  // Print stays disabled until its jobs finish, so that a double tap prints once.
  const isBusy = pendingJobs.length > 0 || progress !== null;
  const hasPages = documents.length > 1;
  const getTotalLengthMm = (bitmaps: MonoBitmap[]) => getLengthMm(countRows(bitmaps) * copyCount);

  function handleDensityChange(value: Density) {
    setLocalDensity(value);
    dispatch(updatePrinterSettings({ density: value }));
  }

  async function enqueueBitmaps(bitmaps: MonoBitmap[]) {
    const jobs = await dispatch(
      enqueuePrintJobs({ title, sourceType, bitmaps, density, copyCount }),
    ).unwrap();
    setJobIds((earlierIds) => [...earlierIds, ...jobs.map(({ id }) => id)]);
  }

  async function printBitmaps(bitmaps: MonoBitmap[]) {
    if (getTotalLengthMm(bitmaps) > MAX_JOB_LENGTH_MM)
      setConfirmation({ isVisible: true, bitmaps });
    else await enqueueBitmaps(bitmaps);
  }

  return (
    <>
      {progress !== null && (
        <LoadingState
          message={t('preview.renderingAll')}
          progress={progress}
          onCancel={cancelRendering}
        />
      )}
      {pendingJobs.length > 0 && <PendingJobs jobs={pendingJobs} />}
      {!isBusy && (
        <PrintJobOptions
          density={density}
          copyCount={copyCount}
          onDensityChange={handleDensityChange}
          onCopyCountChange={setCopyCount}
        />
      )}
      <View style={layout.row}>
        <Button
          label={t(hasPages ? 'preview.printPage' : 'common.print')}
          icon={hasPages ? undefined : 'printer'}
          variant={hasPages ? 'secondary' : 'primary'}
          isDisabled={isBusy || shownBitmaps.length === 0}
          onPress={() => printBitmaps(shownBitmaps)}
          style={layout.fill}
        />
        {hasPages && (
          <Button
            label={t('preview.printAll')}
            icon="printer"
            isDisabled={isBusy}
            onPress={async () => printBitmaps(await renderAll())}
            style={layout.fill}
          />
        )}
      </View>
      <ConfirmSheet
        title={t('preview.longPrint.title')}
        message={t('preview.longPrint.message', {
          lengthM: (getTotalLengthMm(confirmation.bitmaps) / 1000).toFixed(1),
        })}
        confirmLabel={t('preview.longPrint.confirm')}
        isVisible={confirmation.isVisible}
        onConfirm={() => confirmation.isVisible && enqueueBitmaps(confirmation.bitmaps)}
        onClose={() => setConfirmation({ ...confirmation, isVisible: false })}
      />
    </>
  );
}
