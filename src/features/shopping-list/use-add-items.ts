import { type AddedItem, addShoppingItems } from '../../commands/add-shopping-items';
import type { ShoppingItemDraft } from '../../domain/shopping/shopping-item';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { useActiveHome, useExecuteCommand } from '../data-access';

function formatAddedMessage(addedItems: AddedItem[], drafts: ShoppingItemDraft[]): string {
  const itemCount = new Set(addedItems.map(({ itemId }) => itemId)).size;
  const [item] = addedItems;
  if (!item || itemCount > 1) return shoppingListStrings.addedMany(itemCount);
  if (!item.wasListed) return shoppingListStrings.added(item.name);
  const hasDetails = drafts.some(({ amount, note }) => amount !== null || note !== null);
  return hasDetails ? shoppingListStrings.updated(item.name) : shoppingListStrings.alreadyListed(item.name);
}

/** Returns a function that adds items to the active home's list and reports whether they were saved. */
export function useAddItems(): (drafts: ShoppingItemDraft[]) => boolean {
  const executeCommand = useExecuteCommand();
  const homeId = useActiveHome().id;
  return (drafts) =>
    executeCommand(addShoppingItems, { homeId, drafts }, (addedItems) =>
      formatAddedMessage(addedItems, drafts),
    ).isSaved;
}
