import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '../../ui/toast/toast-host';
import { AppThemeProvider } from '../appearance';
import { QueryProvider, UndoHistoryProvider } from '../data-access';
import { PremiumProvider } from '../premium';
import { DatabaseGate, ResourceGate } from '../startup';
import { RootNavigator } from './root-navigator';
import { ScreenErrorBoundary } from './screen-error-boundary';

export function RootLayout() {
  return (
    <QueryProvider>
      <KeyboardProvider>
        <ResourceGate>
          <PremiumProvider>
            <AppThemeProvider>
              <ToastHost>
                <ScreenErrorBoundary>
                  <DatabaseGate>
                    <UndoHistoryProvider>
                      <RootNavigator />
                    </UndoHistoryProvider>
                  </DatabaseGate>
                </ScreenErrorBoundary>
              </ToastHost>
            </AppThemeProvider>
          </PremiumProvider>
        </ResourceGate>
      </KeyboardProvider>
    </QueryProvider>
  );
}
