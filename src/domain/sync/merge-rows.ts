import { type HybridTimestamp, MIN_TIMESTAMP } from './hybrid-timestamp';

export type MergeableRow = {
  id: string;
  createdTimestamp: HybridTimestamp;
  fieldTimestamps: Record<string, HybridTimestamp>;
  isDeleted: boolean;
};

/** A row of any mergeable table. */
export type Row = MergeableRow & Record<string, unknown>;

/** Returns `MIN_TIMESTAMP` for a field that was never written. */
export function getFieldTimestamp(row: Row, field: string): HybridTimestamp {
  return row.fieldTimestamps[field] ?? (row[field] === null ? MIN_TIMESTAMP : row.createdTimestamp);
}

export function listTimestamps(row: MergeableRow): HybridTimestamp[] {
  return [row.createdTimestamp, ...Object.values(row.fieldTimestamps)];
}

/** Returns `row` as if `fields` had never been written, so that a merge keeps the receiver's values. */
export function omitFields(row: Row, fields: string[]): Row {
  if (fields.length === 0) return row;
  const result: Row = { ...row, fieldTimestamps: { ...row.fieldTimestamps } };
  for (const field of fields) {
    result[field] = null;
    Reflect.deleteProperty(result.fieldTimestamps, field);
  }
  return result;
}

/**
 * Takes the later write of each field. Phones that merge the same versions in any order get the same row.
 * Returns `storedRow` itself when `receivedRow` adds nothing.
 */
export function mergeRows(storedRow: Row, receivedRow: Row): Row {
  const { id, createdTimestamp, fieldTimestamps, ...receivedValues } = receivedRow;
  const fields = Object.keys(receivedValues);
  const isReceivedLater = (field: string) =>
    getFieldTimestamp(receivedRow, field) > getFieldTimestamp(storedRow, field);
  // Two phones can each insert a row whose id is derived from its content.
  const olderRow = createdTimestamp < storedRow.createdTimestamp ? receivedRow : storedRow;
  if (olderRow === storedRow && !fields.some(isReceivedLater)) return storedRow;

  const mergedRow: Row = { ...olderRow, fieldTimestamps: {} };
  for (const field of fields) {
    const sourceRow = isReceivedLater(field) ? receivedRow : storedRow;
    const timestamp = getFieldTimestamp(sourceRow, field);
    mergedRow[field] = sourceRow[field];
    if (timestamp !== getFieldTimestamp(mergedRow, field)) mergedRow.fieldTimestamps[field] = timestamp;
  }
  return mergedRow;
}
