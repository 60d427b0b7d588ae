import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { VersionVector } from '../../domain/sync/version-vector';
import { createHomeIdColumn } from './homes';
import { createMergeableColumns } from './mergeable-columns';
import { createStockKeyColumns } from './stock';

/** This phone's state of a shared home. `id` is the home's id. */
export const homeShares = sqliteTable('home_shares', {
  ...createMergeableColumns(),
  homeId: createHomeIdColumn(),
  pairingCode: text('pairing_code').notNull(),
  /** Says nothing about prices and expenses, which travel only in complete files. */
  versionVector: text('version_vector', { mode: 'json' }).$type<VersionVector>().notNull(),
  lastSentAtMs: integer('last_sent_at_ms'),
  lastReceivedAtMs: integer('last_received_at_ms'),
});

/**
 * The version of a product that a shared home's phones have been offered. A product belongs to no home, so a
 * home's version vector says nothing about its timestamps. It is sent whenever its row in this table is.
 */
export const homeProducts = sqliteTable('home_products', {
  ...createMergeableColumns(),
  ...createStockKeyColumns(),
  versionHash: integer('version_hash').notNull(),
});
