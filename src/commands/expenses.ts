import { getItemKey } from '../domain/expenses/categorize-receipt';
import type { Expense, ExpenseFields, ExpenseItem } from '../domain/expenses/expense';
import { suggestItemCategories } from '../storage/queries/item-categories';
import { budgets, expenses, itemCategoryCorrections } from '../storage/schema/expenses';
import { deleteRow, getRow, insertRow, updateRow, upsertRow } from '../storage/write-rows';
import { assertIntegerInRange, type CommandContext } from './command';

export type AddExpenseInput = ExpenseFields & { homeId: string } & Partial<Omit<Expense, 'id'>>;

export type SaveReceiptInput = Omit<Expense, 'id' | 'source'> & {
  homeId: string;
  /** The expenses from Add Package that the receipt includes. */
  replacedExpenseIds: string[];
};

/** Remembers each category in `items` that differs from the one at the same index of `proposedItems`. */
function saveCategoryCorrections(
  context: CommandContext,
  proposedItems: ExpenseItem[],
  items: ExpenseItem[],
): void {
  for (const [index, { name, category }] of items.entries()) {
    if (category === null || category === proposedItems[index]?.category) continue;
    const itemKey = getItemKey(name);
    if (itemKey !== '') upsertRow(context, itemCategoryCorrections, itemKey, { category });
  }
}

/** Returns the expense's id. */
export function addExpense(
  context: CommandContext,
  { source = 'manual', ...values }: AddExpenseInput,
): string {
  assertIntegerInRange('amountKurus', values.amountKurus, 1);
  return insertRow(context, expenses, { ...values, source });
}

/** Returns the expense's id. */
export function saveReceipt(
  context: CommandContext,
  { replacedExpenseIds, ...values }: SaveReceiptInput,
): string {
  for (const expenseId of replacedExpenseIds) deleteRow(context, expenses, expenseId);
  saveCategoryCorrections(context, suggestItemCategories(context.transaction, values.items), values.items);
  return addExpense(context, { ...values, source: 'receipt' });
}

export function editExpense(
  context: CommandContext,
  { expenseId, ...values }: Partial<ExpenseFields> & { expenseId: string },
): void {
  const expense = getRow(context.transaction, expenses, expenseId);
  assertIntegerInRange('amountKurus', values.amountKurus ?? expense.amountKurus, 1);
  saveCategoryCorrections(context, expense.items, values.items ?? []);
  updateRow(context, expenses, expenseId, values);
}

export function deleteExpense(context: CommandContext, { expenseId }: { expenseId: string }): void {
  deleteRow(context, expenses, expenseId);
}

/** A `monthlyKurus` of `null` removes the budget. */
export function setBudget(
  context: CommandContext,
  values: { homeId: string; monthlyKurus: number | null },
): void {
  if (values.monthlyKurus !== null) assertIntegerInRange('monthlyKurus', values.monthlyKurus, 1);
  upsertRow(context, budgets, values.homeId, values);
}
