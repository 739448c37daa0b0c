import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Chip from './Chip';
import HapticPressable from './HapticPressable';
import SegmentedControl, { type Option } from './SegmentedControl';
import SelectionMark from './SelectionMark';
import { colors, layout, spacing } from './theme';

interface SelectProps<Value> {
  /** The sheet's title, and the start of the chip's accessibility label. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The chip's text; by default the selected option's label. */
  chipLabel?: string;
  /** Tints the chip, for a filter that is in effect. */
  isHighlighted?: boolean;
  /** Shows short options as a grid instead of a list. */
  columnCount?: number;
}

/** A chip that opens a sheet of options. */
export default function Select<Value>({
  label,
  options,
  value,
  onChange,
  chipLabel,
  isHighlighted = false,
  columnCount,
}: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function handleChange(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip
        role="button"
        label={chipLabel ?? selectedLabel ?? label}
        accessibilityLabel={selectedLabel === undefined ? label : `${label}: ${selectedLabel}`}
        trailingIcon="chevron-down"
        isSelected={isHighlighted}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={label} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        {columnCount === undefined ? (
          <View role="radiogroup" aria-label={label}>
            {options.map((option, index) => (
              <HapticPressable
                key={index}
                role="radio"
                aria-checked={option.value === value}
                onPress={() => handleChange(option.value)}
                style={[layout.row, styles.option]}
              >
                <AppText style={layout.fill}>{option.label}</AppText>
                <SelectionMark isSelected={option.value === value} />
              </HapticPressable>
            ))}
          </View>
        ) : (
          <SegmentedControl
            label={label}
            options={options}
            value={value}
            onChange={handleChange}
            columnCount={columnCount}
          />
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
});
