import { CancelledError, type QueryClient } from '@tanstack/react-query';
import type { ProductRecord } from '../../domain/product/product-record';
import type { ProductLookupResult } from '../../services/product-database';
import type { Services } from '../../services/services';
import { queryKeys } from '../data-access';
import { createLookupPersister, MAX_CACHE_AGE_MS } from './lookup-persister';
import { reserveProductRead } from './reserve-product-read';

export type LookupOutcome =
  | ProductLookupResult
  /** The service is not at fault: the device was offline or at the app's own read limit. */
  | { status: 'postponed' }
  /** `cancelLookups` ended the lookup, and the database connection may be closed. */
  | { status: 'cancelled' };

/** Carries a result other than `found` and `notFound` out of the query function, because the cache stores whatever that returns. */
class UncachedLookupError extends Error {
  constructor(readonly result: LookupOutcome) {
    super(`The lookup ended with status "${result.status}"`);
  }
}

async function requestProduct(services: Services, barcode: string): Promise<LookupOutcome> {
  const { networkMonitor, productDatabase } = services;
  if (!networkMonitor.isOnline() || !reserveProductRead(services)) return { status: 'postponed' };
  const result = await productDatabase.lookUpProduct(barcode);
  return result.status === 'unavailable' && !networkMonitor.isOnline() ? { status: 'postponed' } : result;
}

/** Reads the lookup cache, then the product database within its rate limit. It never rejects. */
export async function lookUpProduct(
  services: Services,
  queryClient: QueryClient,
  barcode: string,
): Promise<LookupOutcome> {
  try {
    const record = await queryClient.query<ProductRecord | null>({
      queryKey: queryKeys.productLookup(barcode),
      staleTime: MAX_CACHE_AGE_MS,
      queryFn: async ({ signal }) => {
        const result = await requestProduct(services, barcode);
        // The persister would store the record of a cancelled query too.
        if (signal.aborted) throw new CancelledError();
        if (result.status === 'notFound') return null;
        if (result.status !== 'found') throw new UncachedLookupError(result);
        return result.record;
      },
      persister: createLookupPersister(services.keyValueStore).persisterFn,
    });
    return record ? { status: 'found', record } : { status: 'notFound' };
  } catch (error) {
    if (error instanceof UncachedLookupError) return error.result;
    if (error instanceof CancelledError) return { status: 'cancelled' };
    console.error('lookUpProduct failed', error);
    return { status: 'unavailable', reason: 'serverError' };
  }
}

export function cancelLookups(queryClient: QueryClient): void {
  void queryClient.cancelQueries({ queryKey: queryKeys.allProductLookups }, { revert: false });
}
