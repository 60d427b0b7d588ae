import { AccessibilityInfo, Platform } from 'react-native';
import { ANNOUNCEMENT_DELAY_MS } from '../../src/ui/use-announcement';
import { advanceTime } from './user-actions';

/** Returns what the screen reader is asked to speak as a result of `runActions`. */
export async function recordAnnouncements(runActions: () => Promise<unknown>): Promise<string[]> {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = jest.mocked(AccessibilityInfo);
  const announce = Platform.OS === 'ios' ? announceForAccessibilityWithOptions : announceForAccessibility;
  announce.mockClear();
  await runActions();
  await advanceTime(ANNOUNCEMENT_DELAY_MS);
  return announce.mock.calls.map(([message]) => message);
}
