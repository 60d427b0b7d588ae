import type { QueryClient } from '@tanstack/react-query';
import type { ProductRecord } from '../../domain/product/product-record';
import type { ProductLookupResult } from '../../services/product-database';
import type { Services } from '../../services/services';
import { queryKeys } from '../data-access';
import { createLookupPersister } from './lookup-persister';
import { reserveProductRead } from './reserve-product-read';

/** Carries a result other than `found` out of the query function, because the cache stores whatever that returns. */
class UncachedLookupError extends Error {
  constructor(readonly result: ProductLookupResult) {
    super(`The lookup ended with status "${result.status}"`);
  }
}

async function requestProduct(services: Services, barcode: string): Promise<ProductLookupResult> {
  if (!services.networkMonitor.isOnline()) return { status: 'unavailable', reason: 'network' };
  if (!reserveProductRead(services)) return { status: 'unavailable', reason: 'rateLimited' };
  return services.productDatabase.lookUpProduct(barcode);
}

/** Reads the lookup cache, then the product database within its rate limit. It never rejects. */
export async function lookUpProduct(
  services: Services,
  queryClient: QueryClient,
  barcode: string,
): Promise<ProductLookupResult> {
  try {
    const record = await queryClient.query<ProductRecord>({
      queryKey: queryKeys.productLookup(barcode),
      queryFn: async () => {
        const result = await requestProduct(services, barcode);
        if (result.status !== 'found') throw new UncachedLookupError(result);
        return result.record;
      },
      persister: createLookupPersister(services.keyValueStore).persisterFn,
    });
    return { status: 'found', record };
  } catch (error) {
    return error instanceof UncachedLookupError
      ? error.result
      : { status: 'unavailable', reason: 'serverError' };
  }
}
