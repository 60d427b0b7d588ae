import { and, desc, eq, gte, isNull, type SQL, sql } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { RecentStock } from '../../domain/stock/forecast-stock';
import { getRateWindowStart } from '../../domain/stock/predict-run-out-date';
import type { Connection } from '../connection';
import { packages } from '../schema/stock';
import { packageBalances, stockMovements, stockSummaries } from '../schema/stock-projection';
import { matchStockKey, type StockKey } from '../stock-key';

function listPackages(transaction: Connection, key: StockKey, endCondition: SQL) {
  return transaction
    .select({
      remainingMilli: packageBalances.remainingMilli,
      expiry: packages.expiry,
      purchasedOn: packages.purchasedOn,
      endedOn: packageBalances.endedOn,
    })
    .from(packageBalances)
    .innerJoin(packages, eq(packages.id, packageBalances.packageId))
    .where(and(matchStockKey(packageBalances, key), endCondition))
    .orderBy(packages.createdTimestamp)
    .all();
}

/** An action that spans several packages counts as one consumption. */
function listConsumptionSince(transaction: Connection, key: StockKey, startDate: LocalDate) {
  const { actionId, kind, date, amountMilli } = stockMovements;
  return transaction
    .select({ date, amountMilli: sql<number>`sum(${amountMilli})` })
    .from(stockMovements)
    .where(and(matchStockKey(stockMovements, key), eq(kind, 'consumed'), gte(date, startDate)))
    .groupBy(date, actionId)
    .orderBy(date, actionId)
    .all();
}

/** Returns the ended packages and the consumption in the rate window that ends with the latest movement. */
function getRecentHistory(transaction: Connection, key: StockKey): RecentStock {
  const [latestMovement] = transaction
    .select({ date: stockMovements.date })
    .from(stockMovements)
    .where(matchStockKey(stockMovements, key))
    .orderBy(desc(stockMovements.eventTimestamp))
    .limit(1)
    .all();
  if (!latestMovement) return { packages: [], events: [] };

  const startDate = getRateWindowStart(latestMovement.date);
  return {
    packages: listPackages(transaction, key, gte(packageBalances.endedOn, startDate)),
    events: listConsumptionSince(transaction, key, startDate),
  };
}

/** Rewrites one stock's summary from its balances and movements. */
export function updateStockSummary(transaction: Connection, { homeId, productId }: StockKey): void {
  const key = { homeId, productId };
  const activePackages = listPackages(transaction, key, isNull(packageBalances.endedOn));
  const history = getRecentHistory(transaction, key);
  const recentStock = { packages: [...history.packages, ...activePackages], events: history.events };

  transaction.delete(stockSummaries).where(matchStockKey(stockSummaries, key)).run();
  if (recentStock.packages.length === 0) return;
  const status = activePackages.length > 0 ? 'inStock' : 'usedUp';
  transaction
    .insert(stockSummaries)
    .values({ ...key, status, recentStock })
    .run();
}
