import { addDays, type LocalDate } from '../../domain/calendar/local-date';
import { forecastStock } from '../../domain/stock/forecast-stock';
import { compareCodeUnits } from '../../domain/text/compare-text';
import type { Connection } from '../connection';
import { STOCK_TABLES } from './packages';
import { getProductSummaries, type LinkedProductSummary } from './product-summaries';
import { PRODUCT_TABLES } from './products';
import { getRecentStocks } from './recent-stock';
import { defineQuery } from './storage-query';

const HORIZON_DAYS = 7;

type RunningOutProduct = LinkedProductSummary & { runOutDate: LocalDate };

/** Returns the products predicted to run out within a week, soonest first. */
function listRunningOutProducts(
  connection: Connection,
  { homeId, today }: { homeId: string; today: LocalDate },
): RunningOutProduct[] {
  const lastDate = addDays(today, HORIZON_DAYS);
  const runOuts = [...getRecentStocks(connection, { homeId, today })].flatMap(([productId, stock]) => {
    const forecast = forecastStock(stock, today);
    return forecast.kind === 'runsOut' && forecast.date <= lastDate
      ? { productId, runOutDate: forecast.date }
      : [];
  });
  const summaries = getProductSummaries(
    connection,
    runOuts.map(({ productId }) => productId),
  );
  return runOuts
    .sort((left, right) => compareCodeUnits(left.runOutDate, right.runOutDate))
    .flatMap(({ productId, runOutDate }) => {
      const product = summaries.get(productId);
      return product ? { ...product, runOutDate } : [];
    });
}

export const runningOutQuery = defineQuery(
  'runningOut',
  [...PRODUCT_TABLES, ...STOCK_TABLES],
  listRunningOutProducts,
);
