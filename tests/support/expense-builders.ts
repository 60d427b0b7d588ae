import { addExpense, type AddExpenseInput } from '../../src/commands/expenses';
import type { Expense, ExpenseCategory, ExpenseFields, ExpenseItem } from '../../src/domain/expenses/expense';
import type { TestHome } from './test-database';

/** Defaults to ₺100 of groceries on 2027-01-08. */
export function buildExpenseFields(values: Partial<ExpenseFields> = {}): ExpenseFields {
  return {
    date: '2027-01-08',
    amountKurus: 100_00,
    category: 'groceries',
    merchantName: null,
    note: null,
    items: [],
    ...values,
  };
}

export function buildExpense(values: Partial<Expense> = {}): Expense {
  return {
    ...buildExpenseFields(),
    id: 'expense',
    source: 'manual',
    receiptTime: null,
    receiptNumber: null,
    ...values,
  };
}

export function buildItem(category: ExpenseCategory, priceKurus: number, name = 'ÜRÜN'): ExpenseItem {
  return { name, kind: 'product', quantity: null, priceKurus, category };
}

export function buildDiscount(priceKurus: number, name = 'İNDİRİM'): ExpenseItem {
  return { name, kind: 'discount', quantity: null, priceKurus, category: null };
}

/** Runs `addExpense`. Defaults to ₺100 of groceries today. */
export function recordExpense(home: TestHome, values: Partial<AddExpenseInput> = {}) {
  const { result: expenseId, changes } = home.run(addExpense, {
    ...buildExpenseFields({ date: home.today }),
    homeId: home.homeId,
    ...values,
  });
  return { expenseId, changes };
}
