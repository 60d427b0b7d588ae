import { type Expiry, listReminderExpiries } from '../../domain/stock/expiry';
import type { Connection } from '../connection';
import { homes } from '../schema/homes';
import { type Home, listHomes } from './homes';
import { STOCK_TABLES } from './packages';
import { defineProductList, PRODUCT_TABLES, SUMMARY_FIELDS } from './products';
import { listStockSummaries, matchProductStatus, memoizeBySummary } from './stock-summaries';
import { defineQuery } from './storage-query';

export type DatedPackage = { id: string; expiry: Expiry; productName: string; home: Home };

const listProductNames = defineProductList(
  { id: SUMMARY_FIELDS.id, name: SUMMARY_FIELDS.name },
  matchProductStatus,
);

const listStockPackages = memoizeBySummary(
  ({ homeId, recentStock }, productName: string, homeName: string) => {
    const home = { id: homeId, name: homeName };
    return recentStock.packages.flatMap(({ id, expiry: effectiveExpiry, endedOn }) => {
      if (effectiveExpiry === null || endedOn !== null) return [];
      return listReminderExpiries(effectiveExpiry).map((expiry) => ({ id, expiry, productName, home }));
    });
  },
);

function listHomePackages(connection: Connection, home: Home): DatedPackage[] {
  const rows = listProductNames(connection, { homeId: home.id, status: 'inStock' });
  const productNames = new Map(rows.map(({ id, name }) => [id, name]));
  return listStockSummaries(connection, home.id).flatMap((summary) => {
    const productName = productNames.get(summary.productId);
    return productName ? listStockPackages(summary, productName, home.name) : [];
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
