import { and, eq, gte } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import { DOUBTFUL_DRIFT, estimateDrift } from '../../domain/stock/estimate-drift';
import { groupPackagesForCheck } from '../../domain/stock/stock-check';
import type { Connection } from '../connection';
import { stockMovements } from '../schema/stock-projection';
import { matchStockKey, type StockKey } from '../stock-key';
import { listActivePackages, type Package, STOCK_TABLES } from './packages';
import { getProductSummaries } from './product-summaries';
import { PRODUCT_TABLES, type ProductSummary } from './products';
import { listStockSummaries, memoizeBySummary } from './stock-summaries';
import { defineQuery } from './storage-query';

const MAX_PRODUCTS_PER_CHECK = 10;

export type StockCheckQuestion = { key: string; product: ProductSummary; packages: Package[] };

const getDrift = memoizeBySummary(estimateDrift);

/** Returns the products whose recorded amount is most likely wrong, most likely first. */
export function listCheckCandidates(
  connection: Connection,
  { homeId, today }: { homeId: string; today: LocalDate },
): { productId: string; isDoubtful: boolean }[] {
  return listStockSummaries(connection, homeId)
    .map((history) => ({ productId: history.productId, drift: getDrift(history, today) }))
    .filter(({ drift }) => drift > 0)
    .sort((left, right) => right.drift - left.drift)
    .slice(0, MAX_PRODUCTS_PER_CHECK)
    .map(({ productId, drift }) => ({ productId, isDoubtful: drift >= DOUBTFUL_DRIFT }));
}

function listUncheckedPackages(connection: Connection, key: StockKey, startDate: LocalDate): Package[] {
  const checkedIds = connection
    .select({ packageId: stockMovements.packageId })
    .from(stockMovements)
    .where(
      and(
        matchStockKey(stockMovements, key),
        gte(stockMovements.date, startDate),
        eq(stockMovements.kind, 'corrected'),
      ),
    )
    .all()
    .map(({ packageId }) => packageId);
  return listActivePackages(connection, key).filter(({ id }) => !checkedIds.includes(id));
}

/** Returns the questions about `productIds` that have no answer from `startDate` on, in the order of the ids. */
export function listOpenQuestions(
  connection: Connection,
  { homeId, productIds, startDate }: { homeId: string; productIds: string[]; startDate: LocalDate },
): StockCheckQuestion[] {
  const summaries = getProductSummaries(connection, productIds);
  return productIds.flatMap((productId) => {
    const product = summaries.get(productId);
    if (!product) return [];
    const uncheckedPackages = listUncheckedPackages(connection, { homeId, productId }, startDate);
    return groupPackagesForCheck(uncheckedPackages, startDate).map((packages) => ({
      key: packages.map(({ id }) => id).join(),
      product,
      packages,
    }));
  });
}

export const checkCandidatesQuery = defineQuery('checkCandidates', STOCK_TABLES, listCheckCandidates);

export const openQuestionsQuery = defineQuery(
  'openQuestions',
  [...PRODUCT_TABLES, ...STOCK_TABLES],
  listOpenQuestions,
);
