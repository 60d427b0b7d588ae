import { groupBy } from '../domain/collections/group-by';
import { createItemMatcher } from '../domain/shopping/create-item-matcher';
import type { HybridTimestamp } from '../domain/sync/hybrid-timestamp';
import { listNeededProducts, type NeededProduct } from '../storage/queries/needed-products';
import { type ShoppingItemRow, shoppingItems } from '../storage/schema/shopping-items';
import { updateRow } from '../storage/write-rows';
import type { CommandContext } from './command';
import { addAutomaticItem } from './reconcile-automatic-items';

function isListedBy(rows: ShoppingItemRow[], product: NeededProduct): boolean {
  const matchesProduct = createItemMatcher(product);
  return rows.some((row) => (row.automaticReason ? row.productId === product.id : matchesProduct(row)));
}

/**
 * Keeps the needed products that `rows` list off the list until they are next stocked. That includes the
 * products of a manual row, whose automatic items would otherwise appear as soon as the row is closed.
 */
export function dismissNeededProducts(
  context: CommandContext,
  rows: ShoppingItemRow[],
  dismissedTimestamp: HybridTimestamp,
): void {
  for (const [homeId, homeRows] of groupBy(rows, (row) => row.homeId)) {
    for (const product of listNeededProducts(context.transaction, { homeId, today: context.today })) {
      if (!isListedBy(homeRows, product)) continue;
      // Two writes, because undoing an insert leaves the inserted fields in the tombstone.
      const itemId = addAutomaticItem(context, homeId, product);
      updateRow(context, shoppingItems, itemId, { dismissedTimestamp, isDeleted: true });
    }
  }
}
