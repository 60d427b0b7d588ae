import { and, eq } from 'drizzle-orm';
import { groupBy } from '../../domain/collections/group-by';
import { compareCodeUnits } from '../../domain/text/compare-text';
import { processInBatches, splitIntoBatches } from '../../domain/transfer/process-in-batches';
import { type ReportProgress, scaleProgress } from '../../domain/transfer/progress';
import { insertInBatches, matchAnyValue, selectBatch } from '../bulk-statements';
import type { Connection } from '../connection';
import { matchUndeleted } from '../schema/mergeable-columns';
import { packages, stockEvents } from '../schema/stock';
import { packageBalances, stockMovements, stockSummaries } from '../schema/stock-projection';
import { insertProjectedStocks } from './insert-projected-stocks';
import { projectStockEvents } from './project-stock-events';
import { summarizeStock } from './summarize-stock';

const PRODUCTS_PER_BATCH = 10;

/** Returns the ids of the products to project again. */
function clearProjection(transaction: Connection, homeId: string): string[] {
  for (const table of [stockMovements, packageBalances, stockSummaries]) {
    transaction.delete(table).where(eq(table.homeId, homeId)).run();
  }
  return transaction
    .selectDistinct({ productId: packages.productId })
    .from(packages)
    .where(eq(packages.homeId, homeId))
    .all()
    .map(({ productId }) => productId);
}

function projectProducts(transaction: Connection, homeId: string, productIds: string[]): void {
  const matchProducts = (table: typeof packages | typeof stockEvents) =>
    and(eq(table.homeId, homeId), matchAnyValue(table.productId, productIds), matchUndeleted(table));
  const eventsByProduct = groupBy(
    selectBatch(transaction, stockEvents, matchProducts(stockEvents)),
    (row) => row.productId,
  );
  const allPackages = selectBatch(transaction, packages, matchProducts(packages)).sort((left, right) =>
    compareCodeUnits(left.createdTimestamp, right.createdTimestamp),
  );

  const stocks = [...groupBy(allPackages, (row) => row.productId)].map(([productId, packageRows]) => {
    const { movements, balances } = projectStockEvents(packageRows, eventsByProduct.get(productId) ?? []);
    const summary = summarizeStock({
      balances,
      movements,
      lastMovedOn: movements.at(-1)?.date ?? null,
      purchaseDates: packageRows.map(({ purchasedOn }) => purchasedOn),
    });
    return { movements, balances, summaries: summary ? [{ homeId, productId, ...summary }] : [] };
  });
  insertProjectedStocks(transaction, stocks);
  insertInBatches(
    transaction,
    stockSummaries,
    stocks.flatMap((stock) => stock.summaries),
  );
}

/** Replays a home's whole event log. Call it after writing packages or events outside `runCommand`. */
export function rebuildStockProjection(transaction: Connection, homeId: string): void {
  for (const productIds of splitIntoBatches(clearProjection(transaction, homeId), PRODUCTS_PER_BATCH)) {
    projectProducts(transaction, homeId, productIds);
  }
}

/** Like `rebuildStockProjection`, inside a long transaction. */
export async function rebuildStockProjectionsInSteps(
  transaction: Connection,
  homeIds: string[],
  reportProgress: ReportProgress,
): Promise<void> {
  for (const [index, homeId] of homeIds.entries()) {
    await processInBatches(
      clearProjection(transaction, homeId),
      PRODUCTS_PER_BATCH,
      scaleProgress(reportProgress, index / homeIds.length, (index + 1) / homeIds.length),
      (productIds) => projectProducts(transaction, homeId, productIds),
    );
  }
}
