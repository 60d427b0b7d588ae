import { useEffect, useEffectEvent, useState } from 'react';
import { ensureProduct } from '../../commands/ensure-product';
import { queueLookup } from '../../commands/lookup-queue';
import { getProductBarcode } from '../../domain/barcode/get-product-barcode';
import { isShopAssigned } from '../../domain/open-food-facts/is-shop-assigned';
import { getBarcodeProductId } from '../../domain/product/product';
import { useServices } from '../../services/services-context';
import { scannedProductQuery } from '../../storage/queries/product-aliases';
import { useExecuteCommand, useStorageQuery } from '../data-access';
import { useConflictAlert } from '../diet';
import { needsLookup } from './needs-lookup';
import { type AttemptStatus, useAttemptLookup } from './use-attempt-lookup';

type LookupStatus = 'searching' | 'inStore' | Exclude<AttemptStatus, 'cancelled'>;

/**
 * Stores the product of `barcode` and looks it up. A product that already has a name is `found` at once, and is
 * refreshed in the background when its record is missing or old. A lookup that cannot finish goes to the queue.
 */
export function useBarcodeLookup(barcode: string) {
  const services = useServices();
  const attemptLookup = useAttemptLookup();
  const executeCommand = useExecuteCommand();
  const product = useStorageQuery(scannedProductQuery, barcode);
  const [isLookupNeeded] = useState(() => needsLookup(barcode, product, services.clock.getCurrentTime()));
  const statusWithoutLookup = isShopAssigned(barcode) ? 'inStore' : 'found';
  const [status, setStatus] = useState<LookupStatus>(isLookupNeeded ? 'searching' : statusWithoutLookup);

  function skipLookup(): void {
    executeCommand(queueLookup, { barcode, hasFailed: false });
    setStatus('queued');
  }

  const storeProduct = useEffectEvent(() => {
    if (!product) executeCommand(ensureProduct, { kind: 'barcode', barcode: getProductBarcode(barcode) });
  });
  const runLookup = useEffectEvent(() => {
    // It is queued first, so that it continues after a transfer has cancelled it or the app was killed.
    executeCommand(queueLookup, { barcode, hasFailed: false });
    return attemptLookup(barcode);
  });
  const alertConflicts = useEffectEvent(useConflictAlert());

  useEffect(() => {
    storeProduct();
    if (!isLookupNeeded) return;
    let isMounted = true;
    void runLookup().then((finalStatus) => {
      if (isMounted) setStatus(finalStatus === 'cancelled' ? 'queued' : finalStatus);
      // The screen that would show the record's conflicts has closed.
      else if (finalStatus === 'found') alertConflicts(getBarcodeProductId(barcode));
    });
    return () => {
      isMounted = false;
    };
  }, [barcode, isLookupNeeded]);

  return { status: product?.hasName ? 'found' : status, product, skipLookup };
}
