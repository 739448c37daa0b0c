import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import BluetoothProblemCard from '@/components/PrinterScreen/BluetoothProblemCard';
import CurrentPrinterCard from '@/components/PrinterScreen/CurrentPrinterCard';
import NearbySection from '@/components/PrinterScreen/NearbySection';
import PrinterMenu from '@/components/PrinterScreen/PrinterMenu';
import QueueSection from '@/components/PrinterScreen/QueueSection';
import Screen from '@/components/Screen';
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
    <Screen title={t('printer.title')}>
      {printer && <CurrentPrinterCard printer={printer} />}
      <QueueSection />
      {bluetoothProblem ? <BluetoothProblemCard problem={bluetoothProblem} /> : <NearbySection />}
      <PrinterMenu printer={printer} />
    </Screen>
  );
}
