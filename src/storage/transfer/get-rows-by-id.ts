import type { Row } from '../../domain/sync/merge-rows';
import { matchAnyValue, selectBatch } from '../bulk-statements';
import type { Connection } from '../connection';
import type { MergeableTable } from '../schema/mergeable-columns';

/** Includes deleted rows. */
export function getRowsById(connection: Connection, table: MergeableTable, ids: string[]): Map<string, Row> {
  return new Map(selectBatch(connection, table, matchAnyValue(table.id, ids)).map((row) => [row.id, row]));
}
