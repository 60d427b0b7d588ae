import { and, desc, eq, gte, isNull, type SQL, sql } from 'drizzle-orm';
import { getRateWindowStart } from '../../domain/stock/predict-run-out-date';
import { MAX_PURCHASE_COUNT } from '../../domain/stock/purchase-cycle';
import { insertInBatches } from '../bulk-statements';
import type { Connection } from '../connection';
import { defineStatement } from '../define-statement';
import { packages } from '../schema/stock';
import { packageBalances, stockMovements, stockSummaries } from '../schema/stock-projection';
import { matchStockKey, STOCK_KEY_PLACEHOLDERS, type StockKey } from '../stock-key';
import { summarizeStock } from './summarize-stock';

function definePackageSelect(endCondition: SQL) {
  return defineStatement((connection) =>
    connection
      .select({
        id: packages.id,
        remainingMilli: packageBalances.remainingMilli,
        effectiveExpiry: packageBalances.effectiveExpiry,
        purchasedOn: packages.purchasedOn,
        endedOn: packageBalances.endedOn,
        placement: packages.placement,
        opening: packages.opening,
      })
      .from(packageBalances)
      .innerJoin(packages, eq(packages.id, packageBalances.packageId))
      .where(and(matchStockKey(packageBalances, STOCK_KEY_PLACEHOLDERS), endCondition))
      .orderBy(packages.createdTimestamp),
  );
}

const selectActivePackages = definePackageSelect(isNull(packageBalances.endedOn));

const selectPackagesEndedSince = definePackageSelect(
  gte(packageBalances.endedOn, sql.placeholder('startDate')),
);

const selectMovementsSince = defineStatement((connection) => {
  const { actionId, kind, date, amountMilli, previousKnownOn } = stockMovements;
  return connection
    .select({ actionId, kind, date, amountMilli, previousKnownOn })
    .from(stockMovements)
    .where(
      and(matchStockKey(stockMovements, STOCK_KEY_PLACEHOLDERS), gte(date, sql.placeholder('startDate'))),
    );
});

const selectLatestMovement = defineStatement((connection) =>
  connection
    .select({ date: stockMovements.date })
    .from(stockMovements)
    .where(matchStockKey(stockMovements, STOCK_KEY_PLACEHOLDERS))
    .orderBy(desc(stockMovements.eventTimestamp))
    .limit(1),
);

const selectLatestPurchases = defineStatement((connection) =>
  connection
    .selectDistinct({ purchasedOn: packages.purchasedOn })
    .from(packages)
    .where(and(matchStockKey(packages, STOCK_KEY_PLACEHOLDERS), eq(packages.isDeleted, false)))
    .orderBy(desc(packages.purchasedOn))
    .limit(MAX_PURCHASE_COUNT),
);

const deleteSummary = defineStatement((connection) =>
  connection.delete(stockSummaries).where(matchStockKey(stockSummaries, STOCK_KEY_PLACEHOLDERS)),
);

/** Reads only the rate window that ends with the latest movement. */
function getSummary(transaction: Connection, key: StockKey) {
  const activePackages = selectActivePackages(transaction).all(key);
  const latestMovement = selectLatestMovement(transaction).get(key);
  const history = {
    lastMovedOn: latestMovement?.date ?? null,
    purchaseDates: selectLatestPurchases(transaction)
      .all(key)
      .map(({ purchasedOn }) => purchasedOn),
  };
  if (!latestMovement) return summarizeStock({ ...history, balances: activePackages, movements: [] });

  const rateWindow = { ...key, startDate: getRateWindowStart(latestMovement.date) };
  return summarizeStock({
    ...history,
    balances: [...selectPackagesEndedSince(transaction).all(rateWindow), ...activePackages],
    movements: selectMovementsSince(transaction).all(rateWindow),
  });
}

/** Rewrites one stock's summary from its balances and movements. */
export function updateStockSummary(transaction: Connection, { homeId, productId }: StockKey): void {
  const key = { homeId, productId };
  const summary = getSummary(transaction, key);
  deleteSummary(transaction).run(key);
  if (summary) insertInBatches(transaction, stockSummaries, [{ ...key, ...summary }]);
}
