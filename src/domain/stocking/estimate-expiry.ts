import { addDays, countDaysBetween, type LocalDate } from '../calendar/local-date';
import { isShopAssigned } from '../open-food-facts/is-shop-assigned';
import type { Product } from '../product/product';
import type { Expiry } from '../stock/expiry';
import { findStorageFood } from '../stock/storage-profile';

const RECENT_PURCHASE_COUNT = 5;

export type DatedPurchase = { purchasedOn: LocalDate; expiry: Expiry };

export type EstimatedProduct = Pick<Product, 'id' | 'barcode' | 'genericFoodId' | 'category'>;

function findShortestShelfLifeDays(purchases: DatedPurchase[]): number | null {
  const dayCounts = purchases
    .map(({ purchasedOn, expiry }) => countDaysBetween(purchasedOn, expiry.date))
    .filter((dayCount) => dayCount > 0)
    .slice(0, RECENT_PURCHASE_COUNT);
  return dayCounts.length > 0 ? Math.min(...dayCounts) : null;
}

function findCatalogueShelfLifeDays(product: EstimatedProduct): number | null {
  const food = findStorageFood(product);
  return food && food.shelfLifeDays[food.storageLocation];
}

function estimateShelfLifeDays(product: EstimatedProduct, purchases: DatedPurchase[]): number | null {
  const printedDays = findShortestShelfLifeDays(
    purchases.filter(({ expiry }) => expiry.kind !== 'estimated'),
  );
  const catalogueDays = findCatalogueShelfLifeDays(product);
  if (printedDays === null) return catalogueDays ?? findShortestShelfLifeDays(purchases);

  // Only a maker's barcode says that this is the same article: the last `Süt` may have been long-life milk.
  const isSameArticle = product.barcode !== null && !isShopAssigned(product.barcode);
  return isSameArticle ? printedDays : Math.min(printedDays, catalogueDays ?? Infinity);
}

/** Returns a conservative date for a package bought on `purchasedOn`. `purchases` are the latest first. */
export function estimateExpiry(
  product: EstimatedProduct,
  purchases: DatedPurchase[],
  purchasedOn: LocalDate,
): Expiry | null {
  const dayCount = estimateShelfLifeDays(product, purchases);
  return dayCount === null ? null : { date: addDays(purchasedOn, dayCount), kind: 'estimated' };
}
