import { and, gt, lt, or } from 'drizzle-orm';
import { groupBy } from '../../domain/collections/group-by';
import { type Unit, UNITS } from '../../domain/quantity/quantity';
import { mergeRows, omitFields } from '../../domain/sync/merge-rows';
import { upsertBatch } from '../bulk-statements';
import type { Connection } from '../connection';
import { defineStatement } from '../define-statement';
import { updateCalculatedNutriScore } from '../projection/calculated-nutri-score';
import { PRODUCT_TABLES } from '../queries/products';
import { products } from '../schema/products';
import { excludeFromUndo, findRow, updateRow, type WriteContext } from '../write-rows';
import { getRowsById } from './get-rows-by-id';

// A unit variant, `<unit>:<product id>`, is the same food as its base product, stocked in another unit.

const UNIT_PREFIX_PATTERN = new RegExp(`^(?:(?:${UNITS.join('|')}):)+`);

const UNIT_DEPENDENT_FIELDS = ['unit', 'lastPackageSize', 'calculatedNutriScore'];

function getBaseProductId(productId: string): string {
  return productId.replace(UNIT_PREFIX_PATTERN, '');
}

const selectVariants = defineStatement((connection) => {
  // `;` follows `:` in ASCII. Unlike `like`, a range uses the id index.
  const ranges = UNITS.map((unit) => and(gt(products.id, `${unit}:`), lt(products.id, `${unit};`)));
  return connection
    .select({ id: products.id })
    .from(products)
    .where(or(...ranges));
});

function listVariantIds(connection: Connection): string[] {
  return selectVariants(connection)
    .all()
    .map(({ id }) => id);
}

/** Returns the ids of the product's base and of all its variants. */
export function listUnitProductIds(connection: Connection, productId: string): string[] {
  const baseId = getBaseProductId(productId);
  return [baseId, ...listVariantIds(connection).filter((id) => getBaseProductId(id) === baseId)];
}

/**
 * Gives all of `productIds` the latest write to each field that any of them has. The writes keep their
 * timestamps, so that a copied value never overrides a correction that arrives later.
 */
function mergeProducts(context: WriteContext, productIds: string[]): void {
  for (const table of PRODUCT_TABLES) {
    const storedRows = getRowsById(context.transaction, table, productIds);
    if (storedRows.size === 0) continue;
    const latestRow = omitFields(
      [...storedRows.values()].reduce(mergeRows),
      table === products ? UNIT_DEPENDENT_FIELDS : [],
    );
    for (const id of productIds) {
      const storedRow = storedRows.get(id);
      const row = storedRow ? mergeRows(storedRow, { ...latestRow, id }) : { ...latestRow, id };
      if (row === storedRow) continue;
      upsertBatch(context.transaction, table, [row]);
      context.recordChange({ table, row, previousValues: {} });
    }
  }
}

/** Returns the id of the product's variant in `unit`. It is derived, so that every phone creates the same one. */
export function ensureUnitVariant(context: WriteContext, productId: string, unit: Unit): string {
  const variantId = `${unit}:${productId}`;
  const storedUnit = findRow(context.transaction, products, variantId)?.unit ?? unit;
  // A variant without packages can have been stocked in yet another unit.
  if (storedUnit !== unit) return ensureUnitVariant(context, variantId, unit);
  mergeProducts(context, [productId, variantId]);
  updateRow(context, products, variantId, { unit });
  return variantId;
}

/** Passes the records and corrections of `changedProductIds`, allergens included, to their other units. */
export function synchronizeUnitVariants(context: WriteContext, changedProductIds: string[]): void {
  if (changedProductIds.length === 0) return;
  const changedBaseIds = new Set(changedProductIds.map(getBaseProductId));
  for (const [baseId, variantIds] of groupBy(listVariantIds(context.transaction), getBaseProductId)) {
    if (!changedBaseIds.has(baseId)) continue;
    // A phone can have received a variant without its base product.
    const productIds = findRow(context.transaction, products, baseId) ? [baseId, ...variantIds] : variantIds;
    mergeProducts(context, productIds);
    for (const productId of productIds) updateCalculatedNutriScore(excludeFromUndo(context), productId);
  }
}
