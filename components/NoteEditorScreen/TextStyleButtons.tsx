import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import FontPicker from '@/components/FontPicker';
import HapticPressable from '@/components/ui/HapticPressable';
import Icon from '@/components/ui/Icon';
import { colors, MIN_TOUCH_SIZE, radii } from '@/components/ui/theme';
import type { NoteTextBlock } from '@/types/note';

interface TextStyleButtonsProps {
  block: NoteTextBlock;
  onChange: (block: NoteTextBlock) => void;
}

export default function TextStyleButtons({ block, onChange }: TextStyleButtonsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FontPicker value={block.font} onChange={(font) => onChange({ ...block, font })} />
      <HapticPressable
        role="checkbox"
        aria-label={t('notes.bold')}
        aria-checked={block.isBold}
        onPress={() => onChange({ ...block, isBold: !block.isBold })}
        style={[styles.toggle, block.isBold && styles.checkedToggle]}
      >
        <Icon name="format-bold" size={24} color={block.isBold ? colors.successText : undefined} />
      </HapticPressable>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  checkedToggle: { backgroundColor: colors.successSurface },
});
