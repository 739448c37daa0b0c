import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import { layout, MIN_TOUCH_SIZE } from './theme';

/** The width of the longest word of any label, at a font scale of 1. */
const MIN_LABEL_WIDTH = 80;

interface FormRowProps {
  label: string;
  description?: string;
  children: ReactNode;
}

/** A label at the left and its control at the right, or below it when both do not fit. */
export default function FormRow({ label, description, children }: FormRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <View style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}>
        <AppText variant="heading">{label}</AppText>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
      </View>
      <View style={[layout.row, styles.control]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', justifyContent: 'flex-end' },
  control: { maxWidth: '100%' },
});
