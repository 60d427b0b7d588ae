import type { Connection } from '../connection';
import { matchUndeleted } from '../schema/mergeable-columns';
import { pendingLookups } from '../schema/pending-lookups';
import { defineQuery } from './storage-query';

/** Next attempt first. */
export function listPendingLookups(connection: Connection) {
  return connection
    .select({ barcode: pendingLookups.id, nextAttemptAtMs: pendingLookups.nextAttemptAtMs })
    .from(pendingLookups)
    .where(matchUndeleted(pendingLookups))
    .orderBy(pendingLookups.nextAttemptAtMs)
    .all();
}

export const pendingLookupsQuery = defineQuery('pendingLookups', [pendingLookups], listPendingLookups);
