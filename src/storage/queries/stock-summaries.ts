import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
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

const selectChecksums = defineStatement((connection) =>
  connection
    .select({ json: sql<string>`json_group_object(${stockSummaries.productId}, ${stockSummaries.checksum})` })
    .from(stockSummaries)
    .where(isInStock),
);

const selectSummaries = defineStatement((connection) =>
  connection
    .select()
    .from(stockSummaries)
    .where(and(isInHome, matchAnyValue(stockSummaries.productId, sql.placeholder('productIds')))),
);

type SummaryList = { checksumsJson: string; summaries: readonly StockSummary[] };

/** Holds the most recently read list of each home. */
const getSummaryCache = memoizeByObject<Connection, Map<string, SummaryList>>(() => new Map());

/** Reads the rows of `checksums`, by product id, that `cachedSummaries` lacks or has in another version. */
function refreshSummaries(
  connection: Connection,
  homeId: string,
  checksums: Record<string, number>,
  cachedSummaries: readonly StockSummary[],
): StockSummary[] {
  const summariesById = new Map(cachedSummaries.map((summary) => [summary.productId, summary]));
  const allProductIds = Object.keys(checksums);
  const productIds = allProductIds.filter((id) => summariesById.get(id)?.checksum !== checksums[id]);
  for (const summary of selectSummaries(connection).all({ homeId, productIds })) {
    summariesById.set(summary.productId, summary);
  }
  return allProductIds.flatMap((id) => summariesById.get(id) ?? []);
}

/** Returns the summary of each product that the home has in stock. An unchanged row is the same object again. */
export function listStockSummaries(connection: Connection, homeId: string): readonly StockSummary[] {
  const cache = getSummaryCache(connection);
  const cachedList = cache.get(homeId);
  const checksumsJson = selectChecksums(connection).get({ homeId })?.json ?? '{}';
  if (checksumsJson === cachedList?.checksumsJson) return cachedList.summaries;

  const summaries = refreshSummaries(
    connection,
    homeId,
    JSON.parse(checksumsJson),
    cachedList?.summaries ?? [],
  );
  cache.set(homeId, { checksumsJson, summaries });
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
