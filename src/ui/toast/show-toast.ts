import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Action } from '../button';

const VISIBILITY_TIME_MS = 6000;

/** Shows `message` in place of the current toast, and has the screen reader speak it. */
export function showToast(message: string, action?: Action): void {
  Toast.show({ type: 'message', text1: message, props: { action }, visibilityTime: VISIBILITY_TIME_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
