import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import HapticPressable from '@/components/ui/HapticPressable';
import { colors, layout, radii } from '@/components/ui/theme';
import type { CollageLayout } from '@/stripBuilders/collageLayouts';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { scaleBox } from './scaleBox';

const DIAGRAM_SIZE = 46;

interface LayoutPickerProps {
  layouts: CollageLayout[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export default function LayoutPicker({ layouts, selectedIndex, onSelect }: LayoutPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('image.layout')} style={layout.row}>
      {layouts.map(({ height, cells }, index) => {
        const isSelected = index === selectedIndex;
        const scale = DIAGRAM_SIZE / Math.max(STRIP_WIDTH_DOTS, height);
        return (
          <HapticPressable
            key={index}
            role="radio"
            aria-label={t('image.layoutNumber', { number: index + 1 })}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View style={{ width: STRIP_WIDTH_DOTS * scale, height: height * scale }}>
              {cells.map((cell, cellIndex) => (
                <View
                  key={cellIndex}
                  style={[scaleBox(cell, scale), styles.cell, isSelected && styles.selectedCell]}
                />
              ))}
            </View>
          </HapticPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  selectedOption: { borderColor: colors.success, backgroundColor: colors.successSurface },
  cell: { borderWidth: 0.5, borderColor: colors.surface, backgroundColor: colors.controlBorder },
  selectedCell: { borderColor: colors.successSurface, backgroundColor: colors.successText },
});
