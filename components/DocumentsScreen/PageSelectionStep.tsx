import { useTranslation } from 'react-i18next';

import PreviewButton from '@/components/Pdf/PreviewButton';
import PdfPageOptions from '@/components/Pdf/PdfPageOptions';
import { usePdfPrint } from '@/components/Pdf/usePdfPrint';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { formatPageRange } from '@/pdf/pageRange';
import type { PdfRenderer } from '@/pdf/PdfRenderer';
import type { PdfInfo } from '@/pdf/rendererProtocol';
import { closeDocument, setRangeText, type OpenDocument } from '@/redux/documentSlice';

import FileCard from './FileCard';
import PageStrip from './PageStrip';
import PageThumbnails from './PageThumbnails';

interface PageSelectionStepProps {
  document: OpenDocument;
  renderer: PdfRenderer;
  info: PdfInfo;
  onChooseFile: () => Promise<void>;
}

export default function PageSelectionStep({
  document,
  renderer,
  info,
  onChooseFile,
}: PageSelectionStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rangeText = useAppSelector((state) => state.document.rangeText);
  const pdfPrint = usePdfPrint({
    renderer,
    info,
    title: document.name,
    sourceType: 'document',
    rangeText,
  });
  const selectedPageNumbers = pdfPrint.pageNumbers ?? [];

  function handleRangeChange(text: string) {
    dispatch(setRangeText(text));
  }

  return (
    <Screen title={t('documents.title')} footer={<PreviewButton pdfPrint={pdfPrint} />}>
      <FileCard file={document} pageCount={info.pageCount}>
        <Button label={t('documents.changeFile')} variant="text" isCompact onPress={onChooseFile} />
        <IconButton
          icon="close"
          label={t('documents.closeFile')}
          onPress={() => dispatch(closeDocument())}
        />
      </FileCard>
      <PageThumbnails
        renderer={renderer}
        info={info}
        selectedPageNumbers={selectedPageNumbers}
        onChange={(pageNumbers) => handleRangeChange(formatPageRange(pageNumbers))}
      />
      <Card>
        <PdfPageOptions pdfPrint={pdfPrint} onRangeChange={handleRangeChange} />
      </Card>
      <PageStrip
        renderer={renderer}
        pageNumber={selectedPageNumbers.at(0) ?? 1}
        settings={pdfPrint.settings}
      />
    </Screen>
  );
}
