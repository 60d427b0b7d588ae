import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` after its current speech. VoiceOver would otherwise interrupt that. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}
