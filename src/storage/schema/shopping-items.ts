import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CATEGORIES } from '../../domain/product/category';
import type { ShoppingAmount } from '../../domain/shopping/parse-shopping-amount';
import { AUTOMATIC_REASONS } from '../../domain/shopping/shopping-item';
import { createHomeIdColumn } from './homes';
import { createMergeableColumns } from './mergeable-columns';

/** Ids come from `getShoppingItemId`, so a home has at most one manual and one automatic row for a product. */
export const shoppingItems = sqliteTable(
  'shopping_items',
  {
    ...createMergeableColumns(),
    homeId: createHomeIdColumn(),
    /** Not a foreign key: a typed name has no row in `products` until it is stocked. */
    productId: text('product_id').notNull(),
    genericFoodId: text('generic_food_id'),
    name: text('name').notNull(),
    category: text('category', { enum: CATEGORIES }).notNull(),
    // One field, so that a merge never combines one phone's number with the other phone's unit.
    amount: text('amount', { mode: 'json' }).$type<ShoppingAmount>(),
    note: text('note'),
    /** `null` for an item that the user added. */
    automaticReason: text('automatic_reason', { enum: AUTOMATIC_REASONS }),
    /** `null` until the user sets it, so that another phone's automatic insert cannot override a check. */
    isChecked: integer('is_checked', { mode: 'boolean' }),
    /** Suppresses an automatic item until a package is stocked at or after it. A tombstone alone does not. */
    dismissedTimestamp: text('dismissed_timestamp'),
  },
  (table) => [
    index('shopping_items_by_home').on(table.homeId, table.isDeleted),
    index('shopping_items_by_product').on(table.productId, table.homeId),
  ],
);

export type ShoppingItemRow = typeof shoppingItems.$inferSelect;
