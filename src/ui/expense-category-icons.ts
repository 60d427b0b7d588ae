import type { LucideIcon } from 'lucide-react-native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ExpenseCategory } from '../domain/expenses/expense';
import { CATEGORY_ICONS } from './category-icons';

export const EXPENSE_CATEGORY_ICONS: Record<ExpenseCategory, LucideIcon> = {
  groceries: ShoppingCart,
  dining: Utensils,
  ...CATEGORY_ICONS,
};
