import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import LoadingState from '@/components/ui/LoadingState';

import type { PdfPrint } from './usePdfPrint';

/** Opens Print Preview, and shows progress with Cancel while the pages are rendered. */
export default function PreviewButton({ pdfPrint }: { pdfPrint: PdfPrint }) {
  const { t } = useTranslation();
  const { progress, previewPages, cancelPreview } = pdfPrint;
  const pageNumbers = pdfPrint.pageNumbers ?? [];
  const count = pageNumbers.length;

  if (progress) {
    return (
      <LoadingState
        message={t('documents.preparing', progress)}
        progress={(progress.position - 1) / progress.pageCount}
        onCancel={cancelPreview}
      />
    );
  }
  return (
    <Button
      label={count > 0 ? t('documents.preview', { count }) : t('common.preview')}
      icon="printer-eye"
      isDisabled={count === 0}
      onPress={() => previewPages(pageNumbers)}
    />
  );
}
