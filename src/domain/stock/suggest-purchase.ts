import { countDaysBetween, type LocalDate } from '../calendar/local-date';
import { isRecentCheck, type StockHistory } from './estimate-drift';
import { forecastStock } from './forecast-stock';
import { calculateDailyRateMilli } from './predict-run-out-date';
import { findDuePurchaseDate } from './purchase-cycle';

const HORIZON_DAYS = 7;

/** `intervalDays` is set when `runOutDate` follows from the purchase cycle and not from the rate. */
export type PurchaseSuggestion = { runOutDate: LocalDate; intervalDays: number | null };

/** Suggests a stock that runs out within a week or, when nobody logs it, whose next purchase is due. */
export function suggestPurchase(
  { recentStock, lastCheckedOn, purchaseCycle }: StockHistory,
  today: LocalDate,
): PurchaseSuggestion | null {
  const forecast = forecastStock(recentStock, today);
  if (forecast.kind === 'runsOut' && countDaysBetween(today, forecast.date) <= HORIZON_DAYS) {
    return { runOutDate: forecast.date, intervalDays: null };
  }

  if (!purchaseCycle || isRecentCheck(lastCheckedOn, today)) return null;
  const isLogged = calculateDailyRateMilli({ events: recentStock.events, today }) !== null;
  const runOutDate = isLogged ? null : findDuePurchaseDate(purchaseCycle, today);
  return runOutDate === null ? null : { runOutDate, intervalDays: purchaseCycle.intervalDays };
}
