import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { completeLookup, queueLookup } from '../../commands/lookup-queue';
import { getRemainingDelayMs } from '../../domain/lookup/retry-schedule';
import { getBarcodeProductId } from '../../domain/product/product';
import { useServices } from '../../services/services-context';
import { pendingLookupsQuery } from '../../storage/queries/pending-lookups';
import { useExecuteCommand, useIsOnline, useStorageQuery } from '../data-access';
import { useConflictAlert } from '../diet';
import { lookUpProduct } from './look-up-product';
import { createLookupPersister } from './lookup-persister';
import { MIN_QUEUE_INTERVAL_MS } from './reserve-product-read';

/** Works through the queued lookups, one at a time, while the device is online. */
export function useLookupQueue(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const executeCommand = useExecuteCommand();
  const isOnline = useIsOnline();
  const [nextLookup] = useStorageQuery(pendingLookupsQuery);
  const alertConflicts = useEffectEvent(useConflictAlert());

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
      if (result.status === 'found') alertConflicts(getBarcodeProductId(barcode));
    }

    const delayMs = getRemainingDelayMs(nextAttemptAtMs, services.clock.getCurrentTime().getTime());
    const timer = setTimeout(attemptLookup, Math.max(delayMs, MIN_QUEUE_INTERVAL_MS));
    return () => clearTimeout(timer);
  }, [executeCommand, isOnline, nextLookup, queryClient, services]);
}
