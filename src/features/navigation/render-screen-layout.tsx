import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DialogHost } from '../../ui/dialog/dialog-host';
import { Box } from '../../ui/primitives';
import { ScreenErrorBoundary } from './screen-error-boundary';
import { ScreenFocusProvider } from './screen-focus-provider';

function navigateBack(): void {
  if (router.canGoBack()) router.back();
}

/** Gives each screen of a stack its own dialogs and error boundary, and VoiceOver's escape gesture. */
export function renderScreenLayout({ children }: { children: ReactElement }) {
  return (
    <ScreenFocusProvider>
      <Box flex={1} collapsable={false} onAccessibilityEscape={navigateBack}>
        <ScreenErrorBoundary>
          <DialogHost>{children}</DialogHost>
        </ScreenErrorBoundary>
      </Box>
    </ScreenFocusProvider>
  );
}
