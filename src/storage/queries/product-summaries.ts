import type { Connection } from '../connection';
import { listLinkedSummaries, type ProductSummary } from './products';

/** A summary with its link to the catalogue. */
export type LinkedProductSummary = ProductSummary & { genericFoodId: string | null };

/** Returns the stored products among `productIds`, by id. */
export function getProductSummaries(
  connection: Connection,
  productIds: string[],
): Map<string, LinkedProductSummary> {
  if (productIds.length === 0) return new Map();
  return new Map(listLinkedSummaries(connection, { productIds }).map((summary) => [summary.id, summary]));
}
