import { and, eq } from 'drizzle-orm';
import { MIN_TIMESTAMP } from '../../domain/sync/hybrid-timestamp';
import type { Connection } from '../connection';
import { listStockEventsSince } from '../queries/stock-events';
import { packages } from '../schema/stock';
import { packageBalances, stockMovements, stockSummaries } from '../schema/stock-projection';
import { matchStockKey } from '../stock-key';
import { projectStockEvents } from './project-stock-events';
import { updateStockSummary } from './update-stock-summary';

/** Replays a home's whole event log. Call it after writing packages or events outside `runCommand`. */
export function rebuildStockProjection(transaction: Connection, homeId: string): void {
  for (const table of [stockMovements, packageBalances, stockSummaries]) {
    transaction.delete(table).where(eq(table.homeId, homeId)).run();
  }

  const stockedProducts = transaction
    .selectDistinct({ productId: packages.productId })
    .from(packages)
    .where(eq(packages.homeId, homeId))
    .all();
  for (const { productId } of stockedProducts) {
    const key = { homeId, productId };
    const packageRows = transaction
      .select()
      .from(packages)
      .where(and(matchStockKey(packages, key), eq(packages.isDeleted, false)))
      .all();
    projectStockEvents(transaction, packageRows, listStockEventsSince(transaction, key, MIN_TIMESTAMP));
    updateStockSummary(transaction, key);
  }
}
