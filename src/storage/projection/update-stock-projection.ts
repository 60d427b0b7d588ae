import { and, gte, isNull } from 'drizzle-orm';
import { insertInBatches, matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { listStockEventsSince } from '../queries/stock-events';
import { packages } from '../schema/stock';
import { packageBalances, stockMovements } from '../schema/stock-projection';
import { matchStockKey } from '../stock-key';
import type { StockChange } from './list-stock-changes';
import { projectStockEvents } from './project-stock-events';
import { updateStockSummary } from './update-stock-summary';

function deleteMovementsSince(transaction: Connection, change: StockChange) {
  return transaction
    .delete(stockMovements)
    .where(
      and(matchStockKey(stockMovements, change), gte(stockMovements.eventTimestamp, change.sinceTimestamp)),
    )
    .returning({ packageId: stockMovements.packageId })
    .all();
}

function listActiveOrNewPackages(transaction: Connection, change: StockChange) {
  const newPackages = transaction
    .select({ packageId: packages.id })
    .from(packages)
    .where(and(matchStockKey(packages, change), gte(packages.createdTimestamp, change.sinceTimestamp)));
  return transaction
    .select({ packageId: packageBalances.packageId })
    .from(packageBalances)
    .where(and(matchStockKey(packageBalances, change), isNull(packageBalances.endedOn)))
    .union(newPackages)
    .all();
}

function listMovements(transaction: Connection, packageIds: string[]) {
  return transaction
    .select()
    .from(stockMovements)
    .where(matchAnyValue(stockMovements.packageId, packageIds))
    .orderBy(stockMovements.eventTimestamp)
    .all();
}

/**
 * Rolls one stock's projection back to `change.sinceTimestamp` and replays the events from there.
 * Packages that ended earlier are not read, so the cost does not grow with history.
 * `MIN_TIMESTAMP` rebuilds the whole stock.
 */
export function updateStockProjection(transaction: Connection, change: StockChange): void {
  const events = listStockEventsSince(transaction, change, change.sinceTimestamp);
  const deletedMovements = deleteMovementsSince(transaction, change);
  const packageReferences = [...events, ...deletedMovements, ...listActiveOrNewPackages(transaction, change)];
  const affectedPackages = transaction
    .select()
    .from(packages)
    .where(
      matchAnyValue(
        packages.id,
        packageReferences.map((row) => row.packageId),
      ),
    )
    .all()
    // An imported event can name a package of another stock.
    .filter(({ homeId, productId }) => homeId === change.homeId && productId === change.productId);
  const packageIds = affectedPackages.map(({ id }) => id);

  transaction.delete(packageBalances).where(matchAnyValue(packageBalances.packageId, packageIds)).run();
  const { movements, balances } = projectStockEvents(
    affectedPackages.filter((row) => !row.isDeleted),
    events,
    listMovements(transaction, packageIds),
  );
  insertInBatches(transaction, stockMovements, movements);
  insertInBatches(transaction, packageBalances, balances);
  updateStockSummary(transaction, change);
}
