import { getTableColumns, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Row } from '../domain/sync/merge-rows';
import type { Connection } from './connection';
import { defineStatement } from './define-statement';
import { memoizeByObject } from './memoize-by-object';
import type { MergeableTable } from './schema/mergeable-columns';

// These functions pass many values as one JSON text. SQLite limits the number of bound parameters,
// drizzle is slow to build a statement that has thousands, and drivers are slow to return cells one by one.

const ROWS_PER_INSERT = 1000;

export function encodeValue(column: SQLiteColumn, value: unknown = column.default ?? null): unknown {
  return value === null ? null : column.mapToDriverValue(value);
}

function encodeRows(table: SQLiteTable, rows: Record<string, unknown>[]): { rows: string } {
  const columnEntries = Object.entries<SQLiteColumn>(getTableColumns(table));
  const encodedRows = rows.map((row) =>
    columnEntries.map(([field, column]) => encodeValue(column, row[field])),
  );
  return { rows: JSON.stringify(encodedRows) };
}

/** Run the statement with the result of `encodeRows`. */
function createInsert(connection: Connection, table: SQLiteTable) {
  const selection = sql.raw(
    Object.keys(getTableColumns(table))
      .map((_, index) => `value ->> ${index}`)
      .join(', '),
  );
  // `materialized` parses each row once instead of once for each column.
  const parsedRows = sql`with rows as materialized (select jsonb(value) as value from json_each(${sql.placeholder('rows')}))`;
  // Without a `where`, SQLite parses a following `on conflict` as a join constraint.
  return connection.insert(table).select(sql`${parsedRows} select ${selection} from rows where true`);
}

const defineInsert = memoizeByObject((table: SQLiteTable) =>
  defineStatement((connection) => createInsert(connection, table)),
);

/** Inserts `rows` as given, without timestamps or undo. An omitted field gets its constant default or `null`. */
export function insertInBatches<Table extends SQLiteTable>(
  connection: Connection,
  table: Table,
  rows: Table['$inferInsert'][],
): void {
  const statement = defineInsert(table)(connection);
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    statement.run(encodeRows(table, rows.slice(index, index + ROWS_PER_INSERT)));
  }
}

/** Writes `rows` as given, over any stored rows with the same ids. */
export function upsertBatch(connection: Connection, table: MergeableTable, rows: Row[]): void {
  if (rows.length === 0) return;
  const assignments = Object.entries<SQLiteColumn>(getTableColumns(table))
    .filter(([, column]) => !column.primary)
    .map(([field, column]) => [field, sql`excluded.${sql.identifier(column.name)}`]);
  createInsert(connection, table)
    .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(assignments) })
    .run(encodeRows(table, rows));
}

/** SQLite's JSON functions can round a real number to 15 digits, and `quote` does not. */
export function selectExactValue(column: SQLiteColumn, reference: SQLWrapper = column): SQL {
  return column.getSQLType() === 'real' ? sql`json(lower(quote(${reference})))` : sql`${reference}`;
}

/** Returns the rows that match `condition`. With `limit`, they are those with the lowest ids, in id order. */
export function selectBatch<Table extends MergeableTable>(
  connection: Connection,
  table: Table,
  condition: SQL | undefined,
  limit?: number,
): (Table['$inferSelect'] & Row)[] {
  const columnEntries = Object.entries<SQLiteColumn>(getTableColumns(table));
  const values = sql.join(
    columnEntries.map(([, column]) => selectExactValue(column, sql.identifier(column.name))),
    sql`, `,
  );
  const order = limit === undefined ? sql`` : sql`order by id`;
  const [result] = connection
    .select({ json: sql<string>`json_group_array(json_array(${values}) ${order})` })
    .from(sql`(select * from ${table} where ${condition ?? sql`true`} ${order} limit ${limit ?? -1})`)
    .all();

  return (JSON.parse(result?.json ?? '[]') as unknown[][]).map((encodedRow) => {
    const row: Record<string, unknown> = {};
    columnEntries.forEach(([field, column], index) => {
      row[field] = encodedRow[index] === null ? null : column.mapFromDriverValue(encodedRow[index]);
    });
    return row as Table['$inferSelect'] & Row;
  });
}

/** Like drizzle's `inArray`, with one bound parameter for any number of `values`. */
export function matchAnyValue(column: SQLiteColumn, values: string[] | Placeholder): SQL {
  const json = sql.param<unknown, string>(values, { mapToDriverValue: JSON.stringify });
  return sql`${column} in (select value from json_each(${json}))`;
}
