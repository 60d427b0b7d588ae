import { and, eq } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { StorageLocation } from '../../domain/catalogue/storage-location';
import { compareExpiries, type Expiry, getMostUrgentExpiry } from '../../domain/stock/expiry';
import { forecastStock, type RecentStock, type StockForecast } from '../../domain/stock/forecast-stock';
import { sumRemainingMilli } from '../../domain/stock/package-order';
import { getPackageLocation, getStorageProfile } from '../../domain/stock/storage-profile';
import { compareTurkishText } from '../../domain/text/compare-text';
import type { Connection } from '../connection';
import { products } from '../schema/products';
import { stockSummaries } from '../schema/stock-projection';
import { STOCK_TABLES } from './packages';
import { getProductSummaries, type LinkedProductSummary } from './product-summaries';
import { PRODUCT_TABLES, type ProductSummary, selectProductSummaries } from './products';
import { getRecentStocks } from './recent-stock';
import { defineQuery } from './storage-query';

export type PantryItem = {
  product: ProductSummary;
  remainingMilli: number;
  packageCount: number;
  expiry: Expiry | null;
  forecast: StockForecast;
};

function listProductsByStatus(
  connection: Connection,
  homeId: string,
  status: typeof stockSummaries.$inferSelect.status,
) {
  return selectProductSummaries(connection)
    .innerJoin(stockSummaries, eq(stockSummaries.productId, products.id))
    .where(and(eq(stockSummaries.homeId, homeId), eq(stockSummaries.status, status)))
    .all();
}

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
  const stocks = getRecentStocks(connection, { homeId, today });
  const linkedProducts = getProductSummaries(connection, location ? [...stocks.keys()] : []);
  const items: PantryItem[] = [];
  for (const product of listProductsByStatus(connection, homeId, 'inStock')) {
    const stock = stocks.get(product.id);
    if (!stock) continue;
    const activePackages = stock.packages.filter(({ endedOn }) => endedOn === null);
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
      forecast: forecastStock(stock, today),
    });
  }
  return items.sort(
    (left, right) =>
      compareExpiries(left.expiry, right.expiry) || compareTurkishText(left.product.name, right.product.name),
  );
}

/** Returns the products that the home has stocked and no longer has, by name. */
export function listFinishedProducts(connection: Connection, homeId: string): ProductSummary[] {
  return listProductsByStatus(connection, homeId, 'usedUp').sort((left, right) =>
    compareTurkishText(left.name, right.name),
  );
}

export const pantryQuery = defineQuery('pantry', [...PRODUCT_TABLES, ...STOCK_TABLES], listPantry);

export const finishedProductsQuery = defineQuery(
  'finishedProducts',
  [...PRODUCT_TABLES, ...STOCK_TABLES],
  listFinishedProducts,
);
