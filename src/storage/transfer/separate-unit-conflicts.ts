import { and, eq, ne } from 'drizzle-orm';
import type { Unit } from '../../domain/quantity/quantity';
import { matchAnyValue } from '../bulk-statements';
import type { MergeableTable } from '../schema/mergeable-columns';
import { productCorrections, products } from '../schema/products';
import { packages, stockEvents } from '../schema/stock';
import { findRow, insertRow, updateRow, type WriteContext } from '../write-rows';

function copyRow(context: WriteContext, table: MergeableTable, sourceId: string, targetId: string): void {
  const sourceRow = findRow(context.transaction, table, sourceId);
  if (sourceRow && !findRow(context.transaction, table, targetId))
    insertRow(context, table, { ...sourceRow, id: targetId });
}

/** Returns the id of the product's copy in `unit`. It is derived, so that every phone creates the same one. */
function ensureUnitVariant(context: WriteContext, productId: string, unit: Unit): string {
  const variantId = `${unit}:${productId}`;
  const storedUnit = findRow(context.transaction, products, variantId)?.unit ?? unit;
  // A variant without packages can have been stocked in yet another unit.
  if (storedUnit !== unit) return ensureUnitVariant(context, variantId, unit);
  copyRow(context, products, productId, variantId);
  copyRow(context, productCorrections, productId, variantId);
  updateRow(context, products, variantId, { unit });
  return variantId;
}

/**
 * Two phones can stock one product in different units, and the merged product has only one. Packages in another
 * unit move with their events to a copy of the product, because converting needs a weight that may be unknown.
 */
export function separateUnitConflicts(context: WriteContext, homeId: string, productIds: string[]): void {
  const conflictingPackages = context.transaction
    .select({ id: packages.id, productId: packages.productId, unit: packages.unit })
    .from(packages)
    .innerJoin(products, and(eq(products.id, packages.productId), ne(products.unit, packages.unit)))
    .where(
      and(
        eq(packages.homeId, homeId),
        matchAnyValue(packages.productId, productIds),
        eq(packages.isDeleted, false),
      ),
    )
    .all();
  for (const { id, productId, unit } of conflictingPackages) {
    updateRow(context, packages, id, { productId: ensureUnitVariant(context, productId, unit) });
  }

  // This includes events that another phone wrote before it learned that their package had moved.
  const separatedEvents = context.transaction
    .select({ id: stockEvents.id, productId: packages.productId })
    .from(stockEvents)
    .innerJoin(
      packages,
      and(eq(packages.id, stockEvents.packageId), ne(packages.productId, stockEvents.productId)),
    )
    .where(and(eq(stockEvents.homeId, homeId), matchAnyValue(stockEvents.productId, productIds)))
    .all();
  for (const { id, productId } of separatedEvents) updateRow(context, stockEvents, id, { productId });
}
