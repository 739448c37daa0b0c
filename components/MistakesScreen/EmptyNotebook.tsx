import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { spacing } from '@/components/ui/theme';
import { useStartCapture } from '@/hooks/useStartCapture';

export default function EmptyNotebook() {
  const { t } = useTranslation();
  const { captureFromLibrary, captureTypedText } = useStartCapture();
  return (
    <View style={styles.container}>
      <EmptyState title={t('mistakes.empty.title')} message={t('mistakes.empty.message')}>
        <Button
          label={t('mistakes.empty.capture')}
          icon="camera"
          onPress={() => router.navigate('/capture')}
        />
        <Button
          label={t('mistakes.empty.choosePhoto')}
          variant="secondary"
          onPress={captureFromLibrary}
        />
        <Button
          label={t('mistakes.empty.type')}
          variant="text"
          isCompact
          onPress={captureTypedText}
          style={styles.textButton}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  textButton: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
