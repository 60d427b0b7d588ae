import { type GetColumnData, is, SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { selectExactValue } from './bulk-statements';

export type Fields = Record<string, SQLiteColumn | SQL>;

export type AggregatedRow<Selection extends Fields> = {
  [Name in keyof Selection]: Selection[Name] extends SQLiteColumn
    ? GetColumnData<Selection[Name]>
    : Selection[Name] extends SQL<infer Value>
      ? Value
      : never;
};

/** Returns a field for `aggregateRows` that is `true` or `false` instead of SQLite's 1 or 0. */
export function selectBoolean(condition: SQLiteColumn | SQL): SQL<boolean> {
  return sql`json(case ${condition} when 1 then 'true' when 0 then 'false' end)`;
}

function selectField(field: SQLiteColumn | SQL): SQLiteColumn | SQL {
  if (is(field, SQL)) return field;
  if (field.dataType === 'json') return sql`json(${field})`;
  return field.dataType === 'boolean' ? selectBoolean(field) : selectExactValue(field);
}

function createRow(names: string[], values: unknown[]): Record<string, unknown> {
  const row: Record<string, unknown> = {};
  names.forEach((name, index) => (row[name] = values[index]));
  return row;
}

/**
 * Returns an aggregate of all selected rows, in no defined order. For hundreds of rows, parsing one JSON text is
 * several times as fast as fetching and mapping each cell. While the text stays the same, a prepared statement
 * returns the same objects again, so the rows must not be mutated.
 */
export function aggregateRows<Selection extends Fields>(
  fields: Selection,
): SQL<readonly Readonly<AggregatedRow<Selection>>[]> {
  const names = Object.keys(fields);
  const columns = sql.join(Object.values(fields).map(selectField), sql`, `);
  let latest = { json: '[]', rows: [] };
  return sql`json_group_array(json_array(${columns}))`.mapWith((json: string) => {
    if (json !== latest.json)
      latest = { json, rows: JSON.parse(json).map((values: unknown[]) => createRow(names, values)) };
    return latest.rows;
  });
}
