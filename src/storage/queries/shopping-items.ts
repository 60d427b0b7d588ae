import { and, eq, isNotNull } from 'drizzle-orm';
import type { Connection } from '../connection';
import { shoppingItems } from '../schema/shopping-items';
import { matchStockKey, type StockKey } from '../stock-key';

export function listAutomaticItems(connection: Connection, key: StockKey) {
  return connection
    .select()
    .from(shoppingItems)
    .where(
      and(
        matchStockKey(shoppingItems, key),
        eq(shoppingItems.isDeleted, false),
        isNotNull(shoppingItems.automaticReason),
      ),
    )
    .all();
}
