import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Connection } from './connection';

// These functions bind many values as one JSON text. SQLite limits the number of bound parameters, and
// drizzle is slow to build a statement that has thousands.

const ROWS_PER_INSERT = 1000;

function encodeValue(column: SQLiteColumn, value: unknown = column.default ?? null): unknown {
  return value === null ? null : column.mapToDriverValue(value);
}

/** Inserts `rows` as given, without timestamps or undo. An omitted field gets its constant default or `null`. */
export function insertInBatches<Table extends SQLiteTable>(
  connection: Connection,
  table: Table,
  rows: Table['$inferInsert'][],
): void {
  const columnEntries = Object.entries<SQLiteColumn>(getTableColumns(table));
  const selection = sql.raw(columnEntries.map((_, index) => `value ->> ${index}`).join(', '));
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    const encodedRows = rows
      .slice(index, index + ROWS_PER_INSERT)
      .map((row: Record<string, unknown>) =>
        columnEntries.map(([field, column]) => encodeValue(column, row[field])),
      );
    connection
      .insert(table)
      .select(sql`select ${selection} from json_each(${JSON.stringify(encodedRows)})`)
      .run();
  }
}

/** Like drizzle's `inArray`, with one bound parameter for any number of `values`. */
export function matchAnyValue(column: SQLiteColumn, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
