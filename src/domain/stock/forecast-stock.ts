import { countDaysBetween, type LocalDate } from '../calendar/local-date';
import { compareCodeUnits } from '../text/compare-text';
import { compareExpiries, type Expiry, isPastUseBy } from './expiry';
import { sumRemainingMilli } from './package-order';
import type { Placement, StorageChange } from './package-storage';
import {
  calculateDailyRateMilli,
  type ConsumptionEvent,
  type Correction,
  getRateWindowStart,
  predictRunOutDate,
} from './predict-run-out-date';

/** One product's packages, active or ended, and consumption within the rate window. */
export type RecentStock = {
  packages: {
    remainingMilli: number;
    /** The date in effect. */
    expiry: Expiry | null;
    purchasedOn: LocalDate;
    endedOn: LocalDate | null;
    placement?: Placement;
    opening?: StorageChange;
  }[];
  events: ConsumptionEvent[];
  corrections?: Correction[];
};

export type StockForecast =
  | { kind: 'learning' }
  | { kind: 'runsOut'; date: LocalDate }
  /** Stock will be left over on the last package's date. */
  | { kind: 'expiresFirst'; expiry: Expiry }
  /** Every package is finished or past its use-by date. */
  | { kind: 'noUsableStock' };

/** Returns the first day in the rate window that has consumption, or else `today`. */
function getFirstConsumptionDate({ events, corrections = [] }: RecentStock, today: LocalDate): LocalDate {
  const startDate = getRateWindowStart(today);
  let firstDate = today;
  for (const { date } of events) if (date >= startDate && date < firstDate) firstDate = date;
  for (const { previousKnownOn, date, amountMilli } of corrections) {
    if (amountMilli > 0 && date >= startDate && previousKnownOn < firstDate) firstDate = previousKnownOn;
  }
  return firstDate < startDate ? startDate : firstDate;
}

/** Counts the whole days between the first event and `today` on which no package was in the home. */
function countOutOfStockDays(stock: RecentStock, today: LocalDate): number {
  const packagesByPurchase = [...stock.packages].sort((left, right) =>
    compareCodeUnits(left.purchasedOn, right.purchasedOn),
  );
  let lastStockedDate = getFirstConsumptionDate(stock, today);
  let dayCount = 0;
  for (const { purchasedOn, endedOn } of packagesByPurchase) {
    if (purchasedOn > lastStockedDate) dayCount += countDaysBetween(lastStockedDate, purchasedOn) - 1;
    if (endedOn === null) return dayCount;
    if (endedOn > lastStockedDate) lastStockedDate = endedOn;
  }
  return dayCount + Math.max(countDaysBetween(lastStockedDate, today) - 1, 0);
}

export function getDailyRateMilli(stock: RecentStock, today: LocalDate): number | null {
  return calculateDailyRateMilli({
    events: stock.events,
    corrections: stock.corrections,
    today,
    outOfStockDayCount: countOutOfStockDays(stock, today),
  });
}

export function forecastStock(stock: RecentStock, today: LocalDate): StockForecast {
  const usablePackages = stock.packages.filter(
    ({ remainingMilli, expiry }) => remainingMilli > 0 && !isPastUseBy(expiry, today),
  );
  if (usablePackages.length === 0) return { kind: 'noUsableStock' };

  const runOutDate = predictRunOutDate({
    events: stock.events,
    corrections: stock.corrections,
    remainingMilli: sumRemainingMilli(usablePackages),
    today,
    outOfStockDayCount: countOutOfStockDays(stock, today),
  });
  if (runOutDate === null) return { kind: 'learning' };

  const lastExpiry = usablePackages
    .map(({ expiry }) => expiry)
    .sort(compareExpiries)
    .at(-1);
  if (lastExpiry && lastExpiry.date <= runOutDate) return { kind: 'expiresFirst', expiry: lastExpiry };
  return { kind: 'runsOut', date: runOutDate };
}
