import type { LocalDate } from '../../domain/calendar/local-date';
import { compareExpiries } from '../../domain/stock/expiry';
import { type Leftover, predictLeftovers } from '../../domain/stock/predict-leftovers';
import type { Connection } from '../connection';
import { settings } from '../schema/settings';
import { STOCK_TABLES } from './packages';
import { getProductSummaries } from './product-summaries';
import { PRODUCT_TABLES, type ProductSummary } from './products';
import { getSettings } from './settings';
import { listStockSummaries, memoizeBySummary } from './stock-summaries';
import { defineQuery } from './storage-query';

export type ProductLeftover = Leftover & { product: ProductSummary };

const listStockLeftovers = memoizeBySummary(
  ({ productId, recentStock }, today: LocalDate, reminderDays: number) =>
    predictLeftovers(recentStock, today, reminderDays).map((leftover) => ({ productId, leftover })),
);

/** Returns the packages that will reach their date before they are used, earliest first. */
function listLeftovers(
  connection: Connection,
  { homeId, today }: { homeId: string; today: LocalDate },
): ProductLeftover[] {
  const { reminderDays } = getSettings(connection);
  const entries = listStockSummaries(connection, homeId).flatMap((stock) =>
    listStockLeftovers(stock, today, reminderDays),
  );
  const summaries = getProductSummaries(
    connection,
    entries.map(({ productId }) => productId),
  );
  return entries
    .flatMap(({ productId, leftover }) => {
      const product = summaries.get(productId);
      return product ? { ...leftover, product } : [];
    })
    .sort((left, right) => compareExpiries(left.expiry, right.expiry));
}

export const leftoversQuery = defineQuery(
  'leftovers',
  [settings, ...PRODUCT_TABLES, ...STOCK_TABLES],
  listLeftovers,
);
