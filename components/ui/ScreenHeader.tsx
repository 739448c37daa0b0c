import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import { useMaxHeaderFontScale } from './fontScale';
import IconButton from './IconButton';
import { colors, layout, spacing } from './theme';

interface ScreenHeaderProps {
  title: string;
  /** Omitted on a tab, which shows a large title and no Back button. */
  onBack?: () => void;
  children: ReactNode;
}

export default function ScreenHeader({ title, onBack, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const maxFontScale = useMaxHeaderFontScale();
  return (
    <View
      style={[
        styles.header,
        onBack && styles.withBackButton,
        { paddingTop: insets.top + spacing.sm },
      ]}
    >
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <AppText
        role="heading"
        variant={onBack ? 'title' : 'tabTitle'}
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScale}
        style={layout.fill}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withBackButton: { paddingLeft: spacing.xs },
});
