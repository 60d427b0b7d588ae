import { and, desc, eq, gt, gte, lte, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { addDays } from '../../domain/calendar/local-date';
import type { LastPrice } from '../../domain/prices/estimate-item-cost';
import type { PurchasePrice } from '../../domain/prices/purchase-price';
import { createItemMatcher } from '../../domain/shopping/create-item-matcher';
import type { Connection } from '../connection';
import { createLiteralLimit, defineStatement } from '../define-statement';
import { matchUndeleted } from '../schema/mergeable-columns';
import { productCorrections, products } from '../schema/products';
import { shoppingItems } from '../schema/shopping-items';
import { packages } from '../schema/stock';
import type { StockKey } from '../stock-key';
import { getProductSummaries } from './product-summaries';
import { PRODUCT_TABLES } from './products';
import { getItemReferences, IS_RELATED_TO_ITEMS, listShoppingItemRows } from './shopping-items';
import { defineQuery } from './storage-query';

const HISTORY_DAY_COUNT = 365;

const priced = alias(packages, 'priced');

function matchPricedPackages(homeId: string | Placeholder): SQL | undefined {
  return and(eq(priced.homeId, homeId), matchUndeleted(priced), gt(priced.priceKurus, 0));
}

/** Selects `column` of the latest package with a price. `priced_packages_by_date` makes it one index seek. */
function selectLatestPackage(
  connection: Connection,
  column: 'id' | 'purchasedOn',
  homeId: string | Placeholder,
  condition: SQL | undefined,
) {
  return connection
    .select({ value: priced[column] })
    .from(priced)
    .where(and(matchPricedPackages(homeId), condition))
    .orderBy(desc(priced.purchasedOn), desc(priced.createdTimestamp))
    .limit(createLiteralLimit(1));
}

/** Selects the last price of each product that is related to the items, the latest purchase first. */
const selectLastPrices = defineStatement((connection) => {
  const latestPackageId = selectLatestPackage(
    connection,
    'id',
    sql.placeholder('homeId'),
    eq(priced.productId, products.id),
  );
  return connection
    .select({
      productId: products.id,
      genericFoodId: products.genericFoodId,
      gramsPerPiece: sql<
        number | null
      >`coalesce(${productCorrections.gramsPerPiece}, ${products.gramsPerPiece})`,
      date: packages.purchasedOn,
      priceKurus: sql<number>`${packages.priceKurus}`,
      size: { amountMilli: packages.initialMilli, unit: packages.unit },
    })
    .from(products)
    .leftJoin(
      productCorrections,
      and(eq(productCorrections.id, products.id), matchUndeleted(productCorrections)),
    )
    .innerJoin(packages, eq(packages.id, latestPackageId))
    .where(IS_RELATED_TO_ITEMS)
    .orderBy(desc(packages.purchasedOn), desc(packages.createdTimestamp));
});

/**
 * Returns the last price of each day on which the product was bought, oldest first. It starts at the latest
 * purchase that is at least `HISTORY_DAY_COUNT` days before the last one, so its cost does not grow with history.
 */
export function listPriceHistory(connection: Connection, { homeId, productId }: StockKey): PurchasePrice[] {
  const findLatestDate = (condition?: SQL) =>
    selectLatestPackage(
      connection,
      'purchasedOn',
      homeId,
      and(eq(priced.productId, productId), condition),
    ).all()[0]?.value;
  const lastDate = findLatestDate();
  if (!lastDate) return [];
  const startDate = findLatestDate(lte(priced.purchasedOn, addDays(lastDate, -HISTORY_DAY_COUNT)));

  return connection
    .select({
      date: priced.purchasedOn,
      priceKurus: sql<number>`${priced.priceKurus}`,
      size: { amountMilli: priced.initialMilli, unit: priced.unit },
    })
    .from(priced)
    .where(
      and(
        matchPricedPackages(homeId),
        eq(priced.productId, productId),
        startDate ? gte(priced.purchasedOn, startDate) : undefined,
      ),
    )
    .orderBy(priced.purchasedOn, priced.createdTimestamp)
    .all()
    .filter((price, index, prices) => price.date !== prices[index + 1]?.date);
}

/** Returns, by list item id, the latest price among the products that fulfil the item. */
export function getLastPrices(connection: Connection, homeId: string): Record<string, LastPrice> {
  const items = listShoppingItemRows(connection, homeId);
  const prices = selectLastPrices(connection).all({ homeId, ...getItemReferences(items) });
  const summaries = getProductSummaries(
    connection,
    prices.map(({ productId }) => productId),
  );

  const lastPrices: Record<string, LastPrice> = {};
  for (const { productId, genericFoodId, ...price } of prices) {
    const product = summaries.get(productId);
    if (!product) continue;
    for (const item of items.filter(createItemMatcher({ ...product, genericFoodId }))) {
      lastPrices[item.id] ??= price;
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
