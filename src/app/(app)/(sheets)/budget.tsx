export { BudgetScreen as default } from '../../../features/expenses/budget-screen';
