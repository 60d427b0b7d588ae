import { eq } from 'drizzle-orm';
import type { Connection } from '../connection';
import { pendingLookups } from '../schema/pending-lookups';
import { defineQuery } from './storage-query';

/** Next attempt first. */
export function listPendingLookups(connection: Connection) {
  return connection
    .select({ barcode: pendingLookups.id, nextAttemptAtMs: pendingLookups.nextAttemptAtMs })
    .from(pendingLookups)
    .where(eq(pendingLookups.isDeleted, false))
    .orderBy(pendingLookups.nextAttemptAtMs)
    .all();
}

export const pendingLookupsQuery = defineQuery('pendingLookups', [pendingLookups], listPendingLookups);
