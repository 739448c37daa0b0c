import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import printerIllustration from '@/assets/images/printer.png';

import AppText from './AppText';
import Card from './Card';
import { useHasLargeText } from './fontScale';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import { colors, layout, spacing, type Tone } from './theme';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without an icon, the printer illustration is shown. */
  icon?: IconName;
  tone?: Tone;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** The card for an empty, failed, signed-out or permission-denied screen. */
export default function EmptyState({
  title,
  message,
  icon,
  tone = 'green',
  children,
}: EmptyStateProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={!hasLargeText && styles.card}>
      <View style={[layout.column, styles.summary]}>
        {icon ? (
          <IconTile icon={icon} tone={tone} size={64} />
        ) : (
          <Image source={printerIllustration} alt="" style={styles.illustration} />
        )}
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color={colors.secondaryText} isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  summary: { alignItems: 'center', marginBottom: spacing.xs },
  illustration: { width: '60%', maxWidth: 184, maxHeight: 184, aspectRatio: 1 },
  title: { marginTop: spacing.xs, fontWeight: '700' },
});
