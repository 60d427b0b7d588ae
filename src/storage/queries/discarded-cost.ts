import { and, between, eq, sql } from 'drizzle-orm';
import { getMonthRange, type LocalMonth } from '../../domain/calendar/local-month';
import { type PartialTotal, sumKnownCosts } from '../../domain/prices/purchase-price';
import { isFoodCategory } from '../../domain/product/category';
import type { Connection } from '../connection';
import { defineStatement } from '../define-statement';
import { packages } from '../schema/stock';
import { stockMovements } from '../schema/stock-projection';
import { STOCK_TABLES } from './packages';
import { getProductSummaries } from './product-summaries';
import { PRODUCT_TABLES } from './products';
import { defineQuery } from './storage-query';

const selectDiscardedPackages = defineStatement((connection) =>
  connection
    .select({
      productId: packages.productId,
      costKurus: sql<
        number | null
      >`round(${packages.priceKurus} * total(${stockMovements.amountMilli}) / ${packages.initialMilli})`,
    })
    .from(stockMovements)
    .innerJoin(packages, eq(packages.id, stockMovements.packageId))
    .where(
      and(
        eq(stockMovements.homeId, sql.placeholder('homeId')),
        between(stockMovements.date, sql.placeholder('startDate'), sql.placeholder('endDate')),
        eq(stockMovements.kind, 'discarded'),
      ),
    )
    .groupBy(packages.id),
);

/** Returns what the food discarded in `month` cost. `unknownCount` counts packages. */
export function getDiscardedCost(
  connection: Connection,
  { homeId, month }: { homeId: string; month: LocalMonth },
): PartialTotal {
  const discardedPackages = selectDiscardedPackages(connection).all({ homeId, ...getMonthRange(month) });

  const summaries = getProductSummaries(
    connection,
    discardedPackages.map(({ productId }) => productId),
  );
  return sumKnownCosts(
    discardedPackages
      .filter(({ productId }) => isFoodCategory(summaries.get(productId)?.category ?? 'other'))
      .map(({ costKurus }) => costKurus),
  );
}

export const discardedCostQuery = defineQuery(
  'discardedCost',
  [...STOCK_TABLES, ...PRODUCT_TABLES],
  getDiscardedCost,
);
