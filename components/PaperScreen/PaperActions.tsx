import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PreviewButton from '@/components/Pdf/PreviewButton';
import PdfPageOptions from '@/components/Pdf/PdfPageOptions';
import { usePdfPrint } from '@/components/Pdf/usePdfPrint';
import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import { layout } from '@/components/ui/theme';
import type { PdfRenderer } from '@/pdf/PdfRenderer';
import type { PdfInfo } from '@/pdf/rendererProtocol';

interface PaperActionsProps {
  title: string;
  renderer: PdfRenderer;
  info: PdfInfo;
}

export default function PaperActions(props: PaperActionsProps) {
  const { t } = useTranslation();
  const [rangeText, setRangeText] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const pdfPrint = usePdfPrint({ ...props, sourceType: 'paper', rangeText });

  return (
    <View style={layout.row}>
      {!pdfPrint.progress && (
        <Button
          label={t('papers.options')}
          variant="secondary"
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <View style={layout.fill}>
        <PreviewButton pdfPrint={pdfPrint} />
      </View>
      <BottomSheet
        title={t('papers.optionsTitle')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <PdfPageOptions pdfPrint={pdfPrint} onRangeChange={setRangeText} />
        <Button
          label={t('common.done')}
          variant="success"
          isDisabled={!pdfPrint.pageNumbers?.length}
          onPress={() => setIsSheetVisible(false)}
        />
      </BottomSheet>
    </View>
  );
}
