import { useTranslation } from 'react-i18next';

import Select from '@/components/ui/Select';
import { PRINT_FONTS, type PrintFont } from '@/types/styledText';

interface FontPickerProps {
  value: PrintFont;
  onChange: (font: PrintFont) => void;
}

export default function FontPicker(props: FontPickerProps) {
  const { t } = useTranslation();
  const options = PRINT_FONTS.map((value) => ({ value, label: t(`textPrint.fonts.${value}`) }));
  return <Select label={t('textPrint.font')} options={options} {...props} />;
}
