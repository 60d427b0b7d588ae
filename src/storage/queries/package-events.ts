import { and, gte } from 'drizzle-orm';
import { groupBy } from '../../domain/collections/group-by';
import { compareCodeUnits } from '../../domain/text/compare-text';
import type { Connection } from '../connection';
import type { packages } from '../schema/stock';
import { stockMovements } from '../schema/stock-projection';
import { matchStockKey } from '../stock-key';
import { listStockEventsSince } from './stock-events';

/**
 * Returns the events that name `packageRow` or overflowed into it, oldest first.
 * `takenMilli` is what an event took from it, and `otherMovements` what it took from other packages.
 */
export function listPackageEvents(connection: Connection, packageRow: typeof packages.$inferSelect) {
  const { id, createdTimestamp } = packageRow;
  const allMovements = connection
    .select()
    .from(stockMovements)
    .where(
      and(matchStockKey(stockMovements, packageRow), gte(stockMovements.eventTimestamp, createdTimestamp)),
    )
    .all();
  const movementsByEvent = groupBy(allMovements, ({ eventTimestamp }) => eventTimestamp);
  return listStockEventsSince(connection, packageRow, createdTimestamp)
    .sort((left, right) => compareCodeUnits(left.createdTimestamp, right.createdTimestamp))
    .map((event) => {
      const movements = movementsByEvent.get(event.createdTimestamp) ?? [];
      return {
        event,
        takenMilli: movements.find(({ packageId }) => packageId === id)?.amountMilli ?? 0,
        otherMovements: movements.filter(({ packageId }) => packageId !== id),
      };
    })
    .filter(({ event, takenMilli }) => event.packageId === id || takenMilli > 0);
}
