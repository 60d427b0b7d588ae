import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../services/haptics';

const FEEDBACK_FUNCTIONS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: selectionAsync,
};

export const haptics: Haptics = {
  playFeedback: (kind) => void FEEDBACK_FUNCTIONS[kind]().catch(() => undefined),
};
