import { and, eq, gte } from 'drizzle-orm';
import type { HybridTimestamp } from '../../domain/sync/hybrid-timestamp';
import type { Connection } from '../connection';
import { stockEvents } from '../schema/stock';
import { matchStockKey, type StockKey } from '../stock-key';

export function listStockEventsSince(connection: Connection, key: StockKey, sinceTimestamp: HybridTimestamp) {
  return connection
    .select()
    .from(stockEvents)
    .where(
      and(
        matchStockKey(stockEvents, key),
        gte(stockEvents.createdTimestamp, sinceTimestamp),
        eq(stockEvents.isDeleted, false),
      ),
    )
    .all();
}
