import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Disables the route's iOS back swipe while the caller is mounted and `isLocked` is true. */
export function useBackSwipeLock(isLocked = true): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!isLocked) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isLocked, navigation]);
}
