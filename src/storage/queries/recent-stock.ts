import type { LocalDate } from '../../domain/calendar/local-date';
import type { RecentStock } from '../../domain/stock/forecast-stock';
import { getRateWindowStart } from '../../domain/stock/predict-run-out-date';
import type { Connection } from '../connection';
import { stockSummaries } from '../schema/stock-projection';
import { matchStockKey, type StockKey } from '../stock-key';

/** Returns the input of the forecast. Events are oldest first. */
export function getRecentStock(connection: Connection, scope: StockKey & { today: LocalDate }): RecentStock {
  const row = connection
    .select({ recentStock: stockSummaries.recentStock })
    .from(stockSummaries)
    .where(matchStockKey(stockSummaries, scope))
    .get();
  if (!row) return { packages: [], events: [] };
  const startDate = getRateWindowStart(scope.today);
  return { ...row.recentStock, events: row.recentStock.events.filter(({ date }) => date >= startDate) };
}
