import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import BluetoothProblemCard from '@/components/PrinterScreen/BluetoothProblemCard';
import CurrentPrinterCard from '@/components/PrinterScreen/CurrentPrinterCard';
import NearbySection from '@/components/PrinterScreen/NearbySection';
import QueueSection from '@/components/PrinterScreen/QueueSection';
import Screen from '@/components/Screen';
import IconButton from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { findPrinter } from '@/redux/printerThunks';
import { selectCurrentPrinter } from '@/redux/savedPrintersSlice';

export default function PrinterRoute() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const printer = useAppSelector(selectCurrentPrinter);
  const bluetoothProblem = useAppSelector((state) => state.printer.bluetoothProblem);

  useEffect(() => {
    void dispatch(findPrinter());
  }, [dispatch]);

  return (
    <Screen
      title={t('printer.title')}
      headerAction={
        <IconButton
          icon="history"
          label={t('printer.history.title')}
          onPress={() => router.navigate('/print-history')}
        />
      }
    >
      {printer && <CurrentPrinterCard printer={printer} />}
      <QueueSection />
      {bluetoothProblem ? <BluetoothProblemCard problem={bluetoothProblem} /> : <NearbySection />}
    </Screen>
  );
}
