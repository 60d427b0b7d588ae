export { AddExpenseScreen as default } from '../../../features/expenses/add-expense-screen';
