import { useQuery } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { startupStrings } from '../../i18n/startup';
import { useServices } from '../../services/services-context';
import { DialogHost } from '../../ui/dialog/dialog-host';
import { LoadingState } from '../../ui/loading-state';
import { ConnectionContext, queryKeys } from '../data-access';
import { ErasureContext } from './erasure-context';
import { ErasureScreen } from './erasure-screen';
import { openDatabase } from './open-database';
import { RecoveryScreen } from './recovery-screen';

/** Provides the open database to `children`, or shows the recovery or the erasure screen in their place. */
export function DatabaseGate({ children }: PropsWithChildren) {
  const services = useServices();
  const [isErasing, setIsErasing] = useState(false);
  const {
    data: result,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: queryKeys.database,
    queryFn: () => openDatabase(services),
    structuralSharing: false,
  });

  useEffect(() => {
    // The router hides the splash screen only when a navigator mounts, and the recovery screen has none.
    if (result) SplashScreen.hide();
  }, [result]);

  if (isErasing) return <ErasureScreen onClose={() => setIsErasing(false)} />;
  if (!result || isFetching) return <LoadingState message={startupStrings.opening} />;
  if (result.status === 'opened') {
    return (
      <ConnectionContext value={result.connection}>
        <ErasureContext value={() => setIsErasing(true)}>{children}</ErasureContext>
      </ConnectionContext>
    );
  }
  return (
    <DialogHost>
      <RecoveryScreen failure={result.status} onRetry={() => void refetch()} />
    </DialogHost>
  );
}
