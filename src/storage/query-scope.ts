import type { StorageQuery } from './queries/storage-query';
import type { MergeableTable } from './schema/mergeable-columns';
import type { RowChange } from './write-rows';

/** The rows that a query has read for some parameters. */
export type QueryScope = { tables: MergeableTable[]; rowId: string | undefined };

export function getQueryScope<Parameters>(
  query: StorageQuery<Parameters, unknown>,
  parameters: Parameters,
): QueryScope {
  return { tables: query.tables, rowId: query.getRowId?.(parameters) };
}

export function isScopeChanged({ tables, rowId }: QueryScope, changes: RowChange[]): boolean {
  return changes.some(
    ({ table, row }) => tables.includes(table) && (rowId === undefined || rowId === row.id),
  );
}
