import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { ScreenFocusContext } from '../../ui/screen-focus-context';

export function ScreenFocusProvider({ children }: PropsWithChildren) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}
