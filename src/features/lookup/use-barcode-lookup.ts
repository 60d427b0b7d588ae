import { useEffect, useEffectEvent, useState } from 'react';
import { ensureProduct } from '../../commands/ensure-product';
import { queueLookup } from '../../commands/lookup-queue';
import { getBarcodeProductId, type Product } from '../../domain/product/product';
import { useServices } from '../../services/services-context';
import { productQuery } from '../../storage/queries/products';
import { useExecuteCommand, useStorageQuery } from '../data-access';
import { useConflictAlert } from '../diet';
import { MAX_RECORD_AGE_MS } from './lookup-persister';
import { type AttemptStatus, useAttemptLookup } from './use-attempt-lookup';

type LookupStatus = 'searching' | Exclude<AttemptStatus, 'cancelled'>;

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
  const attemptLookup = useAttemptLookup();
  const executeCommand = useExecuteCommand();
  const product = useStorageQuery(productQuery, getBarcodeProductId(barcode));
  const [isCurrent] = useState(() => isRecordCurrent(product, services.clock.getCurrentTime()));
  const [status, setStatus] = useState<LookupStatus>(isCurrent ? 'found' : 'searching');

  function skipLookup(): void {
    executeCommand(queueLookup, { barcode, hasFailed: false });
    setStatus('queued');
  }

  const runLookup = useEffectEvent(() => {
    executeCommand(ensureProduct, { kind: 'barcode', barcode });
    return attemptLookup(barcode);
  });

  const alertConflicts = useEffectEvent(useConflictAlert());

  useEffect(() => {
    if (isCurrent) return;
    let isMounted = true;
    void runLookup().then((finalStatus) => {
      if (finalStatus === 'cancelled') return;
      if (isMounted) setStatus(finalStatus);
      // The screen that would show the record's conflicts has closed.
      else if (finalStatus === 'found') alertConflicts(getBarcodeProductId(barcode));
    });
    return () => {
      isMounted = false;
    };
  }, [barcode, isCurrent]);

  return { status: product?.hasName ? 'found' : status, product, skipLookup };
}
