import { and, eq } from 'drizzle-orm';
import { groupBy } from '../../domain/collections/group-by';
import { compareTurkishText } from '../../domain/text/compare-text';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { products } from '../schema/products';
import { type ShoppingItemRow, shoppingItems } from '../schema/shopping-items';
import { stockSummaries } from '../schema/stock-projection';
import { STOCK_TABLES } from './packages';
import { getProductSummaries } from './product-summaries';
import { PRODUCT_TABLES, type ProductSummary } from './products';
import { defineQuery } from './storage-query';

export type ShoppingItem = ShoppingItemRow & {
  brand: string | null;
  /** Another product of the same generic food that the home has in stock. */
  stockedAlternative: ProductSummary | null;
};

export function listShoppingItemRows(connection: Connection, homeId: string): ShoppingItemRow[] {
  return connection
    .select()
    .from(shoppingItems)
    .where(and(eq(shoppingItems.homeId, homeId), eq(shoppingItems.isDeleted, false)))
    .all();
}

function groupStockedProducts(connection: Connection, homeId: string, genericFoodIds: string[]) {
  const stockedProducts = connection
    .select({ id: products.id, genericFoodId: products.genericFoodId })
    .from(stockSummaries)
    .innerJoin(products, eq(products.id, stockSummaries.productId))
    .where(
      and(
        eq(stockSummaries.homeId, homeId),
        eq(stockSummaries.status, 'inStock'),
        matchAnyValue(products.genericFoodId, genericFoodIds),
      ),
    )
    .all();
  return groupBy(stockedProducts, (product) => product.genericFoodId);
}

/** Returns the items by name. An automatic item has its product's current name and category. */
export function listShoppingItems(connection: Connection, homeId: string): ShoppingItem[] {
  const rows = listShoppingItemRows(connection, homeId);
  const stockedProducts = groupStockedProducts(
    connection,
    homeId,
    rows.flatMap((row) => row.genericFoodId ?? []),
  );
  const summaries = getProductSummaries(connection, [
    ...rows.map((row) => row.productId),
    ...[...stockedProducts.values()].flat().map(({ id }) => id),
  ]);

  const items = rows.map((row) => {
    const product = summaries.get(row.productId);
    const { name, category } = row.automaticReason && product ? product : row;
    const alternative = stockedProducts.get(row.genericFoodId)?.find(({ id }) => id !== row.productId);
    const stockedAlternative = (alternative && summaries.get(alternative.id)) ?? null;
    return { ...row, name, category, brand: product?.brand ?? null, stockedAlternative };
  });
  return items.sort((left, right) => compareTurkishText(left.name, right.name));
}

export const shoppingItemsQuery = defineQuery(
  'shoppingItems',
  [shoppingItems, ...PRODUCT_TABLES, ...STOCK_TABLES],
  listShoppingItems,
);
