import type { LocalDate } from '../../domain/calendar/local-date';
import { type PurchaseSuggestion, suggestPurchase } from '../../domain/stock/suggest-purchase';
import { compareCodeUnits } from '../../domain/text/compare-text';
import type { Connection } from '../connection';
import { STOCK_TABLES } from './packages';
import { getProductSummaries, type LinkedProductSummary } from './product-summaries';
import { PRODUCT_TABLES } from './products';
import { listStockSummaries, memoizeBySummary } from './stock-summaries';
import { defineQuery } from './storage-query';

type RunningOutProduct = LinkedProductSummary & PurchaseSuggestion;

const getSuggestion = memoizeBySummary(suggestPurchase);

/** Returns the products that will run out soon by their rate or their purchase cycle, soonest first. */
function listRunningOutProducts(
  connection: Connection,
  { homeId, today }: { homeId: string; today: LocalDate },
): RunningOutProduct[] {
  const runOuts = listStockSummaries(connection, homeId).flatMap((history) => {
    const suggestion = getSuggestion(history, today);
    return suggestion ? { productId: history.productId, ...suggestion } : [];
  });
  const summaries = getProductSummaries(
    connection,
    runOuts.map(({ productId }) => productId),
  );
  return runOuts
    .sort((left, right) => compareCodeUnits(left.runOutDate, right.runOutDate))
    .flatMap(({ productId, ...suggestion }) => {
      const product = summaries.get(productId);
      return product ? { ...product, ...suggestion } : [];
    });
}

export const runningOutQuery = defineQuery(
  'runningOut',
  [...PRODUCT_TABLES, ...STOCK_TABLES],
  listRunningOutProducts,
);
