import { and, eq } from 'drizzle-orm';
import type { StockHistory } from '../../domain/stock/estimate-drift';
import type { Connection } from '../connection';
import { stockSummaries } from '../schema/stock-projection';

/** Returns the history of each product that the home has in stock. */
export function listStockHistories(
  connection: Connection,
  homeId: string,
): (StockHistory & { productId: string })[] {
  const { productId, recentStock, lastMovedOn, lastCheckedOn, purchaseCycle } = stockSummaries;
  return connection
    .select({ productId, recentStock, lastMovedOn, lastCheckedOn, purchaseCycle })
    .from(stockSummaries)
    .where(and(eq(stockSummaries.homeId, homeId), eq(stockSummaries.status, 'inStock')))
    .all();
}
