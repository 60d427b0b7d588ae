import { countDaysBetween, type LocalDate } from '../calendar/local-date';
import { compareCodeUnits } from '../text/compare-text';
import { compareExpiries, type Expiry, isPastUseBy } from './expiry';
import { sumRemainingMilli } from './package-order';
import { calculateDailyRateMilli, type ConsumptionEvent, predictRunOutDate } from './predict-run-out-date';

/** One product's packages, active or ended, and consumption within the rate window. */
export type RecentStock = {
  packages: {
    remainingMilli: number;
    expiry: Expiry | null;
    purchasedOn: LocalDate;
    endedOn: LocalDate | null;
  }[];
  events: ConsumptionEvent[];
};

export type StockForecast =
  | { kind: 'learning' }
  | { kind: 'runsOut'; date: LocalDate }
  /** Stock will be left over on the last package's date. */
  | { kind: 'expiresFirst'; expiry: Expiry }
  /** Every package is finished or past its use-by date. */
  | { kind: 'noUsableStock' };

/** Counts the whole days between the first event and `today` on which no package was in the home. */
function countOutOfStockDays({ packages, events }: RecentStock, today: LocalDate): number {
  const packagesByPurchase = [...packages].sort((left, right) =>
    compareCodeUnits(left.purchasedOn, right.purchasedOn),
  );
  let lastStockedDate = events.reduce((earliest, { date }) => (date < earliest ? date : earliest), today);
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
