import { useTranslation } from 'react-i18next';

import { describeError } from '@/components/Printer/describeJob';
import { useAppDispatch } from '@/hooks/redux';
import { useServices } from '@/hooks/useServices';
import { getPrinterErrorCode } from '@/printer/PrinterError';
import { connectPrinter } from '@/redux/printerSlice';
import type { PrinterIdentity } from '@/types/printer';
import { showToast } from '@/utils/toast';

/** Returns a function that connects at the user's request and reports the result in a toast. */
export function useConnectPrinter() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { printerLink } = useServices();

  return async (printer: PrinterIdentity): Promise<void> => {
    printerLink.stopScan();
    try {
      await dispatch(connectPrinter(printer)).unwrap();
      showToast(
        'success',
        t('printer.toasts.connected', { name: printer.name || t('printer.unnamed') }),
      );
    } catch (error) {
      const code = getPrinterErrorCode(error);
      if (code !== 'cancelled') showToast('error', describeError(t, code));
    }
  };
}
