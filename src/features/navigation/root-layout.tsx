import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '../../ui/toast/toast-host';
import { AppThemeProvider } from '../appearance';
import { QueryProvider } from '../data-access';
import { DatabaseGate, ResourceGate } from '../startup';
import { RootNavigator } from './root-navigator';
import { ScreenErrorBoundary } from './screen-error-boundary';

export function RootLayout() {
  return (
    <QueryProvider>
      <KeyboardProvider>
        <ResourceGate>
          <AppThemeProvider>
            <ScreenErrorBoundary>
              <DatabaseGate>
                <RootNavigator />
              </DatabaseGate>
            </ScreenErrorBoundary>
            <ToastHost />
          </AppThemeProvider>
        </ResourceGate>
      </KeyboardProvider>
    </QueryProvider>
  );
}
