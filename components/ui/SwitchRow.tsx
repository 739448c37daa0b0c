import { StyleSheet, View } from 'react-native';

import FormRow from './FormRow';
import HapticPressable from './HapticPressable';
import { colors, radii } from './theme';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export default function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  return (
    <HapticPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <FormRow label={label} description={description}>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      </FormRow>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.success },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.surface },
});
