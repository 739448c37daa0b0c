import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import type { SavedPrinter } from '@/redux/savedPrintersSlice';

import PrinterSettingsSheet from './PrinterSettingsSheet';

function SettingsRow({ printer }: { printer: SavedPrinter }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={t('printer.settings.title')}
        subtitle={t('printer.settings.summary')}
        icon="cog-outline"
        tone="blue"
        onPress={() => setIsSheetVisible(true)}
      />
      <PrinterSettingsSheet
        printer={printer}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export default function PrinterMenu({ printer }: { printer: SavedPrinter | undefined }) {
  const { t } = useTranslation();
  return (
    <Card>
      {printer && <SettingsRow printer={printer} />}
      <ListRow
        title={t('printer.history.title')}
        subtitle={t('printer.history.summary')}
        icon="history"
        tone="violet"
        onPress={() => router.navigate('/print-history')}
      />
    </Card>
  );
}
