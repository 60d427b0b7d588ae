import { and, desc, eq, gte, isNull, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { LocalDate } from '../../domain/calendar/local-date';
import { groupBy } from '../../domain/collections/group-by';
import { getRateWindowStart } from '../../domain/stock/predict-run-out-date';
import { MAX_PURCHASE_COUNT } from '../../domain/stock/purchase-cycle';
import { compareCodeUnits } from '../../domain/text/compare-text';
import { insertInBatches } from '../bulk-statements';
import type { Connection } from '../connection';
import { defineRowList } from '../define-row-list';
import { createLiteralLimit, defineStatement } from '../define-statement';
import { matchUndeleted } from '../schema/mergeable-columns';
import { packages } from '../schema/stock';
import { packageBalances, stockMovements, stockSummaries } from '../schema/stock-projection';
import { matchStockKeys, type StockKey, type StockKeys } from '../stock-key';
import { summarizeStock } from './summarize-stock';

// The placeholder `windowStarts` is a JSON object with a key for each product id. Its value is the first day of the
// product's rate window, or `null`. The statements join it as the table `stock`.
const STOCKS = sql`json_each(${sql.placeholder('windowStarts')}) as stock`;
const PRODUCT_ID = sql<string>`stock.key`;
const WINDOW_START = sql`stock.value`;

function matchStock(table: Record<keyof StockKey, SQLiteColumn>): SQL | undefined {
  return and(eq(table.homeId, sql.placeholder('homeId')), eq(table.productId, PRODUCT_ID));
}

const latestMovementDate = new QueryBuilder()
  .select({ date: stockMovements.date })
  .from(stockMovements)
  .where(matchStock(stockMovements))
  .orderBy(desc(stockMovements.eventTimestamp))
  .limit(createLiteralLimit(1));

const latestPurchaseDates = new QueryBuilder()
  .selectDistinct({ purchasedOn: packages.purchasedOn })
  .from(packages)
  .where(and(matchStock(packages), matchUndeleted(packages)))
  .orderBy(desc(packages.purchasedOn))
  .limit(createLiteralLimit(MAX_PURCHASE_COUNT));

const listHistories = defineRowList(
  STOCKS,
  {
    productId: PRODUCT_ID,
    lastMovedOn: sql<LocalDate | null>`${latestMovementDate}`,
    purchaseDates: sql<
      LocalDate[]
    >`json((select json_group_array(purchased_on) from ${latestPurchaseDates}))`,
  },
  undefined,
);

function defineBalanceList(endCondition: SQL) {
  const { id, productId, createdTimestamp, purchasedOn, placement, opening } = packages;
  const { remainingMilli, effectiveExpiry, endedOn } = packageBalances;
  return defineRowList(
    sql`${STOCKS} cross join ${packageBalances} cross join ${packages}`,
    {
      id,
      productId,
      createdTimestamp,
      purchasedOn,
      placement,
      opening,
      remainingMilli,
      effectiveExpiry,
      endedOn,
    },
    and(matchStock(packageBalances), endCondition, eq(id, packageBalances.packageId)),
  );
}

const listActiveBalances = defineBalanceList(isNull(packageBalances.endedOn));

const listEndedBalances = defineBalanceList(gte(packageBalances.endedOn, WINDOW_START));

const listMovements = defineRowList(
  sql`${STOCKS} cross join ${stockMovements}`,
  {
    productId: stockMovements.productId,
    actionId: stockMovements.actionId,
    kind: stockMovements.kind,
    date: stockMovements.date,
    amountMilli: stockMovements.amountMilli,
    previousKnownOn: stockMovements.previousKnownOn,
  },
  and(matchStock(stockMovements), gte(stockMovements.date, WINDOW_START)),
);

const deleteSummaries = defineStatement((connection) =>
  connection.delete(stockSummaries).where(matchStockKeys(stockSummaries)),
);

function createScope(homeId: string, windowStarts: [productId: string, startDate: LocalDate | null][]) {
  return { homeId, windowStarts: JSON.stringify(Object.fromEntries(windowStarts)) };
}

/** Rewrites the stocks' summaries. It reads only the rate window that ends with each stock's latest movement. */
export function updateStockSummaries(transaction: Connection, { homeId, productIds }: StockKeys): void {
  const histories = listHistories(
    transaction,
    createScope(
      homeId,
      productIds.map((productId) => [productId, null]),
    ),
  );
  const scope = createScope(
    homeId,
    histories.map(({ productId, lastMovedOn }) => [
      productId,
      lastMovedOn && getRateWindowStart(lastMovedOn),
    ]),
  );
  const balances = [...listEndedBalances(transaction, scope), ...listActiveBalances(transaction, scope)].sort(
    (left, right) => compareCodeUnits(left.createdTimestamp, right.createdTimestamp),
  );
  const balancesByProduct = groupBy(balances, (row) => row.productId);
  const movementsByProduct = groupBy(listMovements(transaction, scope), (row) => row.productId);

  const summaries = histories.flatMap(({ productId, ...history }) => {
    const summary = summarizeStock({
      ...history,
      balances: balancesByProduct.get(productId) ?? [],
      movements: movementsByProduct.get(productId) ?? [],
    });
    return summary ? { homeId, productId, ...summary } : [];
  });
  deleteSummaries(transaction).run({ homeId, productIds });
  insertInBatches(transaction, stockSummaries, summaries);
}
