import { createDeviceId } from '../../domain/sync/create-device-id';
import { listTimestamps } from '../../domain/sync/merge-rows';
import { scaleProgress } from '../../domain/transfer/progress';
import { upsertBatch } from '../../storage/bulk-statements';
import { rebuildStockProjectionsInSteps } from '../../storage/projection/rebuild-stock-projection';
import { listHomes } from '../../storage/queries/homes';
import { readRowBatches } from '../../storage/transfer/read-row-batches';
import { LOCAL_TABLES, USER_TABLES } from '../../storage/transfer/table-registry';
import type { ValidatedBackup } from '../../storage/transfer/validate-backup';
import { reconcileAllHomes } from '../reconcile-automatic-items';
import { updateBackupState } from '../update-backup-state';
import type { LongCommandContext } from './run-long-command';

/** Replaces all user data with the backup's. */
export async function restoreBackup(
  context: LongCommandContext,
  { container, createdOn }: ValidatedBackup,
): Promise<void> {
  const { transaction, reportProgress } = context;
  context.switchDeviceId(createDeviceId(container.crypto));
  for (const table of [
    ...USER_TABLES.map((definition) => definition.table),
    ...LOCAL_TABLES.derived,
  ].toReversed()) {
    transaction.delete(table).run();
    await reportProgress(0);
  }

  await readRowBatches(container, scaleProgress(reportProgress, 0, 0.5), ({ definition, rows }) => {
    upsertBatch(transaction, definition.table, rows);
    context.advanceClock(rows.flatMap(listTimestamps));
  });

  const homeIds = listHomes(transaction).map(({ id }) => id);
  await rebuildStockProjectionsInSteps(transaction, homeIds, scaleProgress(reportProgress, 0.5, 1));
  reconcileAllHomes(context);
  updateBackupState(context, { recoveryCode: container.code, lastBackupOn: createdOn });
}
