import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';
import { createMergeableColumns } from './mergeable-columns';

/** The queue of barcodes to look up. `id` is the barcode. */
export const pendingLookups = sqliteTable('pending_lookups', {
  ...createMergeableColumns(),
  failedAttemptCount: integer('failed_attempt_count').notNull(),
  nextAttemptAtMs: integer('next_attempt_at_ms').notNull(),
});
