import { type ShoppingItemRow, shoppingItems } from '../storage/schema/shopping-items';
import { updateRow } from '../storage/write-rows';
import type { CommandContext } from './command';

/**
 * An automatic item loses its check here, so that restoring it later writes no `isChecked`. Each phone restores
 * the item by itself, and that write would override an earlier check on another phone.
 */
export function deleteShoppingItemRow(
  context: CommandContext,
  { id, automaticReason }: ShoppingItemRow,
): void {
  updateRow(context, shoppingItems, id, { isDeleted: true, isChecked: automaticReason ? null : undefined });
}
