import { and, gte, sql } from 'drizzle-orm';
import type { HybridTimestamp } from '../../domain/sync/hybrid-timestamp';
import type { Connection } from '../connection';
import { defineStatement } from '../define-statement';
import { matchUndeleted } from '../schema/mergeable-columns';
import { stockEvents } from '../schema/stock';
import { matchStockKeys, type StockKey, type StockKeys } from '../stock-key';

const selectEventsSince = defineStatement((connection) =>
  connection
    .select()
    .from(stockEvents)
    .where(
      and(
        matchStockKeys(stockEvents),
        gte(stockEvents.createdTimestamp, sql.placeholder('sinceTimestamp')),
        matchUndeleted(stockEvents),
      ),
    ),
);

export function listEventsOfStocks(
  connection: Connection,
  scope: StockKeys & { sinceTimestamp: HybridTimestamp },
) {
  return selectEventsSince(connection).all(scope);
}

export function listStockEventsSince(connection: Connection, key: StockKey, sinceTimestamp: HybridTimestamp) {
  return listEventsOfStocks(connection, { homeId: key.homeId, productIds: [key.productId], sinceTimestamp });
}
