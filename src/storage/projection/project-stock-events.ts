import { replayStockEvents } from '../../domain/stock/replay-stock-events';
import type { packages, stockEvents } from '../schema/stock';
import type { packageBalances, stockMovements } from '../schema/stock-projection';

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
 * Replays one stock's `events` and returns their movements, and `packageRows` with their balances.
 * `earlierMovements`, oldest first, are those of `packageRows` before the first event.
 */
export function projectStockEvents(
  packageRows: (typeof packages.$inferSelect)[],
  events: (typeof stockEvents.$inferSelect)[],
  earlierMovements: Movement[] = [],
) {
  const lastMovements = new Map(earlierMovements.map((movement) => [movement.packageId, movement]));
  const listBalances = () =>
    packageRows.map((row) => ({ ...row, ...getBalance(row, lastMovements.get(row.id)) }));
  const movements = replayStockEvents(listBalances(), events).map(
    ({ event, packageId, amountMilli, remainingMilli }) => {
      const { homeId, productId, actionId, kind, date, createdTimestamp: eventTimestamp } = event;
      return {
        packageId,
        eventTimestamp,
        homeId,
        productId,
        actionId,
        kind,
        date,
        amountMilli,
        remainingMilli,
      };
    },
  );

  for (const movement of movements) lastMovements.set(movement.packageId, movement);
  return { movements, balances: listBalances() };
}
