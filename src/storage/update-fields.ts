import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { encodeValue } from './bulk-statements';
import type { Connection } from './connection';
import { defineStatement } from './define-statement';
import { memoizeByObject } from './memoize-by-object';
import type { MergeableTable } from './schema/mergeable-columns';

function defineUpdate(table: MergeableTable, fields: string[]) {
  // drizzle would encode a bare placeholder's `null` as the JSON text `null`.
  const assignments = fields.map((field) => [field, sql`${sql.placeholder(field)}`]);
  return defineStatement((connection) =>
    connection
      .update(table)
      .set(Object.fromEntries(assignments))
      .where(eq(table.id, sql.placeholder('id'))),
  );
}

/** Holds a table's statement for each combination of fields that has been written. */
const getUpdates = memoizeByObject<MergeableTable, Map<string, ReturnType<typeof defineUpdate>>>(
  () => new Map(),
);

/** Writes `values` to the row with `id` as given, without timestamps or undo. */
export function updateFields(
  connection: Connection,
  table: MergeableTable,
  id: string,
  values: Record<string, unknown>,
): void {
  const columnEntries = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([field]) => field in values,
  );
  const fields = columnEntries.map(([field]) => field);
  const updates = getUpdates(table);
  const update = updates.get(fields.join()) ?? defineUpdate(table, fields);
  updates.set(fields.join(), update);

  const encodedEntries = columnEntries.map(([field, column]) => [field, encodeValue(column, values[field])]);
  update(connection).run({ ...Object.fromEntries(encodedEntries), id });
}
