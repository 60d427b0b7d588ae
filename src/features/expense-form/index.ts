export { AmountField, CategoryField, ExpenseDateField, MerchantField, NoteField } from './expense-fields';
export { createExpenseInput, createExpenseSchema, type ExpenseInput } from './expense-schema';
export { returnToExpenses } from './return-to-expenses';
export { useItemEntries } from './use-item-entries';
