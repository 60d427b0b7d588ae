import { shoppingItems } from '../storage/schema/shopping-items';
import { getRow, updateRow } from '../storage/write-rows';
import type { CommandContext } from './command';
import { dismissNeededProducts } from './dismiss-needed-products';

export function checkShoppingItem(
  context: CommandContext,
  { itemId, isChecked }: { itemId: string; isChecked: boolean },
): void {
  const row = getRow(context.transaction, shoppingItems, itemId);
  if (isChecked && !row.automaticReason) dismissNeededProducts(context, [row], context.createTimestamp());
  updateRow(context, shoppingItems, itemId, { isChecked });
}
