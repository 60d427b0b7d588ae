import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { ensureProduct } from '../../commands/ensure-product';
import { queueLookup } from '../../commands/lookup-queue';
import { saveProductRecord } from '../../commands/save-product-record';
import { getBarcodeProductId, type Product } from '../../domain/product/product';
import { useServices } from '../../services/services-context';
import { productQuery } from '../../storage/queries/products';
import { useExecuteCommand, useStorageQuery } from '../data-access';
import { useConflictAlert } from '../diet';
import { lookUpProduct } from './look-up-product';
import { MAX_RECORD_AGE_MS } from './lookup-persister';

type LookupStatus = 'searching' | 'found' | 'notFound' | 'queued' | 'responseTooLarge';

function isRecordCurrent(product: Product | null, now: Date): boolean {
  const fetchedAtMs = product?.fetchedAtMs ?? null;
  return fetchedAtMs !== null && now.getTime() - fetchedAtMs < MAX_RECORD_AGE_MS;
}

/**
 * Stores the product of `barcode` and looks it up. A product that already has a name is `found` at once, and is
 * refreshed in the background when its record is missing or old. A lookup that cannot finish goes to the queue.
 */
export function useBarcodeLookup(barcode: string) {
  const services = useServices();
  const queryClient = useQueryClient();
  const executeCommand = useExecuteCommand();
  const product = useStorageQuery(productQuery, getBarcodeProductId(barcode));
  const [isCurrent] = useState(() => isRecordCurrent(product, services.clock.getCurrentTime()));
  const [status, setStatus] = useState<LookupStatus>(isCurrent ? 'found' : 'searching');

  function deferLookup({ hasFailed }: { hasFailed: boolean }): LookupStatus {
    executeCommand(queueLookup, { barcode, hasFailed });
    return 'queued';
  }

  const runLookup = useEffectEvent(async (): Promise<LookupStatus> => {
    executeCommand(ensureProduct, { kind: 'barcode', barcode });
    const result = await lookUpProduct(services, queryClient, barcode);
    // Time offline does not lengthen the backoff.
    if (result.status === 'unavailable')
      return deferLookup({ hasFailed: services.networkMonitor.isOnline() });
    if (result.status === 'found') executeCommand(saveProductRecord, result.record);
    return result.status;
  });

  const alertConflicts = useEffectEvent(useConflictAlert());

  useEffect(() => {
    if (isCurrent) return;
    let isMounted = true;
    void runLookup().then((finalStatus) => {
      if (isMounted) setStatus(finalStatus);
      // The screen that would show the record's conflicts has closed.
      else if (finalStatus === 'found') alertConflicts(getBarcodeProductId(barcode));
    });
    return () => {
      isMounted = false;
    };
  }, [barcode, isCurrent]);

  return {
    status: product?.hasName ? 'found' : status,
    product,
    skipLookup: () => setStatus(deferLookup({ hasFailed: false })),
  };
}
