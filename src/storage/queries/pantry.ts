import type { LocalDate } from '../../domain/calendar/local-date';
import type { StorageLocation } from '../../domain/catalogue/storage-location';
import { compareExpiries, type Expiry, getMostUrgentExpiry } from '../../domain/stock/expiry';
import { forecastStock, type RecentStock, type StockForecast } from '../../domain/stock/forecast-stock';
import { sumRemainingMilli } from '../../domain/stock/package-order';
import { getPackageLocation, getStorageProfile } from '../../domain/stock/storage-profile';
import { compareTurkishText } from '../../domain/text/compare-text';
import type { Connection } from '../connection';
import { STOCK_TABLES } from './packages';
import { getProductSummaries, type LinkedProductSummary } from './product-summaries';
import { defineProductList, PRODUCT_TABLES, type ProductSummary, SUMMARY_FIELDS } from './products';
import { listStockSummaries, matchProductStatus, memoizeBySummary } from './stock-summaries';
import { defineQuery } from './storage-query';

export type PantryItem = {
  product: ProductSummary;
  remainingMilli: number;
  packageCount: number;
  expiry: Expiry | null;
  forecast: StockForecast;
};

const listProductsByStatus = defineProductList(SUMMARY_FIELDS, matchProductStatus);

const getForecast = memoizeBySummary(({ recentStock }, today: LocalDate) =>
  forecastStock(recentStock, today),
);

function listPackagesAt(
  location: StorageLocation,
  packages: RecentStock['packages'],
  product: LinkedProductSummary,
) {
  const profile = getStorageProfile(product);
  return packages.filter((stock) => getPackageLocation(stock, profile) === location);
}

/**
 * Returns the products in stock, nearest expiry first.
 * With `location`, an item has the amount and date of the packages there, and the forecast of the whole stock.
 */
export function listPantry(
  connection: Connection,
  { homeId, today, location }: { homeId: string; today: LocalDate; location?: StorageLocation },
): PantryItem[] {
  const stocks = new Map(listStockSummaries(connection, homeId).map((stock) => [stock.productId, stock]));
  const linkedProducts = getProductSummaries(connection, location ? [...stocks.keys()] : []);
  const items: PantryItem[] = [];
  for (const product of listProductsByStatus(connection, { homeId, status: 'inStock' })) {
    const stock = stocks.get(product.id);
    if (!stock) continue;
    const activePackages = stock.recentStock.packages.filter(({ endedOn }) => endedOn === null);
    const linkedProduct = linkedProducts.get(product.id);
    const packages =
      location && linkedProduct ? listPackagesAt(location, activePackages, linkedProduct) : activePackages;
    if (packages.length === 0) continue;
    items.push({
      product,
      remainingMilli: sumRemainingMilli(packages),
      packageCount: packages.length,
      expiry: getMostUrgentExpiry(
        packages.map(({ expiry }) => expiry),
        today,
      ),
      forecast: getForecast(stock, today),
    });
  }
  return items.sort(
    (left, right) =>
      compareExpiries(left.expiry, right.expiry) || compareTurkishText(left.product.name, right.product.name),
  );
}

/** Returns the products that the home has stocked and no longer has, by name. */
export function listFinishedProducts(connection: Connection, homeId: string): ProductSummary[] {
  return [...listProductsByStatus(connection, { homeId, status: 'usedUp' })].sort((left, right) =>
    compareTurkishText(left.name, right.name),
  );
}

export const pantryQuery = defineQuery('pantry', [...PRODUCT_TABLES, ...STOCK_TABLES], listPantry);

export const finishedProductsQuery = defineQuery(
  'finishedProducts',
  [...PRODUCT_TABLES, ...STOCK_TABLES],
  listFinishedProducts,
);
