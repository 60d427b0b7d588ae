import type { LocalDate } from '../calendar/local-date';
import { CATEGORIES } from '../product/category';
import type { ReceiptItem } from '../receipt/receipt';

/** `groceries` is a shopping trip that is not itemised. */
export const EXPENSE_CATEGORIES = ['groceries', 'dining', ...CATEGORIES] as const;

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const EXPENSE_SOURCES = ['manual', 'package', 'receipt'] as const;

/** A row of a receipt. */
export type ExpenseItem = Pick<ReceiptItem, 'name' | 'kind' | 'quantity' | 'priceKurus'> & {
  /** `null` for a discount, which takes the category of what it reduces. */
  category: ExpenseCategory | null;
};

export type ExpenseFields = {
  date: LocalDate;
  amountKurus: number;
  /** Applies to the whole amount, unless `isSplitByItems`. */
  category: ExpenseCategory;
  merchantName: string | null;
  note: string | null;
  items: ExpenseItem[];
};

export type Expense = ExpenseFields & {
  id: string;
  source: (typeof EXPENSE_SOURCES)[number];
  /** `HH:mm`. */
  receiptTime: string | null;
  receiptNumber: string | null;
};
