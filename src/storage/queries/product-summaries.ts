import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { products } from '../schema/products';
import { type ProductSummary, selectProductSummaries } from './products';

/** A summary with its link to the catalogue. */
export type LinkedProductSummary = ProductSummary & { genericFoodId: string | null };

/** Returns the stored products among `productIds`, by id. */
export function getProductSummaries(
  connection: Connection,
  productIds: string[],
): Map<string, LinkedProductSummary> {
  if (productIds.length === 0) return new Map();
  const condition = matchAnyValue(products.id, productIds);
  const links = connection
    .select({ id: products.id, genericFoodId: products.genericFoodId })
    .from(products)
    .where(condition)
    .all();
  const genericFoodIds = new Map(links.map(({ id, genericFoodId }) => [id, genericFoodId]));
  const summaries = selectProductSummaries(connection).where(condition).all();
  return new Map(
    summaries.map((summary) => [
      summary.id,
      { ...summary, genericFoodId: genericFoodIds.get(summary.id) ?? null },
    ]),
  );
}
