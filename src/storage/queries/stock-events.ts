import { and, eq, gte, sql } from 'drizzle-orm';
import type { HybridTimestamp } from '../../domain/sync/hybrid-timestamp';
import type { Connection } from '../connection';
import { defineStatement } from '../define-statement';
import { stockEvents } from '../schema/stock';
import { matchStockKey, STOCK_KEY_PLACEHOLDERS, type StockKey } from '../stock-key';

const selectEventsSince = defineStatement((connection) =>
  connection
    .select()
    .from(stockEvents)
    .where(
      and(
        matchStockKey(stockEvents, STOCK_KEY_PLACEHOLDERS),
        gte(stockEvents.createdTimestamp, sql.placeholder('sinceTimestamp')),
        eq(stockEvents.isDeleted, false),
      ),
    ),
);

export function listStockEventsSince(connection: Connection, key: StockKey, sinceTimestamp: HybridTimestamp) {
  return selectEventsSince(connection).all({ ...key, sinceTimestamp });
}
