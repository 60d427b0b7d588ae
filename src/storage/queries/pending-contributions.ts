import { eq } from 'drizzle-orm';
import type { Connection } from '../connection';
import { pendingContributions } from '../schema/pending-contributions';
import { defineQuery } from './storage-query';

export type PendingContribution = typeof pendingContributions.$inferSelect;

/** The failed ones first, then by their next attempt. */
export function listPendingContributions(connection: Connection): PendingContribution[] {
  return connection
    .select()
    .from(pendingContributions)
    .where(eq(pendingContributions.isDeleted, false))
    .orderBy(pendingContributions.nextAttemptAtMs)
    .all();
}

export const pendingContributionsQuery = defineQuery(
  'pendingContributions',
  [pendingContributions],
  listPendingContributions,
);
