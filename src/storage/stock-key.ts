import { and, eq, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Identifies one product's stock in one home. */
export type StockKey = { homeId: string; productId: string };

export function matchStockKey(table: Record<keyof StockKey, SQLiteColumn>, key: StockKey): SQL | undefined {
  return and(eq(table.homeId, key.homeId), eq(table.productId, key.productId));
}
