import { and, eq, isNull } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { Expiry } from '../../domain/stock/expiry';
import { compareConsumptionOrder, type PackageStock } from '../../domain/stock/package-order';
import type { PackageStorage } from '../../domain/stock/package-storage';
import type { Connection } from '../connection';
import { defineStatement } from '../define-statement';
import { packages, stockEvents } from '../schema/stock';
import { packageBalances } from '../schema/stock-projection';
import { matchStockKey, STOCK_KEY_PLACEHOLDERS, type StockKey } from '../stock-key';

export const STOCK_TABLES = [packages, stockEvents];

/** `expiry` is the date in effect, and `enteredExpiry` the one that the package was stocked or edited with. */
export type Package = PackageStock &
  PackageStorage &
  StockKey & { enteredExpiry: Expiry | null; priceKurus: number | null; purchasedOn: LocalDate };

function selectPackages(connection: Connection) {
  return connection
    .select({
      id: packages.id,
      homeId: packages.homeId,
      productId: packages.productId,
      initialMilli: packages.initialMilli,
      remainingMilli: packageBalances.remainingMilli,
      expiry: packageBalances.effectiveExpiry,
      enteredExpiry: packages.expiry,
      priceKurus: packages.priceKurus,
      purchasedOn: packages.purchasedOn,
      placement: packages.placement,
      opening: packages.opening,
      freezing: packages.freezing,
      thawing: packages.thawing,
    })
    .from(packageBalances)
    .innerJoin(packages, eq(packages.id, packageBalances.packageId));
}

const selectActivePackages = defineStatement((connection) =>
  selectPackages(connection).where(
    and(matchStockKey(packageBalances, STOCK_KEY_PLACEHOLDERS), isNull(packageBalances.endedOn)),
  ),
);

/** In consumption order. */
export function listActivePackages(connection: Connection, key: StockKey): Package[] {
  return selectActivePackages(connection).all(key).sort(compareConsumptionOrder);
}

export function findPackage(connection: Connection, packageId: string): Package | null {
  return selectPackages(connection).where(eq(packageBalances.packageId, packageId)).all()[0] ?? null;
}
