import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Connection } from './connection';

// SQLite accepts at most 32,766 bound parameters in one statement.
const ROWS_PER_INSERT = 500;

/** Inserts `rows` as given, without timestamps or undo. */
export function insertInBatches<Table extends SQLiteTable>(
  connection: Connection,
  table: Table,
  rows: Table['$inferInsert'][],
): void {
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    connection
      .insert(table)
      .values(rows.slice(index, index + ROWS_PER_INSERT))
      .run();
  }
}

/** Like drizzle's `inArray`, with one bound parameter for any number of `values`. */
export function matchAnyValue(column: SQLiteColumn, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
