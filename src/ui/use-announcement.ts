import { use, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { announceMessage } from './announce-message';
import { ScreenFocusContext } from './screen-focus-context';

/** Longer than a screen transition, whose focus change would interrupt the announcement. */
export const ANNOUNCEMENT_DELAY_MS = 700;

/** Has the screen reader speak `message` when it appears or changes, unless another screen covers it. */
export function useAnnouncement(message: string | null | undefined): void {
  const isScreenFocused = use(ScreenFocusContext);
  const announceIfFocused = useEffectEvent((text: string) => {
    if (isScreenFocused) announceMessage(text);
  });

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => announceIfFocused(message), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message]);
}

/** Names a new screen on Android, where all screens share one window and TalkBack reports no change. */
export function useTitleAnnouncement(title: string | undefined): void {
  useAnnouncement(Platform.OS === 'android' ? title : null);
}
