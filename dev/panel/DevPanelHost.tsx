import { type ReactNode, useEffect, useReducer } from 'react';
import { Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import Button from '@/components/ui/Button';
import { colors, layout } from '@/components/ui/theme';

import DevPanel from './DevPanel';

const SIDEBAR_WIDTH = 417;
const MIN_SIDEBAR_WINDOW_WIDTH = 800;

/** Calls `listener` on F2 in a browser, and from the developer menu on a phone. */
function subscribeToShortcut(listener: () => void): (() => void) | undefined {
  if (Platform.OS !== 'web') {
    const { registerDevMenuItems } = require('expo-dev-client') as typeof import('expo-dev-client');
    void registerDevMenuItems([{ name: 'Fake printer', callback: listener, shouldCollapse: true }]);
    return undefined;
  }
  const handleKeyDown = ({ key }: KeyboardEvent) => {
    if (key === 'F2') listener();
  };
  addEventListener('keydown', handleKeyDown, true);
  return () => removeEventListener('keydown', handleKeyDown, true);
}

/** Shows the dev panel beside the app in a wide browser window, and otherwise on request. */
export default function DevPanelHost({ children }: { children: ReactNode }) {
  const { width } = useWindowDimensions();
  const [isModalVisible, toggleModal] = useReducer((isVisible: boolean) => !isVisible, false);
  useEffect(() => subscribeToShortcut(toggleModal), []);

  return (
    <View style={styles.window}>
      <View style={layout.fill}>{children}</View>
      {Platform.OS === 'web' && width >= MIN_SIDEBAR_WINDOW_WIDTH && (
        <View style={styles.sidebar}>
          <DevPanel />
        </View>
      )}
      <Modal visible={isModalVisible} onRequestClose={toggleModal}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.modal}>
            <DevPanel />
            <Button label="Close dev panel" variant="text" onPress={toggleModal} />
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.mutedSurface,
  },
  modal: { flex: 1, backgroundColor: colors.mutedSurface },
});
