import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage, isAbortError } from './errors';

/** Lets a sheet that closes in the same event unmount first; its toast host would take the toast. */
const SHEET_UNMOUNT_DELAY_MS = 100;

export function showToast(type: 'success' | 'error' | 'info', message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => {
    Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 5000 : 3000 });
  }, SHEET_UNMOUNT_DELAY_MS);
}

/** Shows the user's message for `error`, unless the user cancelled the operation. */
export function showErrorToast(error: unknown): void {
  if (!isAbortError(error)) showToast('error', getErrorMessage(error));
}
