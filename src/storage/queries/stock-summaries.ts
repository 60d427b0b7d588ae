import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { sumBy } from '../../domain/collections/sum';
import { aggregateRows } from '../aggregate-rows';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { defineStatement } from '../define-statement';
import { memoizeByObject } from '../memoize-by-object';
import { products } from '../schema/products';
import { stockSummaries } from '../schema/stock-projection';

// A command changes a few stocks, and then several queries read all of them. These functions limit the parsing
// and the forecasts to the stocks that changed.

export type StockSummary = Readonly<typeof stockSummaries.$inferSelect>;

const isInHome = eq(stockSummaries.homeId, sql.placeholder('homeId'));
const isInStock = and(isInHome, eq(stockSummaries.status, 'inStock'));

/** Matches the products whose stock has the placeholder `status` in the home with the placeholder `homeId`. */
export function matchProductStatus(connection: Connection): SQL {
  const productIds = connection
    .select({ id: stockSummaries.productId })
    .from(stockSummaries)
    .where(and(isInHome, eq(stockSummaries.status, sql.placeholder('status'))));
  return inArray(products.id, productIds);
}

const selectChecksumTotal = defineStatement((connection) =>
  connection
    .select({ total: sql<number>`total(${stockSummaries.checksum})` })
    .from(stockSummaries)
    .where(isInStock),
);

const selectChecksums = defineStatement((connection) =>
  connection
    .select({ rows: aggregateRows({ id: stockSummaries.productId, checksum: stockSummaries.checksum }) })
    .from(stockSummaries)
    .where(isInStock),
);

const selectAllSummaries = defineStatement((connection) =>
  connection.select().from(stockSummaries).where(isInStock),
);

const selectSummaries = defineStatement((connection) =>
  connection
    .select()
    .from(stockSummaries)
    .where(and(isInHome, matchAnyValue(stockSummaries.productId, sql.placeholder('productIds')))),
);

/** Holds the most recently read summaries of each home. */
const getSummaryCache = memoizeByObject<Connection, Map<string, readonly StockSummary[]>>(() => new Map());

function refreshSummaries(
  connection: Connection,
  homeId: string,
  cachedSummaries: readonly StockSummary[],
): readonly StockSummary[] {
  const checksumTotal = selectChecksumTotal(connection).get({ homeId })?.total;
  if (checksumTotal === sumBy(cachedSummaries, ({ checksum }) => checksum)) return cachedSummaries;

  const summariesById = new Map(cachedSummaries.map((summary) => [summary.productId, summary]));
  const rows = selectChecksums(connection).get({ homeId })?.rows ?? [];
  const productIds = rows
    .filter(({ id, checksum }) => summariesById.get(id)?.checksum !== checksum)
    .map(({ id }) => id);
  for (const summary of selectSummaries(connection).all({ homeId, productIds })) {
    summariesById.set(summary.productId, summary);
  }
  return rows.flatMap(({ id }) => summariesById.get(id) ?? []);
}

/** Returns the summary of each product that the home has in stock. An unchanged row is the same object again. */
export function listStockSummaries(connection: Connection, homeId: string): readonly StockSummary[] {
  const cache = getSummaryCache(connection);
  const cachedSummaries = cache.get(homeId);
  const summaries = cachedSummaries
    ? refreshSummaries(connection, homeId, cachedSummaries)
    : selectAllSummaries(connection).all({ homeId });
  cache.set(homeId, summaries);
  return summaries;
}

/** Keeps the latest result of the pure function `calculateResult` for each summary. */
export function memoizeBySummary<Options extends (string | number)[], Result>(
  calculateResult: (summary: StockSummary, ...options: Options) => Result,
) {
  const entries = new WeakMap<StockSummary, { options: Options; result: Result }>();
  return (summary: StockSummary, ...options: Options): Result => {
    const entry = entries.get(summary);
    if (entry?.options.every((option, index) => option === options[index])) return entry.result;
    const result = calculateResult(summary, ...options);
    entries.set(summary, { options, result });
    return result;
  };
}
