import { and, eq, exists } from 'drizzle-orm';
import type { Connection } from '../connection';
import { products } from '../schema/products';
import { packages } from '../schema/stock';
import { packageBalances } from '../schema/stock-projection';
import { PRODUCT_TABLES, type ProductSummary, selectProductSummaries } from './products';
import { defineQuery } from './storage-query';

/** Returns the products that the home has ever stocked. */
function listHouseholdProducts(connection: Connection, homeId: string): ProductSummary[] {
  const balances = connection
    .select({ productId: packageBalances.productId })
    .from(packageBalances)
    .where(and(eq(packageBalances.homeId, homeId), eq(packageBalances.productId, products.id)));
  return selectProductSummaries(connection).where(exists(balances)).all();
}

export const householdProductsQuery = defineQuery(
  'householdProducts',
  [...PRODUCT_TABLES, packages],
  listHouseholdProducts,
);
