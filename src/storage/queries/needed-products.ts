import { and, eq, gt, gte, isNotNull, isNull, lte, notExists, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { addDays, type LocalDate } from '../../domain/calendar/local-date';
import type { AutomaticReason } from '../../domain/shopping/shopping-item';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { defineStatement } from '../define-statement';
import { matchUndeleted } from '../schema/mergeable-columns';
import { shoppingItems } from '../schema/shopping-items';
import { packages } from '../schema/stock';
import { packageBalances, stockSummaries } from '../schema/stock-projection';
import type { StockKey } from '../stock-key';
import { getProductSummaries, type LinkedProductSummary } from './product-summaries';
import { getSettings } from './settings';

export type NeededProduct = LinkedProductSummary & { reason: AutomaticReason };

function matchSummary(table: Record<keyof StockKey, SQLiteColumn>) {
  return and(eq(table.homeId, stockSummaries.homeId), eq(table.productId, stockSummaries.productId));
}

function selectFreshPackages(connection: Connection) {
  const { effectiveExpiry } = packageBalances;
  const expiryDate = sql`json_extract(${effectiveExpiry}, '$.date')`;
  const purchasedOn = connection
    .select({ date: packages.purchasedOn })
    .from(packages)
    .where(eq(packages.id, packageBalances.packageId));
  // Minced meat is within `reminderDays` of its estimate when it is bought. It counts as fresh until its last day.
  const hasShortEstimate = and(
    eq(sql`json_extract(${effectiveExpiry}, '$.kind')`, 'estimated'),
    lte(expiryDate, sql`date(${purchasedOn}, ${sql.placeholder('reminderModifier')})`),
  );
  return connection
    .select({ id: packageBalances.packageId })
    .from(packageBalances)
    .where(
      and(
        matchSummary(packageBalances),
        isNull(packageBalances.endedOn),
        or(
          isNull(effectiveExpiry),
          gt(expiryDate, sql.placeholder('lastExpiringDate')),
          and(hasShortEstimate, gt(expiryDate, sql.placeholder('today'))),
        ),
      ),
    );
}

function selectActiveDismissals(connection: Connection) {
  const laterPackages = connection
    .select({ id: packages.id })
    .from(packages)
    .where(
      and(
        matchSummary(packages),
        gte(packages.createdTimestamp, shoppingItems.dismissedTimestamp),
        matchUndeleted(packages),
      ),
    );
  return connection
    .select({ id: shoppingItems.id })
    .from(shoppingItems)
    .where(
      and(matchSummary(shoppingItems), isNotNull(shoppingItems.dismissedTimestamp), notExists(laterPackages)),
    );
}

function defineNeededStockSelect(productCondition?: SQL) {
  return defineStatement((connection) =>
    connection
      .select({ id: stockSummaries.productId, status: stockSummaries.status })
      .from(stockSummaries)
      .where(
        and(
          eq(stockSummaries.homeId, sql.placeholder('homeId')),
          productCondition,
          notExists(selectFreshPackages(connection)),
          notExists(selectActiveDismissals(connection)),
        ),
      )
      .orderBy(stockSummaries.productId),
  );
}

const selectNeededHomeStocks = defineNeededStockSelect();
const selectNeededProductStocks = defineNeededStockSelect(
  matchAnyValue(stockSummaries.productId, sql.placeholder('productIds')),
);

/**
 * Returns the products that have no fresh package, except those dismissed since they were last stocked.
 * Without `productIds` the scope is the whole home.
 */
export function listNeededProducts(
  connection: Connection,
  { homeId, productIds, today }: { homeId: string; productIds?: string[]; today: LocalDate },
): NeededProduct[] {
  const { reminderDays } = getSettings(connection);
  const selectStocks = productIds ? selectNeededProductStocks : selectNeededHomeStocks;
  const stocks = selectStocks(connection).all({
    homeId,
    productIds,
    today,
    lastExpiringDate: addDays(today, reminderDays),
    reminderModifier: `+${reminderDays} days`,
  });

  const summaries = getProductSummaries(
    connection,
    stocks.map(({ id }) => id),
  );
  return stocks.flatMap(({ id, status }) => {
    const summary = summaries.get(id);
    return summary ? { ...summary, reason: status === 'usedUp' ? 'usedUp' : 'expiring' } : [];
  });
}
