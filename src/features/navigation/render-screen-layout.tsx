import type { ReactElement } from 'react';
import { DialogHost } from '../../ui/dialog/dialog-host';
import { ScreenErrorBoundary } from './screen-error-boundary';

/** Gives each screen of a stack its own dialogs and error boundary. */
export function renderScreenLayout({ children }: { children: ReactElement }) {
  return (
    <ScreenErrorBoundary>
      <DialogHost>{children}</DialogHost>
    </ScreenErrorBoundary>
  );
}
