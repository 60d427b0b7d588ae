import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/services-context';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}
