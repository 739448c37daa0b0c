import { StyleSheet, View, type DimensionValue } from 'react-native';

import Chip from './Chip';
import { spacing } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Lays the options out as a grid. By default they share one row and wrap only when too wide. */
  columnCount?: number;
}

/** A few segments get equal widths. More than that are sized by their labels, so that they fit. */
function getFlexBasis(optionCount: number, columnCount: number | undefined): DimensionValue {
  // One more segment of this width would fit a row only if there were no gaps.
  if (columnCount !== undefined) return `${100 / (columnCount + 1)}%`;
  return optionCount <= 3 ? 0 : 'auto';
}

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: SegmentedControlProps<Value>) {
  const flexBasis = getFlexBasis(options.length, columnCount);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, { flexBasis }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
