import { MAX_NAME_LENGTH, MAX_PASTED_ITEM_COUNT } from '../domain/limits';
import { deriveNamedProduct } from '../domain/product/named-product';
import {
  getShoppingItemId,
  mergeItemDetails,
  type ShoppingItemDraft,
} from '../domain/shopping/shopping-item';
import { normalizeSearchText } from '../domain/text/normalize-search-text';
import { listShoppingItemRows } from '../storage/queries/shopping-items';
import { products } from '../storage/schema/products';
import { shoppingItems } from '../storage/schema/shopping-items';
import { findRow, updateRow, upsertRow } from '../storage/write-rows';
import { assertIntegerInRange, type CommandContext } from './command';

export type AddedItem = { itemId: string; name: string; wasListed: boolean };

function saveItem(
  context: CommandContext,
  homeId: string,
  itemId: string,
  draft: ShoppingItemDraft,
): AddedItem {
  const row = findRow(context.transaction, shoppingItems, itemId);
  if (row && !row.isDeleted) {
    // A checked item is already bought, so its amount does not count towards the new one.
    const details = mergeItemDetails(row.isChecked ? { ...row, amount: null } : row, draft);
    updateRow(context, shoppingItems, itemId, { ...details, isChecked: false });
    return { itemId, name: row.name, wasListed: !row.isChecked };
  }

  const { genericFoodId } =
    findRow(context.transaction, products, draft.productId) ?? deriveNamedProduct(draft.name);
  upsertRow(context, shoppingItems, itemId, { ...draft, homeId, genericFoodId, isChecked: false });
  return { itemId, name: draft.name, wasListed: false };
}

/** Adds manual items. A draft with the product or the name of a listed item is merged into that item. */
export function addShoppingItems(
  context: CommandContext,
  { homeId, drafts }: { homeId: string; drafts: ShoppingItemDraft[] },
): AddedItem[] {
  assertIntegerInRange('drafts.length', drafts.length, 1, MAX_PASTED_ITEM_COUNT);
  const manualRows = listShoppingItemRows(context.transaction, homeId).filter((row) => !row.automaticReason);
  const itemIdsByName = new Map(manualRows.map((row) => [normalizeSearchText(row.name), row.id]));

  return drafts.map((draft) => {
    assertIntegerInRange('name.length', draft.name.trim().length, 1, MAX_NAME_LENGTH);
    const listedItemId = itemIdsByName.get(normalizeSearchText(draft.name));
    return saveItem(
      context,
      homeId,
      listedItemId ?? getShoppingItemId('manual', homeId, draft.productId),
      draft,
    );
  });
}
