import { type PropsWithChildren, useEffect, useState } from 'react';
import { useServices } from '../../services/services-context';
import { createPremiumManager } from './create-premium-manager';
import { PremiumContext } from './premium-context';

const LOAD_TIMEOUT_MS = 2000;

/** Renders `children` once the stored state is read. It never waits for the store. */
export function PremiumProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [manager] = useState(() => createPremiumManager(services));
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    const timer = setTimeout(finishLoading, LOAD_TIMEOUT_MS);
    function finishLoading() {
      clearTimeout(timer);
      setIsLoading(false);
    }
    void manager.loadState().then(finishLoading);
    return () => clearTimeout(timer);
  }, [manager]);

  return isLoading ? null : <PremiumContext value={manager}>{children}</PremiumContext>;
}
