import type { LocalDate } from '../../domain/calendar/local-date';
import type { Expiry } from '../../domain/stock/expiry';
import { type EstimatedProduct, estimateExpiry } from '../../domain/stocking/estimate-expiry';
import { datedPurchasesQuery } from '../../storage/queries/dated-purchases';
import { useActiveHome, useStorageQuery } from '../data-access';

/** Returns a function that estimates the date of a package of `product`. */
export function useExpiryEstimate(product: EstimatedProduct): (purchasedOn: LocalDate) => Expiry | null {
  const purchases = useStorageQuery(datedPurchasesQuery, {
    homeId: useActiveHome().id,
    productIds: [product.id],
  });
  return (purchasedOn) => estimateExpiry(product, purchases, purchasedOn);
}
