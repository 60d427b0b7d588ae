import { replayStockEvents } from '../../domain/stock/replay-stock-events';
import { insertInBatches } from '../bulk-statements';
import type { Connection } from '../connection';
import type { packages, stockEvents } from '../schema/stock';
import { packageBalances, stockMovements } from '../schema/stock-projection';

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

/**
 * Replays one stock's `events` and inserts their movements and the balances of `packageRows`.
 * `earlierMovements`, oldest first, are those of `packageRows` before the first event.
 */
export function projectStockEvents(
  transaction: Connection,
  packageRows: (typeof packages.$inferSelect)[],
  events: (typeof stockEvents.$inferSelect)[],
  earlierMovements: Movement[] = [],
): void {
  const lastMovements = new Map(earlierMovements.map((movement) => [movement.packageId, movement]));
  const packagesBeforeEvents = packageRows.map((row) => ({
    ...row,
    ...getBalance(row, lastMovements.get(row.id)),
  }));
  const movements = replayStockEvents(packagesBeforeEvents, events).map(({ event, ...movement }) => {
    const { homeId, productId, actionId, kind, date, createdTimestamp } = event;
    return { ...movement, homeId, productId, actionId, kind, date, eventTimestamp: createdTimestamp };
  });
  insertInBatches(transaction, stockMovements, movements);

  for (const movement of movements) lastMovements.set(movement.packageId, movement);
  const balances = packageRows.map((row) => getBalance(row, lastMovements.get(row.id)));
  insertInBatches(transaction, packageBalances, balances);
}
