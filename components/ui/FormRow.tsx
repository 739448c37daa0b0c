import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { layout, MIN_TOUCH_SIZE } from './theme';

interface FormRowProps {
  label: string;
  description?: string;
  children: ReactNode;
}

/** A label at the left and its control at the right. */
export default function FormRow({ label, description, children }: FormRowProps) {
  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <AppText variant="heading">{label}</AppText>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
});
