import type { Connection } from '../connection';
import { matchUndeleted } from '../schema/mergeable-columns';
import { pendingContributions } from '../schema/pending-contributions';
import { defineQuery } from './storage-query';

export type PendingContribution = typeof pendingContributions.$inferSelect;

/** The failed ones first, then by their next attempt. */
export function listPendingContributions(connection: Connection): PendingContribution[] {
  return connection
    .select()
    .from(pendingContributions)
    .where(matchUndeleted(pendingContributions))
    .orderBy(pendingContributions.nextAttemptAtMs)
    .all();
}

export const pendingContributionsQuery = defineQuery(
  'pendingContributions',
  [pendingContributions],
  listPendingContributions,
);
