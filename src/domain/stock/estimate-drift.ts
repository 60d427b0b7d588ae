import { countDaysBetween, type LocalDate } from '../calendar/local-date';
import { getDailyRateMilli, type RecentStock } from './forecast-stock';
import { sumRemainingMilli } from './package-order';
import type { PurchaseCycle } from './purchase-cycle';

/** Neither a product nor the offer of a stock check comes up again within this many days. */
const CHECK_INTERVAL_DAYS = 7;

const MIN_IDLE_DAYS = 3;

/** How long a stock is assumed to last when it has neither a rate nor a purchase cycle. */
const DEFAULT_SUPPLY_DAYS = 60;

/** From this drift on, the recorded amount is probably wrong. */
export const DOUBTFUL_DRIFT = 0.5;

export type StockHistory = {
  recentStock: RecentStock;
  /** The day of the latest consumption, waste or correction. */
  lastMovedOn: LocalDate | null;
  /** The day of the latest recent correction or confirmation. */
  lastCheckedOn: LocalDate | null;
  purchaseCycle: PurchaseCycle | null;
};

export function isRecentCheck(checkedOn: LocalDate | null, today: LocalDate): boolean {
  return checkedOn !== null && countDaysBetween(checkedOn, today) < CHECK_INTERVAL_DAYS;
}

/**
 * Returns the days without any record divided by the days that the stock was expected to last:
 * at 1 it has probably run out or expired unnoticed. Returns 0 for a stock that was recently recorded or checked.
 */
export function estimateDrift(
  { recentStock, lastMovedOn, lastCheckedOn, purchaseCycle }: StockHistory,
  today: LocalDate,
): number {
  const activePackages = recentStock.packages.filter(({ endedOn }) => endedOn === null);
  const [firstPurchasedOn = today] = activePackages.map(({ purchasedOn }) => purchasedOn).sort();
  // A new purchase says nothing about the older packages.
  const recordedOn = lastMovedOn !== null && lastMovedOn > firstPurchasedOn ? lastMovedOn : firstPurchasedOn;
  const idleDays = countDaysBetween(recordedOn, today);
  if (idleDays < MIN_IDLE_DAYS || isRecentCheck(lastCheckedOn, today)) return 0;

  const dailyRateMilli = getDailyRateMilli(recentStock, recordedOn);
  const supplyDays =
    dailyRateMilli === null
      ? (purchaseCycle?.intervalDays ?? DEFAULT_SUPPLY_DAYS)
      : sumRemainingMilli(activePackages) / dailyRateMilli;
  const shelfLifeDays = activePackages.map(({ expiry }) =>
    expiry ? countDaysBetween(recordedOn, expiry.date) : Infinity,
  );
  return idleDays / Math.max(Math.min(supplyDays, ...shelfLifeDays), 1);
}
