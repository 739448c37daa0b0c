import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import { layout } from './theme';

/** A label above a full-width control. */
export default function FormGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={layout.column}>
      <AppText variant="label">{label}</AppText>
      {children}
    </View>
  );
}
