import { and, between, desc, eq, inArray, notLike, sql } from 'drizzle-orm';
import { addDays, type LocalDate } from '../../domain/calendar/local-date';
import type { TripPackage } from '../../domain/stocking/match-trip-packages';
import type { StockingSource } from '../../domain/stocking/stocking-draft';
import { compareCodeUnits } from '../../domain/text/compare-text';
import { aggregateRows } from '../aggregate-rows';
import type { Connection } from '../connection';
import { createLiteralLimit, defineStatement } from '../define-statement';
import { matchUndeleted } from '../schema/mergeable-columns';
import { packages } from '../schema/stock';
import { packageBalances } from '../schema/stock-projection';
import { packageSources } from '../schema/stocking';
import { getStockingProducts } from './stocking-products';

/** Only this many of the latest packages are read, so that the cost does not grow with history. */
const RECENT_PACKAGE_COUNT = 1000;

export type Trip = { homeId: string; purchasedOn: LocalDate; today: LocalDate };

const selectTripRows = defineStatement((connection) => {
  // Package ids sort by creation.
  const recentPackageIds = connection
    .select({ id: packages.id })
    .from(packages)
    .orderBy(desc(packages.id))
    .limit(createLiteralLimit(RECENT_PACKAGE_COUNT));
  const sources = sql`coalesce(${packageSources.sources}, '["manual"]')`;
  const rows = aggregateRows({
    id: packages.id,
    productId: packages.productId,
    initialMilli: packages.initialMilli,
    unit: packages.unit,
    remainingMilli: packageBalances.remainingMilli,
    expiry: packages.expiry,
    priceKurus: packages.priceKurus,
    purchasedOn: packages.purchasedOn,
    sources: sql<StockingSource[]>`json(${sources})`,
    reportedOn: packageSources.reportedOn,
  });
  return connection
    .select({ rows })
    .from(packages)
    .leftJoin(packageSources, and(eq(packageSources.id, packages.id), matchUndeleted(packageSources)))
    .innerJoin(packageBalances, eq(packageBalances.packageId, packages.id))
    .where(
      and(
        inArray(packages.id, recentPackageIds),
        eq(packages.homeId, sql.placeholder('homeId')),
        between(packages.purchasedOn, sql.placeholder('startDate'), sql.placeholder('endDate')),
        notLike(sources, sql.placeholder('sourcePattern')),
      ),
    );
});

/**
 * Returns the packages bought on `purchasedOn` that `source` has not reported. A package that was entered today
 * can be one day off, because yesterday's receipt has yesterday's date and a scan has today's.
 */
export function listTripPackages(
  connection: Connection,
  { homeId, purchasedOn, today }: Trip,
  source: StockingSource,
): TripPackage[] {
  const result = selectTripRows(connection).get({
    homeId,
    startDate: addDays(purchasedOn, -1),
    endDate: addDays(purchasedOn, 1),
    sourcePattern: `%"${source}"%`,
  });
  const rows = [...(result?.rows ?? [])]
    .sort((left, right) => compareCodeUnits(left.id, right.id))
    .filter((row) => row.purchasedOn === purchasedOn || (row.reportedOn ?? row.purchasedOn) === today);

  const productsById = getStockingProducts(connection, [...new Set(rows.map((row) => row.productId))]);
  return rows.flatMap(({ initialMilli, unit, ...row }) => {
    const product = productsById.get(row.productId);
    return product ? { ...row, product, size: { amountMilli: initialMilli, unit } } : [];
  });
}
