import { ThemeProvider } from '@shopify/restyle';
import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createAppTheme } from '../../src/ui/theme/create-app-theme';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const THEME = createAppTheme({
  themeName: 'basil',
  colorScheme: 'light',
  colorBlindnessMode: 'none',
  isLargeTouch: false,
});

/** The contexts that a component of `src/ui` needs outside the app. */
export function UiProviders({ children }: PropsWithChildren) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <ThemeProvider theme={THEME}>{children}</ThemeProvider>
    </SafeAreaInsetsContext>
  );
}
