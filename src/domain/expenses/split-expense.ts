import { groupBy } from '../collections/group-by';
import { sumBy } from '../collections/sum';
import { sumPricesKurus } from '../receipt/receipt';
import { normalizeSearchText } from '../text/normalize-search-text';
import type { ExpenseCategory, ExpenseFields, ExpenseItem } from './expense';

export type CategoryAmount = { category: ExpenseCategory; amountKurus: number };

type SplitFields = Pick<ExpenseFields, 'amountKurus' | 'category' | 'items'>;

const BASKET_DISCOUNT_WORD = /sepet|toplam|kupon|genel|puan/;

export function sumAmountsKurus(parts: readonly { amountKurus: number }[]): number {
  return sumBy(parts, (part) => part.amountKurus);
}

/** Returns one entry for each category with a positive amount, the largest first. */
export function sumByCategory(parts: CategoryAmount[]): CategoryAmount[] {
  return [...groupBy(parts, (part) => part.category)]
    .map(([category, group]) => ({ category, amountKurus: sumAmountsKurus(group) }))
    .filter(({ amountKurus }) => amountKurus > 0)
    .sort((left, right) => right.amountKurus - left.amountKurus);
}

/** Only a shopping trip is split: the ayran on a restaurant's bill is not a dairy purchase. */
export function isSplitByItems({ amountKurus, category, items }: SplitFields): boolean {
  return category === 'groceries' && sumPricesKurus(items) === amountKurus;
}

/** A discount reduces the item above it. One that names the basket, or exceeds that item, is left out. */
function applyItemDiscounts(items: ExpenseItem[]): CategoryAmount[] {
  const parts: CategoryAmount[] = [];
  for (const { name, category, priceKurus } of items) {
    const previousPart = parts.at(-1);
    if (category !== null) {
      parts.push({ category, amountKurus: priceKurus });
    } else if (
      previousPart &&
      previousPart.amountKurus + priceKurus >= 0 &&
      !BASKET_DISCOUNT_WORD.test(normalizeSearchText(name))
    ) {
      previousPart.amountKurus += priceKurus;
    }
  }
  return parts;
}

/** Rounds the running sum instead of each part, so that the parts add up to exactly `totalKurus`. */
function scaleToTotal(parts: CategoryAmount[], totalKurus: number): CategoryAmount[] {
  const sumKurus = sumAmountsKurus(parts);
  let runningKurus = 0;
  let allocatedKurus = 0;
  return parts.map((part) => {
    runningKurus += part.amountKurus;
    const amountKurus = Math.round(totalKurus * (runningKurus / sumKurus)) - allocatedKurus;
    allocatedKurus += amountKurus;
    return { category: part.category, amountKurus };
  });
}

/** Returns the expense's amount for each category, the largest first. The amounts add up to `amountKurus`. */
export function splitExpense(expense: SplitFields): CategoryAmount[] {
  const { amountKurus, category, items } = expense;
  if (!isSplitByItems(expense)) return [{ category, amountKurus }];
  // Scaling spreads the basket discounts over all items.
  return sumByCategory(scaleToTotal(applyItemDiscounts(items), amountKurus));
}
