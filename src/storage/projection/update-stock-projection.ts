import { and, gte, isNull, sql } from 'drizzle-orm';
import { insertInBatches, matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { defineStatement } from '../define-statement';
import { listStockEventsSince } from '../queries/stock-events';
import { packages } from '../schema/stock';
import { packageBalances, stockMovements } from '../schema/stock-projection';
import { matchStockKey, STOCK_KEY_PLACEHOLDERS } from '../stock-key';
import type { StockChange } from './list-stock-changes';
import { projectStockEvents } from './project-stock-events';
import { updateStockSummary } from './update-stock-summary';

const SINCE_TIMESTAMP = sql.placeholder('sinceTimestamp');
const PACKAGE_IDS = sql.placeholder('packageIds');

const deleteMovementsSince = defineStatement((connection) =>
  connection
    .delete(stockMovements)
    .where(
      and(
        matchStockKey(stockMovements, STOCK_KEY_PLACEHOLDERS),
        gte(stockMovements.eventTimestamp, SINCE_TIMESTAMP),
      ),
    )
    .returning({ packageId: stockMovements.packageId }),
);

const selectActiveOrNewPackages = defineStatement((connection) => {
  const newPackages = connection
    .select({ packageId: packages.id })
    .from(packages)
    .where(
      and(matchStockKey(packages, STOCK_KEY_PLACEHOLDERS), gte(packages.createdTimestamp, SINCE_TIMESTAMP)),
    );
  return connection
    .select({ packageId: packageBalances.packageId })
    .from(packageBalances)
    .where(and(matchStockKey(packageBalances, STOCK_KEY_PLACEHOLDERS), isNull(packageBalances.endedOn)))
    .union(newPackages);
});

const selectPackages = defineStatement((connection) =>
  connection.select().from(packages).where(matchAnyValue(packages.id, PACKAGE_IDS)),
);

const deleteBalances = defineStatement((connection) =>
  connection.delete(packageBalances).where(matchAnyValue(packageBalances.packageId, PACKAGE_IDS)),
);

const selectMovements = defineStatement((connection) =>
  connection
    .select()
    .from(stockMovements)
    .where(matchAnyValue(stockMovements.packageId, PACKAGE_IDS))
    .orderBy(stockMovements.eventTimestamp),
);

/**
 * Rolls one stock's projection back to `change.sinceTimestamp` and replays the events from there.
 * Packages that ended earlier are not read, so the cost does not grow with history.
 * `MIN_TIMESTAMP` rebuilds the whole stock.
 */
export function updateStockProjection(transaction: Connection, change: StockChange): void {
  const events = listStockEventsSince(transaction, change, change.sinceTimestamp);
  const deletedMovements = deleteMovementsSince(transaction).all(change);
  const packageReferences = [
    ...events,
    ...deletedMovements,
    ...selectActiveOrNewPackages(transaction).all(change),
  ];
  const affectedPackages = selectPackages(transaction)
    .all({ packageIds: packageReferences.map((row) => row.packageId) })
    // An imported event can name a package of another stock.
    .filter(({ homeId, productId }) => homeId === change.homeId && productId === change.productId);
  const packageIds = affectedPackages.map(({ id }) => id);

  deleteBalances(transaction).run({ packageIds });
  const { movements, balances } = projectStockEvents(
    affectedPackages.filter((row) => !row.isDeleted),
    events,
    selectMovements(transaction).all({ packageIds }),
  );
  insertInBatches(transaction, stockMovements, movements);
  insertInBatches(transaction, packageBalances, balances);
  updateStockSummary(transaction, change);
}
