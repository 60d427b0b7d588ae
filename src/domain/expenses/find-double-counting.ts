import { matchGenericFood } from '../catalogue/match-generic-food';
import type { Expense, ExpenseFields } from './expense';

type ReceiptIdentity = Pick<Expense, 'receiptTime' | 'receiptNumber'> & { amountKurus: number | null };

function isSamePurchase(expense: Expense, receipt: ReceiptIdentity): boolean {
  const readFields = (['receiptTime', 'receiptNumber'] as const).filter(
    (field) => expense[field] !== null && receipt[field] !== null,
  );
  const equalFieldCount = readFields.filter((field) => expense[field] === receipt[field]).length;
  // Any one of the total, the time and the number can be misread, so two equal values are enough.
  if (expense.amountKurus !== receipt.amountKurus) return equalFieldCount === 2;
  return equalFieldCount > 0 || readFields.length === 0;
}

/** Returns the expense, scanned or typed, that already records `receipt`. */
export function findDuplicateExpense(sameDayExpenses: Expense[], receipt: ReceiptIdentity): Expense | null {
  return (
    sameDayExpenses.find((expense) => expense.source !== 'package' && isSamePurchase(expense, receipt)) ??
    null
  );
}

/**
 * Returns the expenses from Add Package that `receipt` may include. `matches` are the `candidates` that have
 * the price or the generic food of one of its items.
 */
export function findReplaceableExpenses(
  sameDayExpenses: Expense[],
  receipt: Pick<ExpenseFields, 'amountKurus' | 'category' | 'items'>,
): { candidates: Expense[]; matches: Expense[] } {
  const packageExpenses = sameDayExpenses.filter(({ source }) => source === 'package');
  if (packageExpenses.length === 0 || receipt.category === 'dining') return { candidates: [], matches: [] };

  const itemPrices = new Set(receipt.items.map((item) => item.priceKurus));
  const itemFoodIds = new Set(receipt.items.map((item) => matchGenericFood(item.name)?.id));
  const matches = packageExpenses.filter(({ amountKurus, note: productName }) => {
    const food = matchGenericFood(productName ?? '');
    return itemPrices.has(amountKurus) || (food !== null && itemFoodIds.has(food.id));
  });
  const candidates = packageExpenses.filter(
    (expense) => expense.amountKurus <= receipt.amountKurus || matches.includes(expense),
  );
  return { candidates, matches };
}

/** Returns whether a receipt or a typed total may already include a package bought that day. */
export function hasShoppingTrip(sameDayExpenses: Expense[]): boolean {
  return sameDayExpenses.some(({ source, category }) => source !== 'package' && category !== 'dining');
}
