import { and, eq, isNotNull } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { sumBy } from '../../domain/collections/sum';
import type { Connection } from '../connection';
import { countRows } from '../count-rows';
import { expenses } from '../schema/expenses';
import { matchUndeleted, type MergeableTable } from '../schema/mergeable-columns';
import { shoppingItems } from '../schema/shopping-items';
import { stockSummaries } from '../schema/stock-projection';
import { USER_TABLES } from '../transfer/table-registry';
import { type Home, listHomes } from './homes';
import { listStockSummaries } from './stock-summaries';

/** Returns what deleting the home would remove. Stock events are not counted, because that reads all of them. */
export function getHomeContents(connection: Connection, homeId: string) {
  const countHomeRows = (table: MergeableTable & { homeId: SQLiteColumn }) =>
    countRows(connection, table, and(eq(table.homeId, homeId), matchUndeleted(table)));
  const movedStocks = connection
    .select({ status: stockSummaries.status })
    .from(stockSummaries)
    .where(and(eq(stockSummaries.homeId, homeId), isNotNull(stockSummaries.lastMovedOn)))
    .limit(1)
    .all();
  return {
    packageCount: sumBy(
      listStockSummaries(connection, homeId),
      ({ recentStock }) => recentStock.packages.filter(({ endedOn }) => endedOn === null).length,
    ),
    hasStockEvents: movedStocks.length > 0,
    shoppingItemCount: countHomeRows(shoppingItems),
    expenseCount: countHomeRows(expenses),
  };
}

/** Returns the only home when nothing was ever written to it, as after onboarding. */
export function findUnusedHome(connection: Connection): Home | null {
  const [home, ...otherHomes] = listHomes(connection);
  if (!home || otherHomes.length > 0) return null;
  const hasRows = USER_TABLES.some(
    ({ table, scope, columns }) =>
      scope !== 'personal' &&
      columns.homeId &&
      connection.select({ id: table.id }).from(table).where(eq(columns.homeId, home.id)).limit(1).get() !==
        undefined,
  );
  return hasRows ? null : home;
}
