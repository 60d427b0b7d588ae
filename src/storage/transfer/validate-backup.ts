import type { Container } from '../../domain/transfer/container-header';
import type { ReportProgress } from '../../domain/transfer/progress';
import { TransferError } from '../../domain/transfer/transfer-error';
import { homes } from '../schema/homes';
import { createReferenceCheck } from './create-reference-check';
import { type BackupManifest, backupManifestSchema, readManifest } from './manifests';
import { readRowBatches } from './read-row-batches';

export type ValidatedBackup = BackupManifest & { container: Container; homeNames: string[] };

/** Reads the whole backup without a database. Throws a `TransferError` when it cannot be restored. */
export async function validateBackup(
  container: Container,
  reportProgress: ReportProgress,
): Promise<ValidatedBackup> {
  const manifest = await readManifest(container, backupManifestSchema);
  const checkReferences = createReferenceCheck();
  const homeNames: string[] = [];
  await readRowBatches(container, reportProgress, (batch) => {
    checkReferences(batch);
    if (batch.definition.table === homes)
      homeNames.push(...batch.rows.filter((row) => !row.isDeleted).map((row) => String(row.name)));
  });
  if (homeNames.length === 0) throw new TransferError('invalidContent', 'The backup has no home');
  return { ...manifest, container, homeNames };
}
