import { and, eq } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { RecentStock } from '../../domain/stock/forecast-stock';
import { getRateWindowStart } from '../../domain/stock/predict-run-out-date';
import type { Connection } from '../connection';
import { stockSummaries } from '../schema/stock-projection';
import { matchStockKey, type StockKey } from '../stock-key';

/** Without `productId` the scope is every product that the home has in stock. */
type StockScope = { homeId: string; productId?: string; today: LocalDate };

/** Returns the input of the forecast by product id. Events are oldest first. */
export function getRecentStocks(
  connection: Connection,
  { homeId, productId, today }: StockScope,
): Map<string, RecentStock> {
  const rows = connection
    .select({ productId: stockSummaries.productId, recentStock: stockSummaries.recentStock })
    .from(stockSummaries)
    .where(
      and(
        eq(stockSummaries.homeId, homeId),
        productId ? eq(stockSummaries.productId, productId) : eq(stockSummaries.status, 'inStock'),
      ),
    )
    .all();

  const startDate = getRateWindowStart(today);
  const stocks = new Map<string, RecentStock>();
  for (const row of rows) {
    const { packages, events } = row.recentStock;
    stocks.set(row.productId, { packages, events: events.filter(({ date }) => date >= startDate) });
  }
  return stocks;
}

/** Returns `null` when the home has no package of the product, active or ended. */
export function findStockStatus(connection: Connection, key: StockKey) {
  const [row] = connection
    .select({ status: stockSummaries.status })
    .from(stockSummaries)
    .where(matchStockKey(stockSummaries, key))
    .all();
  return row?.status ?? null;
}
