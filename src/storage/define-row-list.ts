import type { SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { type AggregatedRow, aggregateRows, type Fields } from './aggregate-rows';
import type { Connection } from './connection';
import { defineStatement } from './define-statement';

/** Returns a function that lists `fields` of the rows that match `condition`, in no defined order. */
export function defineRowList<Selection extends Fields>(
  source: SQLiteTable | SQL,
  fields: Selection,
  condition: SQL | undefined,
) {
  const selectRows = defineStatement((connection) =>
    connection
      .select({ rows: aggregateRows<Fields>(fields) })
      .from(source)
      .where(condition),
  );
  return (connection: Connection, placeholderValues: Record<string, unknown>) =>
    selectRows(connection).get(placeholderValues)?.rows as readonly Readonly<AggregatedRow<Selection>>[];
}
