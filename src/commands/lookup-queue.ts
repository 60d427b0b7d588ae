import { getRetryDelayMs } from '../domain/lookup/retry-schedule';
import type { ProductRecord } from '../domain/product/product-record';
import { pendingLookups } from '../storage/schema/pending-lookups';
import { deleteRow, findRow, upsertRow } from '../storage/write-rows';
import type { CommandContext } from './command';
import { saveProductRecord } from './save-product-record';

/** Queues `barcode`. Each call with `hasFailed` lengthens the delay before the next attempt. */
export function queueLookup(
  context: CommandContext,
  { barcode, hasFailed }: { barcode: string; hasFailed: boolean },
): void {
  const row = findRow(context.transaction, pendingLookups, barcode);
  const previousCount = row && !row.isDeleted ? row.failedAttemptCount : 0;
  const failedAttemptCount = previousCount + Number(hasFailed);
  upsertRow(context, pendingLookups, barcode, {
    failedAttemptCount,
    nextAttemptAtMs: context.now.getTime() + getRetryDelayMs(failedAttemptCount),
  });
}

/** Removes `barcode` from the queue. `record` is `null` when the product database does not have it. */
export function completeLookup(
  context: CommandContext,
  { barcode, record }: { barcode: string; record: ProductRecord | null },
): void {
  if (record) saveProductRecord(context, record);
  if (findRow(context.transaction, pendingLookups, barcode)) deleteRow(context, pendingLookups, barcode);
}
