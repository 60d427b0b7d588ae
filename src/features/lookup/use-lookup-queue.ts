import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { completeLookup, queueLookup } from '../../commands/lookup-queue';
import { getRemainingDelayMs } from '../../domain/lookup/retry-schedule';
import { useServices } from '../../services/services-context';
import { pendingLookupsQuery } from '../../storage/queries/pending-lookups';
import { useExecuteCommand, useIsOnline, useStorageQuery } from '../data-access';
import { lookUpProduct } from './look-up-product';
import { createLookupPersister } from './lookup-persister';

/** At this interval the queue leaves a fifth of the rate limit to scans. */
const MIN_INTERVAL_MS = 5000;

/** Works through the queued lookups, one at a time, while the device is online. */
export function useLookupQueue(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const executeCommand = useExecuteCommand();
  const isOnline = useIsOnline();
  const [nextLookup] = useStorageQuery(pendingLookupsQuery);

  useEffect(() => {
    void createLookupPersister(services.keyValueStore).persisterGc();
  }, [services]);

  useEffect(() => {
    if (!nextLookup || !isOnline) return;
    const { barcode, nextAttemptAtMs } = nextLookup;

    async function attemptLookup() {
      const result = await lookUpProduct(services, queryClient, barcode);
      if (result.status === 'unavailable') executeCommand(queueLookup, { barcode, hasFailed: true });
      else
        executeCommand(completeLookup, { barcode, record: result.status === 'found' ? result.record : null });
    }

    const delayMs = getRemainingDelayMs(nextAttemptAtMs, services.clock.getCurrentTime().getTime());
    const timer = setTimeout(attemptLookup, Math.max(delayMs, MIN_INTERVAL_MS));
    return () => clearTimeout(timer);
  }, [executeCommand, isOnline, nextLookup, queryClient, services]);
}
