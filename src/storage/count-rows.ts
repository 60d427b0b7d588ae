import { count, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Connection } from './connection';

export function countRows(connection: Connection, table: SQLiteTable, condition?: SQL): number {
  const [result] = connection.select({ rowCount: count() }).from(table).where(condition).all();
  return result?.rowCount ?? 0;
}
