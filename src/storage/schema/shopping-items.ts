import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CATEGORIES } from '../../domain/product/category';
import { createHomeIdColumn } from './homes';
import { createMergeableColumns } from './mergeable-columns';

export const shoppingItems = sqliteTable(
  'shopping_items',
  {
    ...createMergeableColumns(),
    homeId: createHomeIdColumn(),
    productId: text('product_id'),
    name: text('name').notNull(),
    category: text('category', { enum: CATEGORIES }).notNull(),
    /** `null` for an item that the user added. */
    automaticReason: text('automatic_reason', { enum: ['usedUp'] }),
    isChecked: integer('is_checked', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('shopping_items_by_home').on(table.homeId, table.isDeleted, table.productId)],
);
