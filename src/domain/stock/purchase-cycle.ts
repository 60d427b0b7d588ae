import { addDays, countDaysBetween, type LocalDate } from '../calendar/local-date';
import { getLowerMedian } from '../collections/lower-median';

const MIN_PURCHASE_COUNT = 3;

/** Only this many of the latest purchase days count, so that the interval follows a changed habit. */
export const MAX_PURCHASE_COUNT = 8;

const MAX_LEAD_DAYS = 7;
const MAX_OVERDUE_INTERVALS = 3;

export type PurchaseCycle = { lastPurchasedOn: LocalDate; intervalDays: number };

/** Returns the median interval between the latest purchase days, or `null` with fewer than three. */
export function getPurchaseCycle(purchaseDates: LocalDate[]): PurchaseCycle | null {
  const dates = [...new Set(purchaseDates)].sort().slice(-MAX_PURCHASE_COUNT);
  const intervals = dates.flatMap((date, index) => {
    const nextDate = dates[index + 1];
    return nextDate ? countDaysBetween(date, nextDate) : [];
  });
  const lastPurchasedOn = dates.at(-1);
  const intervalDays = getLowerMedian(intervals);
  if (dates.length < MIN_PURCHASE_COUNT || !lastPurchasedOn || !intervalDays) return null;
  return { lastPurchasedOn, intervalDays };
}

/**
 * Returns the day of the next purchase, from half an interval before it and at most a week before it.
 * Returns `null` earlier, and once the household has skipped so many purchases that the habit has ended.
 */
export function findDuePurchaseDate(
  { lastPurchasedOn, intervalDays }: PurchaseCycle,
  today: LocalDate,
): LocalDate | null {
  const remainingDays = intervalDays - countDaysBetween(lastPurchasedOn, today);
  const isNear = remainingDays <= Math.min(intervalDays / 2, MAX_LEAD_DAYS);
  const hasHabitEnded = -remainingDays > intervalDays * MAX_OVERDUE_INTERVALS;
  return isNear && !hasHabitEnded ? addDays(lastPurchasedOn, intervalDays) : null;
}
