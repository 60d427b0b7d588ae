import { countDaysBetween, type LocalDate } from '../calendar/local-date';
import { groupBy } from '../collections/group-by';
import { compareExpiries, type Expiry, isExpiringWithin } from './expiry';
import { getDailyRateMilli, type RecentStock } from './forecast-stock';
import { sumRemainingMilli } from './package-order';

/** A rate from four weeks says little about a later date. */
const HORIZON_DAYS = 30;

/** The packages of one product that share a date. */
export type Leftover = {
  expiry: Expiry;
  packageCount: number;
  remainingMilli: number;
  /** What the current rate leaves on that date; `null` when the product has no rate. */
  leftoverMilli: number | null;
};

/**
 * Returns the packages that will reach their date before they are used, earliest first. Without a rate,
 * those are the packages within `reminderDays` of their date. A package whose date has passed is never returned.
 */
export function predictLeftovers(stock: RecentStock, today: LocalDate, reminderDays: number): Leftover[] {
  const packages = stock.packages
    .filter(({ endedOn, expiry }) => endedOn === null && expiry !== null && expiry.date >= today)
    .filter(({ expiry }) => isExpiringWithin(expiry, HORIZON_DAYS, today))
    .sort((left, right) => compareExpiries(left.expiry, right.expiry));
  if (packages.length === 0) return [];

  const dailyRateMilli = getDailyRateMilli(stock, today);
  const leftovers: Leftover[] = [];
  let usedMilli = 0;
  for (const group of groupBy(packages, ({ expiry }) => JSON.stringify(expiry)).values()) {
    const expiry = group[0]?.expiry;
    if (!expiry) continue;
    const dayCount = countDaysBetween(today, expiry.date);
    const remainingMilli = sumRemainingMilli(group);
    const summary = { expiry, packageCount: group.length, remainingMilli };
    if (dailyRateMilli === null) {
      if (dayCount <= reminderDays) leftovers.push({ ...summary, leftoverMilli: null });
      continue;
    }
    const usableMilli = Math.min(Math.round(dailyRateMilli * dayCount) - usedMilli, remainingMilli);
    usedMilli += usableMilli;
    if (usableMilli < remainingMilli)
      leftovers.push({ ...summary, leftoverMilli: remainingMilli - usableMilli });
  }
  return leftovers;
}
