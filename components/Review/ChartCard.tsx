import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { layout, spacing } from '@/components/ui/theme';

interface ChartCardProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export default function ChartCard({ title, caption, children }: ChartCardProps) {
  return (
    <Card style={styles.card}>
      <View style={[layout.wrappingRow, styles.header]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {caption !== undefined && <AppText variant="secondary">{caption}</AppText>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { justifyContent: 'space-between', rowGap: 0 },
});
