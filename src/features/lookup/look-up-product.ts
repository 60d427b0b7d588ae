import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { reserveRequest } from '../../domain/lookup/rate-limit';
import type { ProductRecord } from '../../domain/product/product-record';
import type { ProductLookupResult } from '../../services/product-database';
import type { Services } from '../../services/services';
import { definePreference, queryKeys, readPreference, writePreference } from '../data-access';
import { createLookupPersister } from './lookup-persister';

const requestTimesPreference = definePreference('lookupRequestTimesMs', z.array(z.number()), []);

/** Carries a result other than `found` out of the query function, because the cache stores whatever that returns. */
class UncachedLookupError extends Error {
  constructor(readonly result: ProductLookupResult) {
    super(`The lookup ended with status "${result.status}"`);
  }
}

async function requestProduct(
  { clock, keyValueStore, networkMonitor, productDatabase }: Services,
  barcode: string,
): Promise<ProductLookupResult> {
  if (!networkMonitor.isOnline()) return { status: 'unavailable', reason: 'network' };

  const requestTimesMs = reserveRequest(
    readPreference(keyValueStore, requestTimesPreference),
    clock.getCurrentTime().getTime(),
  );
  if (!requestTimesMs) return { status: 'unavailable', reason: 'rateLimited' };
  writePreference(keyValueStore, requestTimesPreference, requestTimesMs);
  return productDatabase.lookUpProduct(barcode);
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
