import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Quantity } from '../../domain/quantity/quantity';
import type { Expiry } from '../../domain/stock/expiry';
import type { StockingSource } from '../../domain/stocking/stocking-draft';
import { createHomeIdColumn } from './homes';
import { createMergeableColumns } from './mergeable-columns';
import { products } from './products';
import { createStockKeyColumns } from './stock';

/** The scan batch: one `StockingDraft` for each barcode. `id` is `<home id>:<scanned barcode>`. */
export const scanDrafts = sqliteTable(
  'scan_drafts',
  {
    ...createMergeableColumns(),
    ...createStockKeyColumns(),
    barcode: text('barcode').notNull(),
    scannedTimestamp: text('scanned_timestamp').notNull(),
    scannedOn: text('scanned_on').notNull(),
    size: text('size', { mode: 'json' }).$type<Quantity>(),
    gramsPerPiece: real('grams_per_piece'),
    packageCount: integer('package_count').notNull(),
    expiry: text('expiry', { mode: 'json' }).$type<Expiry>(),
    usesEstimate: integer('uses_estimate', { mode: 'boolean' }).notNull(),
    isSeparatePurchase: integer('is_separate_purchase', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('scan_drafts_by_home').on(table.homeId, table.isDeleted)],
);

/** The product that the user chose for a receipt name or an in-store barcode, in all homes. */
export const productAliases = sqliteTable('product_aliases', {
  ...createMergeableColumns(),
  productId: text('product_id')
    .notNull()
    .references(() => products.id),
  size: text('size', { mode: 'json' }).$type<Quantity>(),
});

/** The sources that have reported the package with the same id. A package without a row is `manual`. */
export const packageSources = sqliteTable('package_sources', {
  ...createMergeableColumns(),
  homeId: createHomeIdColumn(),
  sources: text('sources', { mode: 'json' }).$type<StockingSource[]>().notNull(),
  reportedOn: text('reported_on').notNull(),
});
