import { and, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import { groupBy } from '../../domain/collections/group-by';
import { type Expiry, getMostUrgentExpiry } from '../../domain/stock/expiry';
import { compareTurkishText } from '../../domain/text/compare-text';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { defineRowList } from '../define-row-list';
import { defineStatement } from '../define-statement';
import { matchUndeleted } from '../schema/mergeable-columns';
import { products } from '../schema/products';
import { type ShoppingItemRow, shoppingItems } from '../schema/shopping-items';
import { stockSummaries } from '../schema/stock-projection';
import { STOCK_TABLES } from './packages';
import { getProductSummaries } from './product-summaries';
import { PRODUCT_TABLES, type ProductSummary } from './products';
import { defineQuery } from './storage-query';

export type ShoppingItem = ShoppingItemRow & {
  isChecked: boolean;
  brand: string | null;
  /** The most urgent date among the product's packages at home. */
  expiry: Expiry | null;
  /** Another product of the same generic food that is in stock and not past its date. */
  stockedAlternative: ProductSummary | null;
};

const listItemRows = defineRowList(
  shoppingItems,
  getTableColumns(shoppingItems),
  and(eq(shoppingItems.homeId, sql.placeholder('homeId')), matchUndeleted(shoppingItems)),
);

export function listShoppingItemRows(connection: Connection, homeId: string): ShoppingItemRow[] {
  return [...listItemRows(connection, { homeId })];
}

/** Matches the products that have the id or the generic food of an item. Run it with `getItemReferences`. */
export const IS_RELATED_TO_ITEMS = or(
  matchAnyValue(products.id, sql.placeholder('productIds')),
  matchAnyValue(products.genericFoodId, sql.placeholder('genericFoodIds')),
);

export function getItemReferences(rows: ShoppingItemRow[]) {
  return {
    productIds: rows.map((row) => row.productId),
    genericFoodIds: rows.flatMap((row) => row.genericFoodId ?? []),
  };
}

const selectRelatedStocks = defineStatement((connection) => {
  const relatedProductIds = connection.select({ id: products.id }).from(products).where(IS_RELATED_TO_ITEMS);
  return connection
    .select({
      productId: products.id,
      genericFoodId: products.genericFoodId,
      recentStock: stockSummaries.recentStock,
    })
    .from(stockSummaries)
    .innerJoin(products, eq(products.id, stockSummaries.productId))
    .where(
      and(
        eq(stockSummaries.homeId, sql.placeholder('homeId')),
        eq(stockSummaries.status, 'inStock'),
        inArray(stockSummaries.productId, relatedProductIds),
      ),
    );
});

/** Returns the products in stock that have the product id or the generic food of one of `rows`. */
function listRelatedStocks(connection: Connection, homeId: string, rows: ShoppingItemRow[]) {
  return selectRelatedStocks(connection)
    .all({ homeId, ...getItemReferences(rows) })
    .map(({ recentStock, ...stock }) => ({
      ...stock,
      expiries: recentStock.packages.filter(({ endedOn }) => endedOn === null).map(({ expiry }) => expiry),
    }));
}

/** Returns the items by name. An automatic item has its product's current name and category. */
export function listShoppingItems(
  connection: Connection,
  { homeId, today }: { homeId: string; today: LocalDate },
): ShoppingItem[] {
  const rows = listShoppingItemRows(connection, homeId);
  const stocks = listRelatedStocks(connection, homeId, rows);
  const productIds = [...rows, ...stocks].map(({ productId }) => productId);
  const summaries = getProductSummaries(connection, productIds);
  const expiriesByProduct = new Map(stocks.map(({ productId, expiries }) => [productId, expiries]));
  const usableStocks = stocks.filter(({ expiries }) =>
    expiries.some((expiry) => expiry === null || expiry.date >= today),
  );
  const usableStocksByFood = groupBy(usableStocks, (stock) => stock.genericFoodId);

  function findAlternative({ productId, genericFoodId }: ShoppingItemRow): ProductSummary | null {
    if (genericFoodId === null) return null;
    const stock = usableStocksByFood
      .get(genericFoodId)
      ?.find((candidate) => candidate.productId !== productId);
    return (stock && summaries.get(stock.productId)) ?? null;
  }

  const items = rows.map((row) => {
    const product = summaries.get(row.productId);
    const { name, category } = row.automaticReason && product ? product : row;
    const expiry = getMostUrgentExpiry(expiriesByProduct.get(row.productId) ?? [], today);
    return {
      ...row,
      name,
      category,
      isChecked: row.isChecked ?? false,
      brand: product?.brand ?? null,
      expiry,
      stockedAlternative: findAlternative(row),
    };
  });
  return items.sort((left, right) => compareTurkishText(left.name, right.name));
}

export const shoppingItemsQuery = defineQuery(
  'shoppingItems',
  [shoppingItems, ...PRODUCT_TABLES, ...STOCK_TABLES],
  listShoppingItems,
);
