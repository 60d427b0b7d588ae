import { and, between, desc, eq, inArray } from 'drizzle-orm';
import { addDays, type LocalDate } from '../../domain/calendar/local-date';
import type { TripPackage } from '../../domain/stocking/match-trip-packages';
import type { Connection } from '../connection';
import { packages } from '../schema/stock';
import { packageBalances } from '../schema/stock-projection';
import { packageSources } from '../schema/stocking';
import { getStockingProducts } from './stocking-products';

/** Only this many of the latest packages are read, so that the cost does not grow with history. */
const RECENT_PACKAGE_COUNT = 1000;

export type Trip = { homeId: string; purchasedOn: LocalDate; today: LocalDate };

/**
 * Returns the packages bought on `purchasedOn`. A package that was entered today can be one day off, because
 * yesterday's receipt has yesterday's date and a scan has today's.
 */
export function listTripPackages(
  connection: Connection,
  { homeId, purchasedOn, today }: Trip,
): TripPackage[] {
  // Package ids sort by creation.
  const recentPackageIds = connection
    .select({ id: packages.id })
    .from(packages)
    .orderBy(desc(packages.id))
    .limit(RECENT_PACKAGE_COUNT);
  const rows = connection
    .select({
      id: packages.id,
      productId: packages.productId,
      size: { amountMilli: packages.initialMilli, unit: packages.unit },
      remainingMilli: packageBalances.remainingMilli,
      expiry: packages.expiry,
      priceKurus: packages.priceKurus,
      purchasedOn: packages.purchasedOn,
      sources: packageSources.sources,
      reportedOn: packageSources.reportedOn,
    })
    .from(packages)
    .innerJoin(packageBalances, eq(packageBalances.packageId, packages.id))
    .leftJoin(packageSources, and(eq(packageSources.id, packages.id), eq(packageSources.isDeleted, false)))
    .where(
      and(
        inArray(packages.id, recentPackageIds),
        eq(packages.homeId, homeId),
        between(packages.purchasedOn, addDays(purchasedOn, -1), addDays(purchasedOn, 1)),
      ),
    )
    .orderBy(packages.id)
    .all()
    .filter((row) => row.purchasedOn === purchasedOn || (row.reportedOn ?? row.purchasedOn) === today);

  const productsById = getStockingProducts(connection, [...new Set(rows.map((row) => row.productId))]);
  return rows.flatMap((row) => {
    const product = productsById.get(row.productId);
    return product ? { ...row, product, sources: row.sources ?? ['manual' as const] } : [];
  });
}
