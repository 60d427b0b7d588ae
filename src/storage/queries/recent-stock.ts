import { and, eq, gte, isNull, type SQL, sql } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { RecentStock } from '../../domain/stock/forecast-stock';
import { getRateWindowStart } from '../../domain/stock/predict-run-out-date';
import type { Connection } from '../connection';
import { packages } from '../schema/stock';
import { packageBalances, stockMovements } from '../schema/stock-projection';

/** Without `productId` the scope is the whole home. */
type StockScope = { homeId: string; productId?: string; today: LocalDate };

function listRecentPackages(connection: Connection, { homeId, productId, today }: StockScope) {
  const selectPackages = (endCondition: SQL) =>
    connection
      .select({
        productId: packageBalances.productId,
        remainingMilli: packageBalances.remainingMilli,
        endedOn: packageBalances.endedOn,
        expiry: packages.expiry,
        purchasedOn: packages.purchasedOn,
      })
      .from(packageBalances)
      .innerJoin(packages, eq(packages.id, packageBalances.packageId))
      .where(
        and(
          eq(packageBalances.homeId, homeId),
          productId ? eq(packageBalances.productId, productId) : undefined,
          endCondition,
        ),
      );
  return selectPackages(isNull(packageBalances.endedOn))
    .unionAll(selectPackages(gte(packageBalances.endedOn, getRateWindowStart(today))))
    .all();
}

function listRecentConsumption(connection: Connection, { homeId, productId, today }: StockScope) {
  return connection
    .select({
      productId: stockMovements.productId,
      date: stockMovements.date,
      amountMilli: sql<number>`sum(${stockMovements.amountMilli})`,
    })
    .from(stockMovements)
    .where(
      and(
        eq(stockMovements.homeId, homeId),
        productId ? eq(stockMovements.productId, productId) : undefined,
        eq(stockMovements.kind, 'consumed'),
        gte(stockMovements.date, getRateWindowStart(today)),
      ),
    )
    .groupBy(stockMovements.date, stockMovements.productId, stockMovements.actionId)
    .all();
}

/** Returns the input of the forecast by product id. */
export function getRecentStocks(connection: Connection, scope: StockScope): Map<string, RecentStock> {
  const stocks = new Map<string, RecentStock>();
  for (const recentPackage of listRecentPackages(connection, scope)) {
    const stock = stocks.get(recentPackage.productId) ?? { packages: [], events: [] };
    stock.packages.push(recentPackage);
    stocks.set(recentPackage.productId, stock);
  }
  for (const event of listRecentConsumption(connection, scope))
    stocks.get(event.productId)?.events.push(event);
  return stocks;
}
