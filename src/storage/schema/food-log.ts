import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Nutrients } from '../../domain/product/nutrients';
import { UNITS } from '../../domain/quantity/quantity';
import { createMergeableColumns } from './mergeable-columns';

export const foodLogEntries = sqliteTable(
  'food_log_entries',
  {
    ...createMergeableColumns(),
    date: text('date').notNull(),
    productId: text('product_id'),
    /** The `actionId` of the stock events that took this food from the pantry. */
    stockActionId: text('stock_action_id'),
    name: text('name').notNull(),
    amountMilli: integer('amount_milli').notNull(),
    unit: text('unit', { enum: UNITS }).notNull(),
    /** The nutrients of the whole amount when it was logged. Later changes to the product do not apply. */
    nutrients: text('nutrients', { mode: 'json' }).$type<Nutrients>().notNull(),
  },
  (table) => [index('food_log_entries_by_date').on(table.date)],
);
