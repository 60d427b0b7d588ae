import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { products } from '../schema/products';
import { type ProductSummary, selectProductSummaries } from './products';

/** Returns the stored products among `productIds`, by id. */
export function getProductSummaries(
  connection: Connection,
  productIds: string[],
): Map<string, ProductSummary> {
  if (productIds.length === 0) return new Map();
  const summaries = selectProductSummaries(connection).where(matchAnyValue(products.id, productIds)).all();
  return new Map(summaries.map((summary) => [summary.id, summary]));
}
