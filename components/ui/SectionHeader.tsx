import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import { colors, layout } from './theme';

/** The caption above a group of cards; `children` are its controls. */
export default function SectionHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) {
  return (
    <View style={layout.row}>
      <AppText role="heading" variant="label" color={colors.backdropText} style={layout.fill}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
