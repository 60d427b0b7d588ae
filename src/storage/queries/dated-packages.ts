import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { type Expiry, listReminderExpiries } from '../../domain/stock/expiry';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { homes } from '../schema/homes';
import { products } from '../schema/products';
import { packageBalances, stockSummaries } from '../schema/stock-projection';
import { type Home, listHomes } from './homes';
import { STOCK_TABLES } from './packages';
import { PRODUCT_TABLES, selectProductSummaries } from './products';
import { defineQuery } from './storage-query';

export type DatedPackage = { id: string; expiry: Expiry; productName: string; home: Home };

function listHomePackages(connection: Connection, home: Home): DatedPackage[] {
  // `crossJoin` fixes SQLite's join order, so that the index skips ended packages.
  const rows = connection
    .select({
      id: packageBalances.packageId,
      productId: packageBalances.productId,
      effectiveExpiry: packageBalances.effectiveExpiry,
    })
    .from(stockSummaries)
    .crossJoin(packageBalances)
    .where(
      and(
        eq(stockSummaries.homeId, home.id),
        eq(packageBalances.homeId, home.id),
        eq(packageBalances.productId, stockSummaries.productId),
        isNull(packageBalances.endedOn),
        isNotNull(packageBalances.effectiveExpiry),
      ),
    )
    .all();
  const productIds = [...new Set(rows.map((row) => row.productId))];
  const summaries = selectProductSummaries(connection).where(matchAnyValue(products.id, productIds)).all();
  const productNames = new Map(summaries.map(({ id, name }) => [id, name]));
  return rows.flatMap(({ id, productId, effectiveExpiry }) => {
    const productName = productNames.get(productId);
    if (!effectiveExpiry || !productName) return [];
    return listReminderExpiries(effectiveExpiry).map((expiry) => ({ id, expiry, productName, home }));
  });
}

/** Returns the active packages that have a date, in all homes, once for each date to announce. */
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
