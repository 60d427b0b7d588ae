import { and, eq, exists, isNull, notExists, type SQL } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import { compareExpiries, type Expiry, getMostUrgentExpiry } from '../../domain/stock/expiry';
import { forecastStock, type StockForecast } from '../../domain/stock/forecast-stock';
import { sumRemainingMilli } from '../../domain/stock/package-order';
import { compareTurkishText } from '../../domain/text/compare-text';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { products } from '../schema/products';
import { packageBalances } from '../schema/stock-projection';
import { STOCK_TABLES } from './packages';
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

/** Returns the products in stock, nearest expiry first. */
export function listPantry(
  connection: Connection,
  { homeId, today }: { homeId: string; today: LocalDate },
): PantryItem[] {
  const stocks = getRecentStocks(connection, { homeId, today });
  const summaries = selectProductSummaries(connection)
    .where(matchAnyValue(products.id, [...stocks.keys()]))
    .all();

  const items: PantryItem[] = [];
  for (const product of summaries) {
    const stock = stocks.get(product.id);
    const activePackages = stock?.packages.filter(({ endedOn }) => endedOn === null);
    if (!stock || !activePackages?.length) continue;
    items.push({
      product,
      remainingMilli: sumRemainingMilli(activePackages),
      packageCount: activePackages.length,
      expiry: getMostUrgentExpiry(
        activePackages.map(({ expiry }) => expiry),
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
  const selectBalances = (condition?: SQL) =>
    connection
      .select({ packageId: packageBalances.packageId })
      .from(packageBalances)
      .where(and(eq(packageBalances.homeId, homeId), eq(packageBalances.productId, products.id), condition));

  return selectProductSummaries(connection)
    .where(and(notExists(selectBalances(isNull(packageBalances.endedOn))), exists(selectBalances())))
    .all()
    .sort((left, right) => compareTurkishText(left.name, right.name));
}

export const pantryQuery = defineQuery('pantry', [...PRODUCT_TABLES, ...STOCK_TABLES], listPantry);

export const finishedProductsQuery = defineQuery(
  'finishedProducts',
  [...PRODUCT_TABLES, ...STOCK_TABLES],
  listFinishedProducts,
);
