import { eq, getTableName, sql } from 'drizzle-orm';
import type { HybridTimestamp } from '../domain/sync/hybrid-timestamp';
import { insertInBatches } from './bulk-statements';
import type { Connection } from './connection';
import { defineStatement } from './define-statement';
import { memoizeByObject } from './memoize-by-object';
import type { MergeableRow, MergeableTable } from './schema/mergeable-columns';
import { updateFields } from './update-fields';

type FieldValues = Record<string, unknown>;

type StoredRow<Table extends MergeableTable> = Table['$inferSelect'] & MergeableRow;

/** The fields of `Table` that a command supplies. */
export type RowValues<Table extends MergeableTable> = Omit<Table['$inferInsert'], keyof MergeableRow>;

export type RowChange = {
  table: MergeableTable;
  /** The row after the write. */
  row: MergeableRow & FieldValues;
  /** What undo restores: the changed fields before the write. */
  previousValues: FieldValues;
};

export type WriteContext = {
  transaction: Connection;
  createTimestamp: () => HybridTimestamp;
  recordChange: (change: RowChange) => void;
};

export function areValuesEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

const defineRowSelect = memoizeByObject((table: MergeableTable) =>
  defineStatement((connection) =>
    connection
      .select()
      .from(table)
      .where(eq(table.id, sql.placeholder('id'))),
  ),
);

/** Returns the row even when it is deleted. */
export function findRow<Table extends MergeableTable>(
  connection: Connection,
  table: Table,
  id: string,
): StoredRow<Table> | null {
  const row = defineRowSelect(table)(connection).get({ id });
  return (row as StoredRow<Table> | undefined) ?? null;
}

/** Throws when the row does not exist or is deleted. */
export function getRow<Table extends MergeableTable>(
  connection: Connection,
  table: Table,
  id: string,
): StoredRow<Table> {
  const row = findRow(connection, table, id);
  if (!row || row.isDeleted) throw new Error(`${getTableName(table)} has no row with id "${id}"`);
  return row;
}

/** Returns the row's id, which defaults to its timestamp: globally unique, and sorted by creation. */
export function insertRow<Table extends MergeableTable>(
  context: WriteContext,
  table: Table,
  values: RowValues<Table> & { id?: string },
): string {
  const createdTimestamp = context.createTimestamp();
  const row = {
    ...values,
    id: values.id ?? createdTimestamp,
    createdTimestamp,
    fieldTimestamps: {},
    isDeleted: false,
  };
  insertInBatches<MergeableTable>(context.transaction, table, [row]);
  context.recordChange({ table, row, previousValues: { isDeleted: true } });
  return row.id;
}

/**
 * Writes and timestamps the fields whose value differs. An `undefined` value leaves its field unchanged.
 * `linkedFields` get the timestamp of any such write too, so that a merge takes them together with it.
 */
export function updateRow<Table extends MergeableTable>(
  context: WriteContext,
  table: Table,
  id: string,
  values: Partial<RowValues<Table>> & { isDeleted?: boolean },
  linkedFields: (keyof RowValues<Table> & string)[] = [],
): void {
  const previousRow = findRow<MergeableTable>(context.transaction, table, id);
  if (!previousRow) throw new Error(`${getTableName(table)} has no row with id "${id}" to update`);

  const changedEntries = Object.entries(values).filter(
    ([field, value]) => value !== undefined && !areValuesEqual(value, previousRow[field]),
  );
  if (changedEntries.length === 0) return;

  const timestamp = context.createTimestamp();
  const fieldTimestamps = { ...previousRow.fieldTimestamps };
  for (const field of linkedFields) fieldTimestamps[field] = timestamp;
  const previousValues: FieldValues = {};
  for (const [field] of changedEntries) {
    fieldTimestamps[field] = timestamp;
    previousValues[field] = previousRow[field];
  }

  const changedValues = { ...Object.fromEntries(changedEntries), fieldTimestamps };
  updateFields(context.transaction, table, id, changedValues);
  context.recordChange({ table, row: { ...previousRow, ...changedValues }, previousValues });
}

/** Writes a row whose id is derived from its content. A deleted row with that id is restored. */
export function upsertRow<Table extends MergeableTable>(
  context: WriteContext,
  table: Table,
  id: string,
  values: RowValues<Table>,
): void {
  if (findRow(context.transaction, table, id)) updateRow(context, table, id, { ...values, isDeleted: false });
  else insertRow(context, table, { ...values, id });
}

/**
 * Like `upsertRow`, for a row of independent, optional fields, such as the settings.
 * Undo restores the fields and keeps the row, to which later commands may have written.
 */
export function upsertFields<Table extends MergeableTable>(
  context: WriteContext,
  table: Table,
  id: string,
  values: RowValues<Table>,
): void {
  upsertRow<MergeableTable>(excludeFromUndo(context), table, id, {});
  updateRow(context, table, id, values);
}

/** Leaves a tombstone, so that a merge cannot bring the row back. */
export function deleteRow(context: WriteContext, table: MergeableTable, id: string): void {
  updateRow(context, table, id, { isDeleted: true });
}

/** Returns a context whose writes stay when the command is undone. */
export function excludeFromUndo<Context extends WriteContext>(context: Context): Context {
  return { ...context, recordChange: (change) => context.recordChange({ ...change, previousValues: {} }) };
}
