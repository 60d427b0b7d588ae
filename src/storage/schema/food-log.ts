import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Food, NUTRIENT_SOURCES, SERVING_UNITS } from '../../domain/health/food';
import { MEALS } from '../../domain/health/meal';
import type { Nutrients } from '../../domain/product/nutrients';
import { type NovaGroup, NUTRI_SCORE_GRADES } from '../../domain/product/scores';
import { createMergeableColumns } from './mergeable-columns';

/** An entry holds a copy of its `Food` as it was when logged. Later changes to the product do not apply. */
export const foodLogEntries = sqliteTable(
  'food_log_entries',
  {
    ...createMergeableColumns(),
    date: text('date').notNull(),
    meal: text('meal', { enum: MEALS }).notNull(),
    /** The `actionId` of the stock events that took this food from the pantry. */
    stockActionId: text('stock_action_id'),
    foodKey: text('food_key').notNull(),
    productId: text('product_id'),
    name: text('name').notNull(),
    nutrientSource: text('nutrient_source', { enum: NUTRIENT_SOURCES }).notNull(),
    per100: text('per_100', { mode: 'json' }).$type<Nutrients>().notNull(),
    unitSizes: text('unit_sizes', { mode: 'json' }).$type<Food['unitSizes']>().notNull(),
    nutriScore: text('nutri_score', { enum: NUTRI_SCORE_GRADES }),
    novaGroup: integer('nova_group').$type<NovaGroup>(),
    amountMilli: integer('amount_milli').notNull(),
    unit: text('unit', { enum: SERVING_UNITS }).notNull(),
    /** The nutrients of the whole amount. */
    nutrients: text('nutrients', { mode: 'json' }).$type<Nutrients>().notNull(),
  },
  (table) => [
    index('food_log_entries_by_date').on(table.isDeleted, table.date, table.id),
    index('food_log_entries_by_product').on(table.productId, table.isDeleted),
  ],
);
