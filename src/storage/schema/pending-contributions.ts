import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ContributionFailure } from '../../domain/open-food-facts/contribution-failure';
import type { ProductContribution } from '../../domain/open-food-facts/create-write-fields';
import { createMergeableColumns } from './mergeable-columns';

/** The queue of products to send to the product database. `id` is the barcode. */
export const pendingContributions = sqliteTable('pending_contributions', {
  ...createMergeableColumns(),
  /** The values at the moment that the user opted in. */
  contribution: text('contribution', { mode: 'json' }).$type<ProductContribution>().notNull(),
  failedAttemptCount: integer('failed_attempt_count').notNull(),
  /** `null` when only a manual retry sends it. */
  nextAttemptAtMs: integer('next_attempt_at_ms'),
  lastFailure: text('last_failure').$type<ContributionFailure>(),
});
