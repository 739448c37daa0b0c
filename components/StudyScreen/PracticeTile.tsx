import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import StripThumbnail from '@/components/Strip/StripThumbnail';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { layout, spacing, type Tone } from '@/components/ui/theme';
import type { StripDocument } from '@/types/strip';

const THUMBNAIL_HEIGHT = 132;

interface PracticeTileProps {
  title: string;
  subtitle: string;
  document: StripDocument;
  tone: Tone;
  href: Href;
  /** A button over the thumbnail's corner. It is outside the card, so screen readers reach it. */
  action?: ReactNode;
}

export default function PracticeTile({
  title,
  subtitle,
  document,
  tone,
  href,
  action,
}: PracticeTileProps) {
  return (
    <View style={layout.fill}>
      <Card aria-label={title} onPress={() => router.navigate(href)} style={styles.card}>
        <StripThumbnail document={document} tone={tone} height={THUMBNAIL_HEIGHT} />
        <View style={styles.caption}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
      </Card>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm },
  caption: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  action: { position: 'absolute', top: THUMBNAIL_HEIGHT - 38, right: spacing.md },
});
