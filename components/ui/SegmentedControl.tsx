import { StyleSheet, View, type ViewStyle } from 'react-native';

import Chip from './Chip';
import { useHasLargeText } from './fontScale';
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

/** A few segments get equal widths. More, or those with large text, are sized by their labels. */
function getSegmentSize(
  optionCount: number,
  columnCount: number | undefined,
  hasLargeText: boolean,
): ViewStyle {
  if (columnCount === undefined)
    return { flexBasis: optionCount <= 3 && !hasLargeText ? 0 : 'auto' };
  // One more segment of this width would fit a row only if there were no gaps.
  const width = `${100 / (columnCount + 1)}%` as const;
  return hasLargeText ? { minWidth: width } : { flexBasis: width };
}

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: SegmentedControlProps<Value>) {
  const segmentSize = getSegmentSize(options.length, columnCount, useHasLargeText());
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, segmentSize]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
