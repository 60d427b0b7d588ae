import { and, getTableColumns, gte, isNull, sql } from 'drizzle-orm';
import { groupBy } from '../../domain/collections/group-by';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { defineRowList } from '../define-row-list';
import { defineStatement } from '../define-statement';
import { listEventsOfStocks } from '../queries/stock-events';
import { packages } from '../schema/stock';
import { packageBalances, stockMovements } from '../schema/stock-projection';
import { matchStockKeys } from '../stock-key';
import { insertProjectedStocks } from './insert-projected-stocks';
import type { HomeStockChange } from './list-stock-changes';
import { projectStockEvents } from './project-stock-events';
import { updateStockSummaries } from './update-stock-summaries';

const SINCE_TIMESTAMP = sql.placeholder('sinceTimestamp');
const PACKAGE_IDS = sql.placeholder('packageIds');

const deleteMovementsSince = defineStatement((connection) =>
  connection
    .delete(stockMovements)
    .where(and(matchStockKeys(stockMovements), gte(stockMovements.eventTimestamp, SINCE_TIMESTAMP)))
    .returning({ packageId: stockMovements.packageId }),
);

const listNewPackageIds = defineRowList(
  packages,
  { packageId: packages.id },
  and(matchStockKeys(packages), gte(packages.createdTimestamp, SINCE_TIMESTAMP)),
);

const listActivePackageIds = defineRowList(
  packageBalances,
  { packageId: packageBalances.packageId },
  and(matchStockKeys(packageBalances), isNull(packageBalances.endedOn)),
);

const listPackages = defineRowList(
  packages,
  getTableColumns(packages),
  matchAnyValue(packages.id, PACKAGE_IDS),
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

function groupByProduct<Row extends { productId: string }>(rows: Row[]): Map<string, Row[]> {
  return groupBy(rows, ({ productId }) => productId);
}

/**
 * Rolls the stocks' projection back to `change.sinceTimestamp` and replays the events from there.
 * Packages that ended earlier are not read, so the cost does not grow with history.
 */
export function updateStockProjection(transaction: Connection, change: HomeStockChange): void {
  const events = listEventsOfStocks(transaction, change);
  const packageReferences = [
    ...events,
    ...deleteMovementsSince(transaction).all(change),
    ...listNewPackageIds(transaction, change),
    // An event can overflow into any of them. Without events, as in a purchase, their balances stay.
    ...(events.length > 0 ? listActivePackageIds(transaction, change) : []),
  ];
  const affectedPackages = listPackages(transaction, {
    packageIds: packageReferences.map((row) => row.packageId),
  })
    // An imported event can name a package of another stock.
    .filter(({ homeId, productId }) => homeId === change.homeId && change.productIds.includes(productId));
  const packageIds = affectedPackages.map(({ id }) => id);

  const eventsByProduct = groupByProduct(events);
  const earlierMovements = groupByProduct(selectMovements(transaction).all({ packageIds }));
  const stocks = [...groupByProduct(affectedPackages.filter((row) => !row.isDeleted))].map(
    ([productId, packageRows]) =>
      projectStockEvents(packageRows, eventsByProduct.get(productId) ?? [], earlierMovements.get(productId)),
  );

  deleteBalances(transaction).run({ packageIds });
  insertProjectedStocks(transaction, stocks);
  updateStockSummaries(transaction, change);
}
