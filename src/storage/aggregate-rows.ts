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

/**
 * Returns an aggregate of all selected rows, in no defined order. For hundreds of rows, parsing one JSON text is
 * several times as fast as fetching and mapping each cell.
 */
export function aggregateRows<Selection extends Fields>(fields: Selection): SQL<AggregatedRow<Selection>[]> {
  const members = Object.entries(fields).map(([name, field]) => sql`${name}, ${selectField(field)}`);
  return sql`json_group_array(json_object(${sql.join(members, sql`, `)}))`.mapWith(JSON.parse);
}
