import { and, gte } from 'drizzle-orm';
import { groupBy } from '../../domain/collections/group-by';
import type { HybridTimestamp } from '../../domain/sync/hybrid-timestamp';
import type { Connection } from '../connection';
import { stockMovements } from '../schema/stock-projection';
import { matchStockKey, type StockKey } from '../stock-key';
import { listStockEventsSince } from './stock-events';

/** Returns the events that took from another package than their own, each with what it took from which package. */
export function listOverflowedEvents(connection: Connection, key: StockKey, sinceTimestamp: HybridTimestamp) {
  const allMovements = connection
    .select()
    .from(stockMovements)
    .where(and(matchStockKey(stockMovements, key), gte(stockMovements.eventTimestamp, sinceTimestamp)))
    .all();
  const movementsByEvent = groupBy(allMovements, ({ eventTimestamp }) => eventTimestamp);
  return listStockEventsSince(connection, key, sinceTimestamp)
    .map((event) => ({ event, movements: movementsByEvent.get(event.createdTimestamp) ?? [] }))
    .filter(({ event, movements }) => movements.some(({ packageId }) => packageId !== event.packageId));
}
