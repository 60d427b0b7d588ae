import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './primitives';

/** The background of a screen, clear of the status bar. */
export function Screen({ isSheet, children }: PropsWithChildren<{ isSheet?: boolean }>) {
  const insets = useSafeAreaInsets();
  // An iOS sheet starts below the status bar. On Android it fills the window.
  const paddingTop = isSheet && Platform.OS === 'ios' ? 0 : insets.top;
  return (
    <Box
      flex={1}
      backgroundColor="background"
      style={{ paddingTop, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {children}
    </Box>
  );
}
