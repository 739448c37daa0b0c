import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import ProgressBar from './ProgressBar';
import { colors, layout, MIN_TOUCH_SIZE, spacing } from './theme';

interface LoadingStateProps {
  message?: string;
  /** A fraction from 0 to 1, where it is known. */
  progress?: number;
  onCancel?: () => void;
}

export default function LoadingState({ message, progress, onCancel }: LoadingStateProps) {
  const { t } = useTranslation();
  const label = message ?? t('common.loading');
  return (
    <Card>
      <View style={[layout.row, styles.row]}>
        <ActivityIndicator color={colors.successText} aria-hidden />
        <AppText aria-live="polite" style={layout.fill}>
          {label}
        </AppText>
        {onCancel && (
          <Button label={t('common.cancel')} variant="text" isCompact onPress={onCancel} />
        )}
      </View>
      {progress !== undefined && <ProgressBar label={label} progress={progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, gap: spacing.md },
});
