import { and, eq } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { RecentStock } from '../../domain/stock/forecast-stock';
import { getRateWindowStart } from '../../domain/stock/predict-run-out-date';
import type { Connection } from '../connection';
import { stockSummaries } from '../schema/stock-projection';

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
    const events = row.recentStock.events.filter(({ date }) => date >= startDate);
    stocks.set(row.productId, { ...row.recentStock, events });
  }
  return stocks;
}
