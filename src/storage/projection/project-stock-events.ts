import type { LocalDate } from '../../domain/calendar/local-date';
import { getEffectiveExpiry } from '../../domain/stock/effective-expiry';
import { replayStockEvents } from '../../domain/stock/replay-stock-events';
import type { packages, stockEvents } from '../schema/stock';
import type { packageBalances, stockMovements } from '../schema/stock-projection';

type Movement = typeof stockMovements.$inferSelect;

function getBalance(
  row: typeof packages.$inferSelect,
  lastMovement: Movement | undefined,
): typeof packageBalances.$inferSelect {
  const { id, homeId, productId, initialMilli } = row;
  const balance = {
    packageId: id,
    homeId,
    productId,
    remainingMilli: lastMovement?.remainingMilli ?? initialMilli,
    effectiveExpiry: getEffectiveExpiry(row),
  };
  if (lastMovement?.remainingMilli !== 0) return { ...balance, status: 'active', endedOn: null };
  return {
    ...balance,
    status: lastMovement.kind === 'discarded' ? 'discarded' : 'finished',
    endedOn: lastMovement.date,
  };
}

/** Gives each correction the day of its package's last correction on an earlier day, or else of the purchase. */
function addPreviousKnownDates(
  packageRows: (typeof packages.$inferSelect)[],
  movements: Omit<Movement, 'previousKnownOn'>[],
  earlierMovements: Movement[],
): Movement[] {
  const knownDates = new Map<string, LocalDate[]>(packageRows.map((row) => [row.id, [row.purchasedOn]]));
  for (const { kind, packageId, date } of earlierMovements) {
    if (kind === 'corrected') knownDates.get(packageId)?.unshift(date);
  }
  return movements.map((movement) => {
    const dates = movement.kind === 'corrected' ? knownDates.get(movement.packageId) : undefined;
    dates?.unshift(movement.date);
    return { ...movement, previousKnownOn: dates?.find((date) => date < movement.date) ?? null };
  });
}

/**
 * Replays one stock's `events` and returns their movements, and `packageRows` with their balances.
 * `earlierMovements`, oldest first, are those of `packageRows` before the first event.
 * The replay orders packages by their entered date, so that freezing one does not move an earlier overflow.
 */
export function projectStockEvents(
  packageRows: (typeof packages.$inferSelect)[],
  events: (typeof stockEvents.$inferSelect)[],
  earlierMovements: Movement[] = [],
) {
  const lastMovements = new Map(earlierMovements.map((movement) => [movement.packageId, movement]));
  const listBalances = () =>
    packageRows.map((row) => ({ ...row, ...getBalance(row, lastMovements.get(row.id)) }));
  const replayedMovements = replayStockEvents(listBalances(), events).map(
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
  const movements = addPreviousKnownDates(packageRows, replayedMovements, earlierMovements);

  for (const movement of movements) lastMovements.set(movement.packageId, movement);
  return { movements, balances: listBalances() };
}
