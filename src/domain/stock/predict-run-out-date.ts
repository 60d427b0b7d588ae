import { addDays, countDaysBetween, type LocalDate } from '../calendar/local-date';
import { sumBy } from '../collections/sum';

const RATE_WINDOW_DAYS = 28;
const MIN_EVENT_COUNT = 2;
const MAX_PREDICTION_DAYS = 3650;

export type ConsumptionEvent = { date: LocalDate; amountMilli: number };

/** Unlogged consumption after `previousKnownOn`, up to `date`. It is negative when too much was logged. */
export type Correction = ConsumptionEvent & { previousKnownOn: LocalDate };

type DailyAmount = { ageDays: number; amountMilli: number };

type RateInput = {
  events: ConsumptionEvent[];
  corrections?: Correction[];
  today: LocalDate;
  outOfStockDayCount?: number;
};

/** Returns the first day whose events count toward the rate. */
export function getRateWindowStart(today: LocalDate): LocalDate {
  return addDays(today, 1 - RATE_WINDOW_DAYS);
}

/** Returns an equal share of `correction` for each of its days within the rate window. */
function spreadCorrection(
  { previousKnownOn, date, amountMilli }: Correction,
  today: LocalDate,
): DailyAmount[] {
  const dayCount = countDaysBetween(previousKnownOn, date);
  const ageDays = countDaysBetween(date, today);
  return Array.from({ length: Math.min(dayCount, RATE_WINDOW_DAYS - ageDays) }, (_, index) => ({
    ageDays: ageDays + index,
    amountMilli: amountMilli / dayCount,
  }));
}

/** Returns the amount consumed per day, or `null` while there are too few events. */
export function calculateDailyRateMilli({
  events,
  corrections = [],
  today,
  outOfStockDayCount = 0,
}: RateInput): number | null {
  const recentAmounts = events
    .map(({ date, amountMilli }) => ({ ageDays: countDaysBetween(date, today), amountMilli }))
    .concat(corrections.flatMap((correction) => spreadCorrection(correction, today)))
    .filter(({ ageDays }) => ageDays >= 0 && ageDays < RATE_WINDOW_DAYS);
  const recentEvents = recentAmounts.filter(({ amountMilli }) => amountMilli > 0);
  if (recentEvents.length < MIN_EVENT_COUNT) return null;

  const eventAges = [...new Set(recentEvents.map((event) => event.ageDays))];
  const daysSinceFirstEvent = Math.max(...eventAges);
  const eventSpanDays = daysSinceFirstEvent - Math.min(...eventAges);
  // The last event's amount lasts one more interval: 500 g on two Sundays is 1 kg in 14 days, not in 7.
  const meanIntervalDays = eventAges.length > 1 ? eventSpanDays / (eventAges.length - 1) : 1;
  const dayCount = Math.max(eventSpanDays + meanIntervalDays, daysSinceFirstEvent) - outOfStockDayCount;

  const totalMilli = sumBy(recentAmounts, (event) => event.amountMilli);
  // Corrections can cancel the events, up to a rounding error of their shares.
  return Math.round(totalMilli) > 0 ? totalMilli / Math.max(dayCount, 1) : null;
}

/** Returns the day on which `remainingMilli` is used up, or `null` while there are too few events. */
export function predictRunOutDate(input: RateInput & { remainingMilli: number }): LocalDate | null {
  const dailyRateMilli = calculateDailyRateMilli(input);
  if (dailyRateMilli === null) return null;
  return addDays(
    input.today,
    Math.min(Math.round(input.remainingMilli / dailyRateMilli), MAX_PREDICTION_DAYS),
  );
}
