import type { LocalDate } from '../calendar/local-date';
import {
  addMonths,
  type DateRange,
  getLocalMonth,
  getMonthRange,
  type LocalMonth,
} from '../calendar/local-month';
import { type CategoryAmount, sumAmountsKurus } from './split-expense';

/** Returns at most `maxCount` of `amounts`, which are sorted largest first. The smallest join `other`, which is last. */
export function groupSmallestCategories(amounts: CategoryAmount[], maxCount: number): CategoryAmount[] {
  const largestAmounts = amounts.filter(({ category }) => category !== 'other').slice(0, maxCount - 1);
  const remainingAmounts = amounts.filter((amount) => !largestAmounts.includes(amount));
  if (remainingAmounts.length <= 1) return [...largestAmounts, ...remainingAmounts];
  return [...largestAmounts, { category: 'other', amountKurus: sumAmountsKurus(remainingAmounts) }];
}

/** Returns the month before `month`. While `month` is still running, the range ends on the same day of the month. */
export function getComparisonRange(month: LocalMonth, today: LocalDate): DateRange {
  const previousMonth = addMonths(month, -1);
  const range = getMonthRange(previousMonth);
  if (month !== getLocalMonth(today)) return range;
  const sameDay = today.replace(month, previousMonth);
  return sameDay < range.endDate ? { ...range, endDate: sameDay } : range;
}
