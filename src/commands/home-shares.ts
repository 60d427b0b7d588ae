import { createVersionVector, type VersionVector } from '../domain/sync/version-vector';
import type { TransferCode } from '../domain/transfer/transfer-code';
import { getVersionVector, listHomeShares } from '../storage/queries/home-shares';
import { homeShares } from '../storage/schema/sharing';
import { calculateVersionVector } from '../storage/transfer/calculate-version-vector';
import { findRow, insertRow, updateRow } from '../storage/write-rows';
import type { CommandContext } from './command';

/** Gives the home `pairingCode`, unless it has one. */
export function startSharing(
  context: CommandContext,
  values: { homeId: string; pairingCode: TransferCode },
): void {
  if (findRow(context.transaction, homeShares, values.homeId)) return;
  insertRow(context, homeShares, {
    ...values,
    id: values.homeId,
    versionVector: calculateVersionVector(context.transaction, values.homeId),
  });
}

/** Separate from `exportHome`, because an export can be prepared and never leave the device. */
export function recordHomeSent(context: CommandContext, { homeId }: { homeId: string }): void {
  updateRow(context, homeShares, homeId, { lastSentAtMs: context.now.getTime() });
}

/** Like `getVersionVector`, and also covers the writes of the running command. */
export function getCurrentVector(context: CommandContext, homeId: string): VersionVector {
  return createVersionVector([...getVersionVector(context.transaction, homeId), context.createTimestamp()]);
}

/** Stores this device's own entry in each vector, so that it is still there under another device id. */
export function saveVersionVectors(context: CommandContext): void {
  for (const { id, homeId } of listHomeShares(context.transaction)) {
    updateRow(context, homeShares, id, { versionVector: getCurrentVector(context, homeId) });
  }
}
