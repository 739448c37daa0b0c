import { StyleSheet, View } from 'react-native';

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

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: SegmentedControlProps<Value>) {
  // One more segment of this width would fit a row only if there were no gaps.
  const flexBasis = columnCount === undefined ? 'auto' : (`${100 / (columnCount + 1)}%` as const);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, { flexBasis, minWidth: `${100 / (options.length + 0.6)}%` }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
