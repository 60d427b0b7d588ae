import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { EXPENSE_CATEGORIES, EXPENSE_SOURCES, type ExpenseItem } from '../../domain/expenses/expense';
import { createHomeIdColumn } from './homes';
import { createMergeableColumns } from './mergeable-columns';

/** The split by category is not stored. `splitExpense` derives it, so no merge can make it disagree with the amount. */
export const expenses = sqliteTable(
  'expenses',
  {
    ...createMergeableColumns(),
    homeId: createHomeIdColumn(),
    date: text('date').notNull(),
    amountKurus: integer('amount_kurus').notNull(),
    category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
    merchantName: text('merchant_name'),
    note: text('note'),
    source: text('source', { enum: EXPENSE_SOURCES }).notNull(),
    receiptTime: text('receipt_time'),
    receiptNumber: text('receipt_number'),
    items: text('items', { mode: 'json' }).$type<ExpenseItem[]>().notNull(),
  },
  // With `amountKurus` the index covers the monthly totals.
  (table) => [index('expenses_by_date').on(table.homeId, table.isDeleted, table.date, table.amountKurus)],
);

/** At most one row for each home: `id` is the home's id. */
export const budgets = sqliteTable('budgets', {
  ...createMergeableColumns(),
  homeId: createHomeIdColumn(),
  monthlyKurus: integer('monthly_kurus'),
});

/** The categories that the user chose for receipt items, in all homes. `id` comes from `getItemKey`. */
export const itemCategoryCorrections = sqliteTable('item_category_corrections', {
  ...createMergeableColumns(),
  category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
});
