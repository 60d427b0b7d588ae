import { millisecondsInDay } from 'date-fns/constants';
import { isShopAssigned } from '../../domain/open-food-facts/is-shop-assigned';
import type { Product } from '../../domain/product/product';

const MAX_RECORD_AGE_MS = 30 * millisecondsInDay;

/** A code that a shop assigned is never looked up: its record would describe another shop's product. */
export function needsLookup(barcode: string, product: Product | null, now: Date): boolean {
  if (isShopAssigned(barcode)) return false;
  const fetchedAtMs = product?.fetchedAtMs ?? null;
  return fetchedAtMs === null || now.getTime() - fetchedAtMs >= MAX_RECORD_AGE_MS;
}
