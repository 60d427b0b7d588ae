import { and, eq, isNull } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Connection } from '../connection';
import { countRows } from '../count-rows';
import { expenses } from '../schema/expenses';
import { matchUndeleted, type MergeableTable } from '../schema/mergeable-columns';
import { shoppingItems } from '../schema/shopping-items';
import { stockEvents } from '../schema/stock';
import { packageBalances } from '../schema/stock-projection';
import { USER_TABLES } from '../transfer/table-registry';
import { type Home, listHomes } from './homes';

/** Counts what deleting the home would remove. */
export function countHomeContents(connection: Connection, homeId: string) {
  const countHomeRows = (table: MergeableTable & { homeId: SQLiteColumn }) =>
    countRows(connection, table, and(eq(table.homeId, homeId), matchUndeleted(table)));
  const isActivePackage = and(eq(packageBalances.homeId, homeId), isNull(packageBalances.endedOn));
  return {
    packageCount: countRows(connection, packageBalances, isActivePackage),
    stockEventCount: countHomeRows(stockEvents),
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
