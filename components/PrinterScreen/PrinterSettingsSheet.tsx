import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import Confirmation from '@/components/ui/Confirmation';
import Stepper from '@/components/ui/Stepper';
import { useAppDispatch } from '@/hooks/redux';
import { usePrintNow } from '@/hooks/usePrintNow';
import { MAX_FEED_LENGTH_MM } from '@/printer/PrinterProtocol';
import {
  forgetPrinter,
  type SavedPrinter,
  updatePrinterSettings,
} from '@/redux/savedPrintersSlice';
import { buildTestPageStrip } from '@/stripBuilders/buildTestPageStrip';

/** The coarsest feed unit among the protocols. */
const FEED_STEP_MM = 2;

interface PrinterSettingsSheetProps {
  printer: SavedPrinter;
  isVisible: boolean;
  onClose: () => void;
}

export default function PrinterSettingsSheet({
  printer,
  isVisible,
  onClose,
}: PrinterSettingsSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { printNow } = usePrintNow();
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);
  const name = printer.name || t('printer.unnamed');
  const feedText = t('common.lengthMm', { lengthMm: printer.feedLengthMm });

  async function handleTestPage() {
    const title = t('printer.testPage.title');
    const document = buildTestPageStrip({
      title,
      printerName: name,
      fields: [
        [t('printer.density'), t(`printer.densities.level${printer.density}`)],
        [t('printer.settings.feed'), feedText],
      ],
      footer: t('printer.testPage.footer'),
    });
    await printNow({ title, sourceType: 'text', documents: [document] });
    onClose();
  }

  if (isConfirmVisible) {
    const closeConfirmation = () => setIsConfirmVisible(false);
    return (
      <BottomSheet
        title={t('printer.settings.forgetTitle', { name })}
        isVisible={isVisible}
        onClose={closeConfirmation}
      >
        <Confirmation
          message={t('printer.settings.forgetMessage')}
          confirmLabel={t('printer.settings.forgetConfirm')}
          onConfirm={() => dispatch(forgetPrinter())}
          onClose={closeConfirmation}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title={t('printer.settings.title')} isVisible={isVisible} onClose={onClose}>
      <Stepper
        label={t('printer.settings.feed')}
        description={t('printer.settings.feedDescription')}
        value={printer.feedLengthMm}
        valueText={feedText}
        min={0}
        max={MAX_FEED_LENGTH_MM}
        step={FEED_STEP_MM}
        onChange={(feedLengthMm) => dispatch(updatePrinterSettings({ feedLengthMm }))}
      />
      <Button label={t('printer.testPage.print')} icon="printer" onPress={handleTestPage} />
      <Button
        label={t('printer.settings.forget')}
        variant="dangerText"
        onPress={() => setIsConfirmVisible(true)}
      />
    </BottomSheet>
  );
}
