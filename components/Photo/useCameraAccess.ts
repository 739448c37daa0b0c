import { PermissionStatus, useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

type CameraAccess = 'checking' | 'granted' | 'requestable' | 'denied' | 'failed';

function getAccess(permission: PermissionResponse | null): CameraAccess {
  if (permission === null) return 'checking';
  if (permission.granted) return 'granted';
  return permission.status === PermissionStatus.UNDETERMINED ? 'requestable' : 'denied';
}

/** Asks for the camera on mount, and checks again when the user returns from the system settings. */
export function useCameraAccess() {
  const [permission, requestAccess, refreshPermission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    // Reports the current state while the system's prompt is still open.
    void refreshPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  const access: CameraAccess = hasFailed ? 'failed' : getAccess(permission);
  return { access, requestAccess, reportFailure: () => setHasFailed(true) };
}
