import { and, eq, isNull } from 'drizzle-orm';
import type { Expiry } from '../../domain/stock/expiry';
import type { Connection } from '../connection';
import { homes } from '../schema/homes';
import { packages } from '../schema/stock';
import { packageBalances, stockSummaries } from '../schema/stock-projection';
import { type Home, listHomes } from './homes';
import { STOCK_TABLES } from './packages';
import { getProductSummaries } from './product-summaries';
import { PRODUCT_TABLES } from './products';
import { defineQuery } from './storage-query';

export type DatedPackage = { id: string; expiry: Expiry; productName: string; home: Home };

function listHomePackages(connection: Connection, home: Home): DatedPackage[] {
  // `crossJoin` fixes SQLite's join order, so that the index skips ended packages.
  const rows = connection
    .select({ id: packages.id, productId: packages.productId, expiry: packages.expiry })
    .from(stockSummaries)
    .crossJoin(packageBalances)
    .crossJoin(packages)
    .where(
      and(
        eq(stockSummaries.homeId, home.id),
        eq(packageBalances.homeId, home.id),
        eq(packageBalances.productId, stockSummaries.productId),
        isNull(packageBalances.endedOn),
        eq(packages.id, packageBalances.packageId),
      ),
    )
    .all();
  const summaries = getProductSummaries(
    connection,
    rows.map((row) => row.productId),
  );
  return rows.flatMap(({ id, productId, expiry }) => {
    const product = summaries.get(productId);
    return expiry && product ? { id, expiry, productName: product.name, home } : [];
  });
}

/** Returns the active packages that have a date, in all homes. */
export function listDatedPackages(connection: Connection): { packages: DatedPackage[]; homeCount: number } {
  const allHomes = listHomes(connection);
  return {
    packages: allHomes.flatMap((home) => listHomePackages(connection, home)),
    homeCount: allHomes.length,
  };
}

export const datedPackagesQuery = defineQuery(
  'datedPackages',
  [homes, ...PRODUCT_TABLES, ...STOCK_TABLES],
  listDatedPackages,
);
