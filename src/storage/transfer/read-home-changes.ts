import { mergeRows, omitFields, type Row } from '../../domain/sync/merge-rows';
import { coversTimestamp } from '../../domain/sync/version-vector';
import type { Container } from '../../domain/transfer/container-header';
import type { ReportProgress } from '../../domain/transfer/progress';
import { TransferError } from '../../domain/transfer/transfer-error';
import type { Connection } from '../connection';
import { getVersionVector, listHomeShares } from '../queries/home-shares';
import { homes } from '../schema/homes';
import { findRow } from '../write-rows';
import { createReferenceCheck } from './create-reference-check';
import { getRowsById } from './get-rows-by-id';
import { type HomeManifest, homeManifestSchema, readManifest } from './manifests';
import { readRowBatches } from './read-row-batches';
import { parseContent, type RowBatch } from './row-chunks';
import type { TableDefinition } from './table-definition';
import { listSharedTables } from './table-registry';

/** `mergedRow` is `storedRow` itself when the merge does not change it. */
export type RowMerge = { storedRow: Row | undefined; receivedRow: Row; mergedRow: Row };

export type HomeTransfer = { container: Container; manifest: HomeManifest };

export function isRowChanged({ storedRow, mergedRow }: RowMerge): boolean {
  return mergedRow !== storedRow;
}

/** Throws a `TransferError` when this phone cannot merge the container. */
export async function openHomeTransfer(connection: Connection, container: Container): Promise<HomeTransfer> {
  const manifest = await readManifest(container, homeManifestSchema);
  const { homeId, baseVector } = manifest;
  if (
    listHomeShares(connection).some(
      (share) => share.pairingCode === container.code && share.homeId !== homeId,
    )
  )
    throw new TransferError('invalidContent', `Home "${homeId}" is sealed under the code of another home`);
  const versionVector = getVersionVector(connection, homeId);
  if (!baseVector.every((timestamp) => coversTimestamp(versionVector, timestamp)))
    throw new TransferError('missingChanges', 'baseVector covers writes that this phone lacks');
  return { container, manifest };
}

function mergeBatch(connection: Connection, homeId: string, { definition, rows }: RowBatch): RowMerge[] {
  const { table, name, scope, localFields } = definition;
  const storedRows = getRowsById(
    connection,
    table,
    rows.map(({ id }) => id),
  );
  const isInHome = (row: Row) =>
    table === homes ? row.id === homeId && !row.isDeleted : row.homeId === homeId;
  if (scope !== 'product' && ![...rows, ...storedRows.values()].every(isInHome))
    throw new TransferError('invalidContent', `A row of ${name} does not belong to home "${homeId}"`);

  return rows.map((row) => {
    const storedRow = storedRows.get(row.id);
    const receivedRow = omitFields(row, localFields);
    return { storedRow, receivedRow, mergedRow: storedRow ? mergeRows(storedRow, receivedRow) : receivedRow };
  });
}

/** Validates each chunk and passes what merging it would give to `handleMerges`. It writes nothing itself. */
export async function readHomeChanges(
  connection: Connection,
  { container, manifest: { homeId, includesFinances } }: HomeTransfer,
  reportProgress: ReportProgress,
  handleMerges: (definition: TableDefinition, merges: RowMerge[]) => void,
): Promise<void> {
  const sharedTables = listSharedTables(includesFinances);
  const checkReferences = createReferenceCheck(connection);
  let hasHomeRow = findRow(connection, homes, homeId) !== null;

  await readRowBatches(container, reportProgress, (batch) => {
    const { definition, rows } = batch;
    if (!sharedTables.includes(definition))
      throw new TransferError('invalidContent', `${definition.name} is not part of a shared home`);
    checkReferences(batch);
    const merges = mergeBatch(connection, homeId, batch);
    // Fields of two valid rows can combine into an invalid one.
    for (const { storedRow, mergedRow } of merges.filter(isRowChanged)) {
      if (storedRow) parseContent(definition.name, definition.getRowSchema(), mergedRow);
    }
    handleMerges(definition, merges);
    hasHomeRow ||= definition.table === homes && rows.length > 0;
  });
  if (!hasHomeRow) throw new TransferError('invalidContent', `The row of home "${homeId}" is missing`);
}
