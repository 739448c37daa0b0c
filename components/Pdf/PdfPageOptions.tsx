import { useTranslation } from 'react-i18next';

import PageLayoutControl from '@/components/PageLayoutControl';
import TextField from '@/components/ui/TextField';

import type { PdfPrint } from './usePdfPrint';

const MAX_RANGE_LENGTH = 200;

interface PdfPageOptionsProps {
  pdfPrint: PdfPrint;
  onRangeChange: (rangeText: string) => void;
}

export default function PdfPageOptions({ pdfPrint, onRangeChange }: PdfPageOptionsProps) {
  const { t } = useTranslation();
  const { pageCount, pageNumbers, rangeText, settings, updateSettings } = pdfPrint;

  function getRangeError() {
    if (pageNumbers === null) return t('documents.range.invalid', { pageCount });
    return pageNumbers.length === 0 ? t('documents.range.empty') : undefined;
  }

  return (
    <>
      <TextField
        label={t('documents.range.label')}
        hint={t('documents.range.hint')}
        error={getRangeError()}
        value={rangeText}
        maxLength={MAX_RANGE_LENGTH}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={onRangeChange}
      />
      <PageLayoutControl settings={settings} onChange={updateSettings} />
    </>
  );
}
