import { and, desc, eq, gt, inArray, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { groupBy } from '../../domain/collections/group-by';
import type { LastPrice } from '../../domain/prices/estimate-item-cost';
import type { PurchasePrice } from '../../domain/prices/purchase-price';
import type { Unit } from '../../domain/quantity/quantity';
import { createItemMatcher } from '../../domain/shopping/create-item-matcher';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { productCorrections, products } from '../schema/products';
import { shoppingItems } from '../schema/shopping-items';
import { packages } from '../schema/stock';
import type { StockKey } from '../stock-key';
import { getProductSummaries } from './product-summaries';
import { PRODUCT_TABLES } from './products';
import { listShoppingItemRows } from './shopping-items';
import { defineQuery } from './storage-query';

// Only this many of a product's latest packages are read, so that the cost does not grow with history.
const HISTORY_PACKAGE_COUNT = 400;
const LAST_PRICE_PACKAGE_COUNT = 30;

/** Returns the distinct prices of the products that match `productCondition`, the latest purchase first. */
function listRecentPrices(
  connection: Connection,
  homeId: string,
  productCondition: SQL | undefined,
  packageCount: number,
) {
  const recent = alias(packages, 'recent');
  const recentPackageIds = connection
    .select({ id: recent.id })
    .from(recent)
    .where(and(eq(recent.productId, products.id), eq(recent.homeId, homeId), eq(recent.isDeleted, false)))
    .orderBy(desc(recent.createdTimestamp))
    .limit(packageCount);
  return connection
    .selectDistinct({
      productId: products.id,
      genericFoodId: products.genericFoodId,
      gramsPerPiece: sql<
        number | null
      >`coalesce(${productCorrections.gramsPerPiece}, ${products.gramsPerPiece})`,
      date: packages.purchasedOn,
      priceKurus: sql<number>`${packages.priceKurus}`,
      // The first package sets the product's unit.
      size: { amountMilli: packages.initialMilli, unit: sql<Unit>`${products.unit}` },
    })
    .from(products)
    .leftJoin(
      productCorrections,
      and(eq(productCorrections.id, products.id), eq(productCorrections.isDeleted, false)),
    )
    .innerJoin(packages, inArray(packages.id, recentPackageIds))
    .where(and(productCondition, gt(packages.priceKurus, 0)))
    .orderBy(desc(packages.purchasedOn), desc(packages.createdTimestamp))
    .all();
}

/** Returns the last price of each day on which the product was bought, oldest first. */
export function listPriceHistory(connection: Connection, { homeId, productId }: StockKey): PurchasePrice[] {
  return listRecentPrices(connection, homeId, eq(products.id, productId), HISTORY_PACKAGE_COUNT)
    .filter((price, index, prices) => price.date !== prices[index - 1]?.date)
    .map(({ date, priceKurus, size }) => ({ date, priceKurus, size }))
    .reverse();
}

/** Returns, by list item id, the latest price among the products that fulfil the item. */
export function getLastPrices(connection: Connection, homeId: string): Record<string, LastPrice> {
  const items = listShoppingItemRows(connection, homeId);
  const productCondition = or(
    matchAnyValue(
      products.id,
      items.map((item) => item.productId),
    ),
    matchAnyValue(
      products.genericFoodId,
      items.flatMap((item) => item.genericFoodId ?? []),
    ),
  );
  const pricesByProduct = groupBy(
    listRecentPrices(connection, homeId, productCondition, LAST_PRICE_PACKAGE_COUNT),
    (price) => price.productId,
  );
  const summaries = getProductSummaries(connection, [...pricesByProduct.keys()]);

  const lastPrices: Record<string, LastPrice> = {};
  for (const [productId, [latestPrice]] of pricesByProduct) {
    const product = summaries.get(productId);
    if (!product || !latestPrice) continue;
    const { genericFoodId, date, priceKurus, size, gramsPerPiece } = latestPrice;
    for (const item of items.filter(createItemMatcher({ ...product, genericFoodId }))) {
      lastPrices[item.id] ??= { date, priceKurus, size, gramsPerPiece };
    }
  }
  return lastPrices;
}

export const priceHistoryQuery = defineQuery('priceHistory', [packages, ...PRODUCT_TABLES], listPriceHistory);

export const lastPricesQuery = defineQuery(
  'lastPrices',
  [shoppingItems, packages, ...PRODUCT_TABLES],
  getLastPrices,
);
