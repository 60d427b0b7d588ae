import { shoppingItems } from '../storage/schema/shopping-items';
import { findRow } from '../storage/write-rows';
import type { CommandContext } from './command';
import { deleteShoppingItemRow } from './delete-shopping-item-row';
import { dismissNeededProducts } from './dismiss-needed-products';

/** Skips an item that is already removed, as after a double tap. */
export function removeShoppingItems(context: CommandContext, { itemIds }: { itemIds: string[] }): void {
  const rows = itemIds
    .flatMap((itemId) => findRow(context.transaction, shoppingItems, itemId) ?? [])
    .filter((row) => !row.isDeleted);
  dismissNeededProducts(context, rows, context.createTimestamp());
  for (const row of rows) deleteShoppingItemRow(context, row);
}
