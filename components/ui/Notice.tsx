import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button, { type ButtonProps } from './Button';
import { useHasLargeText } from './fontScale';
import Icon, { type IconName } from './Icon';
import { layout, radii, spacing, tones, type Tone } from './theme';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** An inline message, with the next step as a button. */
export default function Notice({
  message,
  icon = 'information-outline',
  tone = 'amber',
  action,
}: NoticeProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[layout.row, styles.notice, { backgroundColor: tones[tone].surface }]}>
      {!hasLargeText && <Icon name={icon} size={20} color={tones[tone].text} />}
      <AppText aria-live="polite" variant="label" color={tones[tone].text} style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant="secondary" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.card },
  message: { flex: 1, fontWeight: '500' },
  action: { maxWidth: '42%', paddingHorizontal: spacing.md },
});
