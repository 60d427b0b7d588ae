import { and, desc, eq, sql } from 'drizzle-orm';
import type { DatedPurchase } from '../../domain/stocking/estimate-expiry';
import { compareCodeUnits } from '../../domain/text/compare-text';
import { aggregateRows } from '../aggregate-rows';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { createLiteralLimit, defineStatement } from '../define-statement';
import { matchUndeleted } from '../schema/mergeable-columns';
import { products } from '../schema/products';
import { packages } from '../schema/stock';
import type { StockKeys } from '../stock-key';
import { defineQuery } from './storage-query';

/** Only this many of a product's latest packages are read, so that the cost does not grow with history. */
const RECENT_PACKAGE_COUNT = 30;

const selectPurchases = defineStatement((connection) => {
  const recentPackages = connection
    .select({ purchasedOn: packages.purchasedOn, expiry: packages.expiry })
    .from(packages)
    .where(
      and(
        eq(packages.productId, products.id),
        eq(packages.homeId, sql.placeholder('homeId')),
        matchUndeleted(packages),
      ),
    )
    .orderBy(desc(packages.createdTimestamp))
    .limit(createLiteralLimit(RECENT_PACKAGE_COUNT));
  const purchases = sql<DatedPurchase[]>`json((
    select json_group_array(distinct json_object('purchasedOn', purchased_on, 'expiry', json(expiry)))
    from ${recentPackages} where expiry is not null))`;
  return connection
    .select({ rows: aggregateRows({ productId: products.id, purchases }) })
    .from(products)
    .where(matchAnyValue(products.id, sql.placeholder('productIds')));
});

/** Returns the distinct pairs of purchase date and expiry of each product, the latest purchase first. */
export function listDatedPurchases(
  connection: Connection,
  keys: StockKeys,
): (DatedPurchase & { productId: string })[] {
  return (selectPurchases(connection).get(keys)?.rows ?? [])
    .flatMap(({ productId, purchases }) => purchases.map((purchase) => ({ ...purchase, productId })))
    .sort((left, right) => compareCodeUnits(right.purchasedOn, left.purchasedOn));
}

export const datedPurchasesQuery = defineQuery('datedPurchases', [packages], listDatedPurchases);
