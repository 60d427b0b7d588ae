import { and, eq, gte, isNull } from 'drizzle-orm';
import { replayStockEvents } from '../../domain/stock/replay-stock-events';
import { insertInBatches, matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { packages, stockEvents } from '../schema/stock';
import { packageBalances, stockMovements } from '../schema/stock-projection';
import { matchStockKey } from '../stock-key';
import type { StockChange } from './list-stock-changes';

type Movement = typeof stockMovements.$inferSelect;

function getBalance(
  { id, homeId, productId, initialMilli }: typeof packages.$inferSelect,
  lastMovement: Movement | undefined,
): typeof packageBalances.$inferSelect {
  const balance = {
    packageId: id,
    homeId,
    productId,
    remainingMilli: lastMovement?.remainingMilli ?? initialMilli,
  };
  if (lastMovement?.remainingMilli !== 0) return { ...balance, status: 'active', endedOn: null };
  return {
    ...balance,
    status: lastMovement.kind === 'discarded' ? 'discarded' : 'finished',
    endedOn: lastMovement.date,
  };
}

function listEventsSince(transaction: Connection, change: StockChange) {
  return transaction
    .select()
    .from(stockEvents)
    .where(
      and(
        matchStockKey(stockEvents, change),
        gte(stockEvents.createdTimestamp, change.sinceTimestamp),
        eq(stockEvents.isDeleted, false),
      ),
    )
    .all();
}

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

function getLastMovements(transaction: Connection, packageIds: string[]): Map<string, Movement> {
  const movements = transaction
    .select()
    .from(stockMovements)
    .where(matchAnyValue(stockMovements.packageId, packageIds))
    .orderBy(stockMovements.eventTimestamp)
    .all();
  return new Map(movements.map((movement) => [movement.packageId, movement]));
}

/**
 * Rolls one stock's projection back to `change.sinceTimestamp` and replays the events from there.
 * Packages that ended earlier are not read, so the cost does not grow with history.
 * `MIN_TIMESTAMP` rebuilds the whole stock.
 */
export function updateStockProjection(transaction: Connection, change: StockChange): void {
  const events = listEventsSince(transaction, change);
  const deletedMovements = deleteMovementsSince(transaction, change);
  const packageIds = [...events, ...deletedMovements, ...listActiveOrNewPackages(transaction, change)].map(
    (row) => row.packageId,
  );
  const affectedPackages = transaction
    .select()
    .from(packages)
    .where(and(matchAnyValue(packages.id, packageIds), eq(packages.isDeleted, false)))
    .all();

  const lastMovements = getLastMovements(transaction, packageIds);
  const packagesBeforeEvents = affectedPackages.map((row) => ({
    ...row,
    ...getBalance(row, lastMovements.get(row.id)),
  }));
  const movements = replayStockEvents(packagesBeforeEvents, events).map(({ event, ...movement }) => {
    const { homeId, productId, actionId, kind, date, createdTimestamp } = event;
    return { ...movement, homeId, productId, actionId, kind, date, eventTimestamp: createdTimestamp };
  });
  insertInBatches(transaction, stockMovements, movements);

  for (const movement of movements) lastMovements.set(movement.packageId, movement);
  const balances = affectedPackages.map((row) => getBalance(row, lastMovements.get(row.id)));
  transaction.delete(packageBalances).where(matchAnyValue(packageBalances.packageId, packageIds)).run();
  insertInBatches(transaction, packageBalances, balances);
}
