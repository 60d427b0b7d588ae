import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { TransferError } from '../../domain/transfer/transfer-error';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { countRows } from '../count-rows';
import type { RowBatch } from './row-chunks';
import type { TableDefinition } from './table-definition';
import { USER_TABLES } from './table-registry';

function listReferences({ table, columns }: TableDefinition) {
  return getTableConfig(table).foreignKeys.flatMap((foreignKey) => {
    const reference = foreignKey.reference();
    const field = Object.keys(columns).find((name) => columns[name]?.name === reference.columns[0]?.name);
    const parent = USER_TABLES.find((definition) => definition.table === reference.foreignTable);
    return field && parent ? { table, field, parentTable: parent.table } : [];
  });
}

/** Returns a function that throws when a foreign key of a batch is neither in an earlier batch nor in `connection`. */
export function createReferenceCheck(connection?: Connection): (batch: RowBatch) => void {
  const references = USER_TABLES.flatMap(listReferences);
  const knownIds = new Map<SQLiteTable, Set<unknown>>(
    references.map(({ parentTable }) => [parentTable, new Set()]),
  );

  return ({ definition, rows }) => {
    for (const row of rows) knownIds.get(definition.table)?.add(row.id);
    for (const { field, parentTable } of references.filter(({ table }) => table === definition.table)) {
      const referencedIds = [...new Set(rows.flatMap((row) => (row[field] as string | null) ?? []))];
      const unknownIds = referencedIds.filter((id) => !knownIds.get(parentTable)?.has(id));
      if (unknownIds.length === 0) continue;
      const storedCount =
        connection && countRows(connection, parentTable, matchAnyValue(parentTable.id, unknownIds));
      if (storedCount !== unknownIds.length)
        throw new TransferError('invalidContent', `${definition.name}.${field} references a missing row`);
    }
  };
}
