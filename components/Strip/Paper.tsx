import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/components/ui/theme';

const EDGE_COLOR = 'rgba(19, 19, 22, 0.13)';
const SERRATED_EDGE = `M0 0${'l6 7l6-7'.repeat(32)}`;

interface PaperProps {
  children: ReactNode;
  /** False for a band that continues the one above it. */
  hasTopEdge?: boolean;
  hasBottomEdge?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** White paper with a serrated bottom edge. */
export default function Paper({
  children,
  hasTopEdge = true,
  hasBottomEdge = true,
  style,
}: PaperProps) {
  return (
    <View style={style}>
      <View style={[styles.sheet, hasTopEdge && styles.top, hasBottomEdge && styles.bottom]}>
        {children}
      </View>
      {hasBottomEdge && (
        <View style={styles.edge}>
          <Svg width="100%" height="100%" viewBox="0 0 384 10" preserveAspectRatio="none">
            <Path d={`${SERRATED_EDGE}v-2.5H0z`} fill={EDGE_COLOR} transform="translate(0 2.5)" />
            <Path d={SERRATED_EDGE} fill={colors.surface} />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: EDGE_COLOR,
    backgroundColor: colors.surface,
  },
  top: { borderTopWidth: 1 },
  bottom: { paddingBottom: 4 },
  edge: { width: '100%', aspectRatio: 384 / 10, marginTop: -0.5 },
});
