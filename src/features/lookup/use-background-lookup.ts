import { queueLookup } from '../../commands/lookup-queue';
import type { Product } from '../../domain/product/product';
import { useServices } from '../../services/services-context';
import { useExecuteCommand } from '../data-access';
import { useConflictAlert } from '../diet';
import { needsLookup } from './needs-lookup';
import { useAttemptLookup } from './use-attempt-lookup';

/** Returns a function that looks a scanned product up without a screen that waits for it. */
export function useBackgroundLookup(): (barcode: string, product: Product) => Promise<void> {
  const { clock } = useServices();
  const executeCommand = useExecuteCommand();
  const attemptLookup = useAttemptLookup();
  const alertConflicts = useConflictAlert();

  return async (barcode, product) => {
    if (!needsLookup(barcode, product, clock.getCurrentTime())) return;
    // It is queued first, so that it continues after the app was killed.
    executeCommand(queueLookup, { barcode, hasFailed: false });
    if ((await attemptLookup(barcode)) === 'found') alertConflicts(product.id);
  };
}
