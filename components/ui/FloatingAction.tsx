import { StyleSheet } from 'react-native';

import Button, { type ButtonProps } from './Button';
import { radii, spacing } from './theme';

/** The main action of a list. Give the list `layout.floatingActionInset`. */
export default function FloatingAction(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
});
