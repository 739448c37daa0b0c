import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import BottomSheet from '@/components/ui/BottomSheet';
import ListRow from '@/components/ui/ListRow';
import { PRINTER_FAMILIES, type PrinterFamily } from '@/types/printer';

interface ModelSheetProps {
  isVisible: boolean;
  onSelect: (family: PrinterFamily) => void;
  onClose: () => void;
}

/** Asks for the protocol family of a device that detection did not recognize. */
export default function ModelSheet({ isVisible, onSelect, onClose }: ModelSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('printer.models.title')} isVisible={isVisible} onClose={onClose}>
      <AppText variant="secondary">{t('printer.models.description')}</AppText>
      {PRINTER_FAMILIES.map((family) => (
        <ListRow
          key={family}
          title={t(`printer.models.${family}.name`)}
          subtitle={t(`printer.models.${family}.examples`)}
          onPress={() => onSelect(family)}
        />
      ))}
    </BottomSheet>
  );
}
