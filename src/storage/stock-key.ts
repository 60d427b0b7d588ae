import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { matchAnyValue } from './bulk-statements';

/** Identifies one product's stock in one home. */
export type StockKey = { homeId: string; productId: string };

export const STOCK_KEY_PLACEHOLDERS = {
  homeId: sql.placeholder('homeId'),
  productId: sql.placeholder('productId'),
};

export function matchStockKey(
  table: Record<keyof StockKey, SQLiteColumn>,
  key: Record<keyof StockKey, string | Placeholder>,
): SQL | undefined {
  return and(eq(table.homeId, key.homeId), eq(table.productId, key.productId));
}

/** Identifies the stocks of several products in one home. */
export type StockKeys = { homeId: string; productIds: string[] };

/** Run the statement with a `StockKeys`. */
export function matchStockKeys(table: Record<keyof StockKey, SQLiteColumn>): SQL | undefined {
  return and(
    eq(table.homeId, sql.placeholder('homeId')),
    matchAnyValue(table.productId, sql.placeholder('productIds')),
  );
}
