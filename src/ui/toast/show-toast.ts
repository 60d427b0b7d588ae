import Toast from 'react-native-toast-message';
import type { Action } from '../button';

const MIN_VISIBILITY_TIME_MS = 6000;
const READING_TIME_PER_CHARACTER_MS = 100;

export type ToastContent = { id: number; message: string; action?: Action; spokenHint?: string };

let lastToastId = 0;

/** Shows `message` in place of the current toast, and has the screen reader speak it and then `spokenHint`. */
export function showToast(message: string, action?: Action, spokenHint?: string): void {
  lastToastId += 1;
  Toast.show({
    type: 'message',
    props: { id: lastToastId, message, action, spokenHint } satisfies ToastContent,
    visibilityTime: Math.max(MIN_VISIBILITY_TIME_MS, message.length * READING_TIME_PER_CHARACTER_MS),
  });
}

export function hideToast(): void {
  Toast.hide();
}
