import { and, eq, ne } from 'drizzle-orm';
import { matchAnyValue } from '../bulk-statements';
import { matchUndeleted } from '../schema/mergeable-columns';
import { products } from '../schema/products';
import { packages, stockEvents } from '../schema/stock';
import { updateRow, type WriteContext } from '../write-rows';
import { ensureUnitVariant } from './unit-variants';

/**
 * Two phones can stock one product in different units, and the merged product has only one. Packages in another
 * unit move with their events to a unit variant, because converting needs a weight that may be unknown.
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
        matchUndeleted(packages),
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
