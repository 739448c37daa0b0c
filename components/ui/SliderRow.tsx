import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { colors, layout, MIN_TOUCH_SIZE } from './theme';

interface SliderRowProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  valueText?: string;
  onChange: (value: number) => void;
}

export default function SliderRow({
  label,
  value,
  min,
  max,
  step = 1,
  valueText = String(value),
  onChange,
}: SliderRowProps) {
  return (
    <View>
      <View style={layout.row}>
        <AppText variant="label" style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="secondary">{valueText}</AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        minimumTrackTintColor={colors.success}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.successText}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
