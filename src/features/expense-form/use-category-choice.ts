import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../../domain/expenses/expense';
import { expenseCategoryNames } from '../../i18n/expenses';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { EXPENSE_CATEGORY_ICONS } from '../../ui/expense-category-icons';

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((category) => ({
  value: category,
  label: expenseCategoryNames[category],
  icon: EXPENSE_CATEGORY_ICONS[category],
}));

/** Returns a function that asks for a category. It resolves to `null` when the user dismisses the dialog. */
export function useCategoryChoice(): (title: string) => Promise<ExpenseCategory | null> {
  const { askChoice } = useDialogs();
  return (title) => askChoice({ title, options: CATEGORY_OPTIONS });
}
