import { createDeviceId } from '../../domain/sync/create-device-id';
import { listTimestamps } from '../../domain/sync/merge-rows';
import { createVersionVector } from '../../domain/sync/version-vector';
import { scaleProgress } from '../../domain/transfer/progress';
import { upsertBatch } from '../../storage/bulk-statements';
import { getVersionVector } from '../../storage/queries/home-shares';
import { homeShares } from '../../storage/schema/sharing';
import { mergeConcurrentAllergens } from '../../storage/transfer/merge-concurrent-allergens';
import {
  type HomeTransfer,
  isRowChanged,
  readHomeChanges,
  type RowMerge,
} from '../../storage/transfer/read-home-changes';
import type { TableDefinition } from '../../storage/transfer/table-definition';
import { upsertRow } from '../../storage/write-rows';
import { activateHome } from '../activate-home';
import { deleteHome } from '../delete-home';
import { createMergeEffects } from './create-merge-effects';
import type { LongCommandContext } from './run-long-command';

type MergeHomeInput = HomeTransfer & {
  /** An unused home that the received one takes the place of. */
  replacedHomeId?: string;
};

/** Merges a received home into this phone's copy, or adds it, and makes it the active home. */
export async function mergeHome(
  context: LongCommandContext,
  { replacedHomeId, ...transfer }: MergeHomeInput,
): Promise<void> {
  const { transaction, reportProgress } = context;
  const { homeId, versionVector: senderVector } = transfer.manifest;
  const ownVector = getVersionVector(transaction, homeId);
  const effects = createMergeEffects(context);
  context.advanceClock(senderVector);

  function applyMerges({ table, scope }: TableDefinition, merges: RowMerge[]): void {
    context.advanceClock(merges.flatMap((merge) => listTimestamps(merge.receivedRow)));
    const changes = merges.filter(isRowChanged);
    upsertBatch(
      transaction,
      table,
      changes.map((change) => change.mergedRow),
    );
    for (const { storedRow, mergedRow } of changes)
      effects.recordChange({ table, row: mergedRow, previousValues: storedRow ?? {} });
    if (scope === 'product') {
      for (const merge of merges)
        mergeConcurrentAllergens(context, table, merge, { homeId, ownVector, senderVector });
    }
  }

  await readHomeChanges(transaction, transfer, scaleProgress(reportProgress, 0, 0.5), applyMerges);
  await effects.applyEffects(scaleProgress(reportProgress, 0.5, 1));
  upsertRow(context, homeShares, homeId, {
    homeId,
    pairingCode: transfer.container.code,
    versionVector: createVersionVector([...ownVector, ...senderVector]),
    lastReceivedAtMs: context.now.getTime(),
  });
  activateHome(context, { homeId });
  if (replacedHomeId)
    deleteHome(context, { homeId: replacedHomeId, newDeviceId: createDeviceId(transfer.container.crypto) });
}
