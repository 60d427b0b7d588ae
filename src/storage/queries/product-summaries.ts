import { sql } from 'drizzle-orm';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { products } from '../schema/products';
import { defineProductList, type ProductSummary, SUMMARY_FIELDS } from './products';

/** A summary with its link to the catalogue. */
export type LinkedProductSummary = ProductSummary & { genericFoodId: string | null };

const listLinkedSummaries = defineProductList(
  { ...SUMMARY_FIELDS, genericFoodId: products.genericFoodId },
  () => matchAnyValue(products.id, sql.placeholder('productIds')),
);

/** Returns the stored products among `productIds`, by id. */
export function getProductSummaries(
  connection: Connection,
  productIds: string[],
): Map<string, LinkedProductSummary> {
  if (productIds.length === 0) return new Map();
  return new Map(listLinkedSummaries(connection, { productIds }).map((summary) => [summary.id, summary]));
}
