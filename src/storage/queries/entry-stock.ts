import { and, desc, eq, gte, inArray, sql } from 'drizzle-orm';
import type { FoodLogEntry } from '../../domain/health/food-log-entry';
import type { Connection } from '../connection';
import { homes } from '../schema/homes';
import { stockMovements } from '../schema/stock-projection';
import { getProduct } from './products';

/**
 * Returns the stock events behind a food log entry with the amount that each took, newest first, and their unit.
 * Returns `null` when the entry did not come from the pantry, or when its packages or its home were deleted.
 */
export function findEntryStock(
  connection: Connection,
  { productId, stockActionId }: Pick<FoodLogEntry, 'productId' | 'stockActionId'>,
) {
  if (productId === null || stockActionId === null) return null;
  const events = connection
    .select({
      eventId: stockMovements.eventTimestamp,
      homeId: stockMovements.homeId,
      // Of an event that overflowed, any one of its packages.
      packageId: stockMovements.packageId,
      takenMilli: sql<number>`sum(${stockMovements.amountMilli})`,
    })
    .from(stockMovements)
    .where(
      and(
        // The first three conditions select a range of the index: an action's id precedes its events' timestamps.
        inArray(stockMovements.homeId, connection.select({ id: homes.id }).from(homes)),
        eq(stockMovements.productId, productId),
        gte(stockMovements.eventTimestamp, stockActionId),
        eq(stockMovements.actionId, stockActionId),
      ),
    )
    .groupBy(stockMovements.eventTimestamp)
    .orderBy(desc(stockMovements.eventTimestamp))
    .all();
  return events.length === 0 ? null : { events, unit: getProduct(connection, productId).unit };
}

export type EntryStock = NonNullable<ReturnType<typeof findEntryStock>>;
