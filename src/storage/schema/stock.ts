import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { UNITS } from '../../domain/quantity/quantity';
import type { Expiry } from '../../domain/stock/expiry';
import type { Placement, StorageChange } from '../../domain/stock/package-storage';
import { STOCK_EVENT_KINDS, STOCK_OPERATIONS } from '../../domain/stock/replay-stock-events';
import { createHomeIdColumn } from './homes';
import { createMergeableColumns } from './mergeable-columns';
import { products } from './products';

export function createStockKeyColumns() {
  return {
    homeId: createHomeIdColumn(),
    productId: text('product_id')
      .notNull()
      .references(() => products.id),
  };
}

/** Amounts are in the product's unit. The remaining amount follows from `stock_events`. */
export const packages = sqliteTable(
  'packages',
  {
    ...createMergeableColumns(),
    ...createStockKeyColumns(),
    /** The product's unit when it was stocked, by which a merge notices that another phone chose differently. */
    unit: text('unit', { enum: UNITS }).notNull(),
    initialMilli: integer('initial_milli').notNull(),
    // As entered; `package_balances` has the date in effect.
    // One field, so that a merge never combines one phone's date with the other phone's kind.
    expiry: text('expiry', { mode: 'json' }).$type<Expiry>(),
    priceKurus: integer('price_kurus'),
    purchasedOn: text('purchased_on').notNull(),
    placement: text('placement', { mode: 'json' }).$type<Placement>(),
    opening: text('opening', { mode: 'json' }).$type<StorageChange>(),
    freezing: text('freezing', { mode: 'json' }).$type<StorageChange>(),
    thawing: text('thawing', { mode: 'json' }).$type<StorageChange>(),
  },
  (table) => [
    index('packages_by_product').on(table.productId, table.homeId, table.createdTimestamp),
    index('packages_by_purchase_date').on(table.productId, table.homeId, table.purchasedOn),
    index('priced_packages_by_date')
      .on(table.productId, table.homeId, table.purchasedOn, table.createdTimestamp)
      .where(isNotNull(table.priceKurus)),
  ],
);

export const stockEvents = sqliteTable(
  'stock_events',
  {
    ...createMergeableColumns(),
    ...createStockKeyColumns(),
    packageId: text('package_id').notNull(),
    /** Shared by the events of one user action that spans several packages. */
    actionId: text('action_id').notNull(),
    kind: text('kind', { enum: STOCK_EVENT_KINDS }).notNull(),
    operation: text('operation', { enum: STOCK_OPERATIONS }).notNull(),
    amountMilli: integer('amount_milli').notNull(),
    date: text('date').notNull(),
  },
  (table) => [index('stock_events_by_product').on(table.homeId, table.productId, table.createdTimestamp)],
);
