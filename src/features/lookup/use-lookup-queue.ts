import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { getRemainingDelayMs } from '../../domain/lookup/retry-schedule';
import { getBarcodeProductId } from '../../domain/product/product';
import { useServices } from '../../services/services-context';
import { pendingLookupsQuery } from '../../storage/queries/pending-lookups';
import { queryKeys, useIsOnline, useStorageQuery } from '../data-access';
import { useConflictAlert } from '../diet';
import { cancelLookups } from './look-up-product';
import { createLookupPersister } from './lookup-persister';
import { MIN_QUEUE_INTERVAL_MS } from './reserve-product-read';
import { useAttemptLookup } from './use-attempt-lookup';

/** Works through the queued lookups, one at a time, while the device is online. */
export function useLookupQueue(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const attemptLookup = useAttemptLookup();
  const isOnline = useIsOnline();
  const [nextLookup] = useStorageQuery(pendingLookupsQuery);
  const alertConflicts = useEffectEvent(useConflictAlert());

  const runLookup = useEffectEvent(async (barcode: string) => {
    // The scan that queued `barcode` is still waiting for its answer, and will update the queue.
    if (queryClient.isFetching({ queryKey: queryKeys.productLookup(barcode) }) > 0) return;
    if ((await attemptLookup(barcode)) === 'found') alertConflicts(getBarcodeProductId(barcode));
  });

  // A lookup outlives its sheet, but not this hook, which unmounts before the database connection closes.
  useEffect(() => () => cancelLookups(queryClient), [queryClient]);

  useEffect(() => {
    void createLookupPersister(services.keyValueStore).persisterGc();
  }, [services]);

  useEffect(() => {
    if (!nextLookup || !isOnline) return;
    const { barcode, nextAttemptAtMs } = nextLookup;
    const delayMs = getRemainingDelayMs(nextAttemptAtMs, services.clock.getCurrentTime().getTime());
    const timer = setTimeout(() => runLookup(barcode), Math.max(delayMs, MIN_QUEUE_INTERVAL_MS));
    return () => clearTimeout(timer);
  }, [isOnline, nextLookup, services]);
}
