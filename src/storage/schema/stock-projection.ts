import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Expiry } from '../../domain/stock/expiry';
import type { RecentStock } from '../../domain/stock/forecast-stock';
import type { PurchaseCycle } from '../../domain/stock/purchase-cycle';
import { STOCK_EVENT_KINDS } from '../../domain/stock/replay-stock-events';
import { createStockKeyColumns } from './stock';

// These tables are derived from `packages` and `stock_events`. They are never shared or backed up.

/** One row for each package that is not deleted. */
export const packageBalances = sqliteTable(
  'package_balances',
  {
    packageId: text('package_id').primaryKey(),
    ...createStockKeyColumns(),
    remainingMilli: integer('remaining_milli').notNull(),
    status: text('status', { enum: ['active', 'finished', 'discarded'] }).notNull(),
    /** The day on which the package became empty; `null` exactly while it is active. */
    endedOn: text('ended_on'),
    /** The result of `getEffectiveExpiry`, which every reader of a package's date uses. */
    effectiveExpiry: text('effective_expiry', { mode: 'json' }).$type<Expiry>(),
  },
  (table) => [index('package_balances_by_product').on(table.homeId, table.productId, table.endedOn)],
);

/** The amount that each event took from each package. */
export const stockMovements = sqliteTable(
  'stock_movements',
  {
    packageId: text('package_id').notNull(),
    eventTimestamp: text('event_timestamp').notNull(),
    ...createStockKeyColumns(),
    actionId: text('action_id').notNull(),
    kind: text('kind', { enum: STOCK_EVENT_KINDS }).notNull(),
    date: text('date').notNull(),
    amountMilli: integer('amount_milli').notNull(),
    remainingMilli: integer('remaining_milli').notNull(),
    /** For a correction, the earlier day on which the package's amount was last known. */
    previousKnownOn: text('previous_known_on'),
  },
  (table) => [
    primaryKey({ columns: [table.packageId, table.eventTimestamp] }),
    index('stock_movements_by_product').on(table.homeId, table.productId, table.eventTimestamp),
    index('stock_movements_by_date').on(table.homeId, table.productId, table.date),
    index('stock_movements_by_kind').on(table.homeId, table.kind, table.date),
  ],
);

export type SummarizedPackage = RecentStock['packages'][number] & { id: string };

type SummarizedStock = Omit<RecentStock, 'packages'> & { packages: SummarizedPackage[] };

/** One row for each product of which a home has a package, so that the pantry reads no row per package or event. */
export const stockSummaries = sqliteTable(
  'stock_summaries',
  {
    ...createStockKeyColumns(),
    status: text('status', { enum: ['inStock', 'usedUp'] }).notNull(),
    /** A hash of the other values, by which a reader tells that its copy of the row is current. */
    checksum: integer('checksum').notNull(),
    /** As of the latest movement. On a later day, some events have left the rate window. */
    recentStock: text('recent_stock', { mode: 'json' }).$type<SummarizedStock>().notNull(),
    lastMovedOn: text('last_moved_on'),
    lastCheckedOn: text('last_checked_on'),
    purchaseCycle: text('purchase_cycle', { mode: 'json' }).$type<PurchaseCycle>(),
  },
  (table) => [
    primaryKey({ columns: [table.homeId, table.productId] }),
    index('stock_summaries_by_status').on(table.homeId, table.status, table.productId, table.checksum),
  ],
);
