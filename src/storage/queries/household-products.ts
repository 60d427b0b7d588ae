import { and, eq, exists, sql } from 'drizzle-orm';
import type { Connection } from '../connection';
import { products } from '../schema/products';
import { packages } from '../schema/stock';
import { packageBalances } from '../schema/stock-projection';
import { defineProductList, PRODUCT_TABLES, type ProductSummary, SUMMARY_FIELDS } from './products';
import { defineQuery } from './storage-query';

const listProductsWithBalances = defineProductList(SUMMARY_FIELDS, (connection) =>
  exists(
    connection
      .select({ productId: packageBalances.productId })
      .from(packageBalances)
      .where(
        and(
          eq(packageBalances.homeId, sql.placeholder('homeId')),
          eq(packageBalances.productId, products.id),
        ),
      ),
  ),
);

/** Returns the products that the home has ever stocked. */
function listHouseholdProducts(connection: Connection, homeId: string): ProductSummary[] {
  return [...listProductsWithBalances(connection, { homeId })];
}

export const householdProductsQuery = defineQuery(
  'householdProducts',
  [...PRODUCT_TABLES, packages],
  listHouseholdProducts,
);
