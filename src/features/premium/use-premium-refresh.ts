import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { useServices } from '../../services/services-context';
import { usePremiumManager } from './premium-context';

/** Keeps the Premium state current. It loads the billing library, so mount it with the first screen and no earlier. */
export function usePremiumRefresh(): void {
  const services = useServices();
  const manager = usePremiumManager();

  useEffect(() => {
    manager.refreshState();
    const timer = setInterval(manager.recordTime, millisecondsInMinute);
    const unsubscribeFunctions = [services.clock, services.entitlements, services.networkMonitor].map(
      (service) => service.subscribe(manager.refreshState),
    );
    return () => {
      clearInterval(timer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  }, [manager, services]);
}
