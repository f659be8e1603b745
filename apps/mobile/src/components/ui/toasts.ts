import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../../lib/errors';

const TOAST_DELAY_MS = 20;

export function showToast(text: string, type: 'success' | 'error' = 'success'): void {
  // Deferred, so that a sheet that is closing does not take the toast away with its own host.
  setTimeout(() => Toast.show({ type, text1: text }), TOAST_DELAY_MS);
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
