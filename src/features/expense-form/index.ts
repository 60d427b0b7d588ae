export { AmountField, CategoryField, ExpenseDateField, MerchantField, NoteField } from './expense-fields';
export { createExpenseInput, createExpenseSchema, type ExpenseInput } from './expense-schema';
export { ItemsSection } from './items-section';
export { returnToExpenses } from './return-to-expenses';
