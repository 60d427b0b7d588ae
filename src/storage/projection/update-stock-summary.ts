import { and, desc, eq, gte, isNull, type SQL } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import { getRateWindowStart } from '../../domain/stock/predict-run-out-date';
import { MAX_PURCHASE_COUNT } from '../../domain/stock/purchase-cycle';
import type { Connection } from '../connection';
import { packages } from '../schema/stock';
import { packageBalances, stockMovements, stockSummaries } from '../schema/stock-projection';
import { matchStockKey, type StockKey } from '../stock-key';
import { summarizeStock } from './summarize-stock';

function listPackages(transaction: Connection, key: StockKey, endCondition: SQL) {
  return transaction
    .select({
      remainingMilli: packageBalances.remainingMilli,
      effectiveExpiry: packageBalances.effectiveExpiry,
      purchasedOn: packages.purchasedOn,
      endedOn: packageBalances.endedOn,
      placement: packages.placement,
      opening: packages.opening,
    })
    .from(packageBalances)
    .innerJoin(packages, eq(packages.id, packageBalances.packageId))
    .where(and(matchStockKey(packageBalances, key), endCondition))
    .orderBy(packages.createdTimestamp)
    .all();
}

function listMovementsSince(transaction: Connection, key: StockKey, startDate: LocalDate) {
  const { actionId, kind, date, amountMilli, previousKnownOn } = stockMovements;
  return transaction
    .select({ actionId, kind, date, amountMilli, previousKnownOn })
    .from(stockMovements)
    .where(and(matchStockKey(stockMovements, key), gte(date, startDate)))
    .all();
}

function listLatestPurchaseDates(transaction: Connection, key: StockKey): LocalDate[] {
  return transaction
    .selectDistinct({ purchasedOn: packages.purchasedOn })
    .from(packages)
    .where(and(matchStockKey(packages, key), eq(packages.isDeleted, false)))
    .orderBy(desc(packages.purchasedOn))
    .limit(MAX_PURCHASE_COUNT)
    .all()
    .map(({ purchasedOn }) => purchasedOn);
}

/** Reads only the rate window that ends with the latest movement. */
function getSummary(transaction: Connection, key: StockKey) {
  const activePackages = listPackages(transaction, key, isNull(packageBalances.endedOn));
  const [latestMovement] = transaction
    .select({ date: stockMovements.date })
    .from(stockMovements)
    .where(matchStockKey(stockMovements, key))
    .orderBy(desc(stockMovements.eventTimestamp))
    .limit(1)
    .all();
  const history = {
    lastMovedOn: latestMovement?.date ?? null,
    purchaseDates: listLatestPurchaseDates(transaction, key),
  };
  if (!latestMovement) return summarizeStock({ ...history, balances: activePackages, movements: [] });

  const startDate = getRateWindowStart(latestMovement.date);
  const endedPackages = listPackages(transaction, key, gte(packageBalances.endedOn, startDate));
  return summarizeStock({
    ...history,
    balances: [...endedPackages, ...activePackages],
    movements: listMovementsSince(transaction, key, startDate),
  });
}

/** Rewrites one stock's summary from its balances and movements. */
export function updateStockSummary(transaction: Connection, { homeId, productId }: StockKey): void {
  const key = { homeId, productId };
  const summary = getSummary(transaction, key);
  transaction.delete(stockSummaries).where(matchStockKey(stockSummaries, key)).run();
  if (summary)
    transaction
      .insert(stockSummaries)
      .values({ ...key, ...summary })
      .run();
}
