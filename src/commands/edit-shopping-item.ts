import type { Category } from '../domain/product/category';
import { deriveNamedProduct } from '../domain/product/named-product';
import type { ShoppingItemDraft } from '../domain/shopping/shopping-item';
import { normalizeSearchText } from '../domain/text/normalize-search-text';
import { getProduct } from '../storage/queries/products';
import { shoppingItems } from '../storage/schema/shopping-items';
import { getRow, updateRow } from '../storage/write-rows';
import { addShoppingItems } from './add-shopping-items';
import { checkShoppingItem } from './check-shopping-item';
import type { CommandContext } from './command';
import { removeShoppingItems } from './remove-shopping-items';

type ItemValues = Omit<ShoppingItemDraft, 'productId'>;

/** The category follows the new name, unless the user changed it too or the name is unknown. */
function createRenamedDraft(values: ItemValues, previousCategory: Category): ShoppingItemDraft {
  const product = deriveNamedProduct(values.name);
  const keepsCategory = values.category !== previousCategory || product.category === 'other';
  return { ...values, productId: product.id, category: keepsCategory ? values.category : product.category };
}

/**
 * A renamed item is replaced, because its id derives from its product. An automatic item is replaced by a
 * manual one, so that reconciliation never discards what the user typed.
 */
export function editShoppingItem(
  context: CommandContext,
  { itemId, ...values }: ItemValues & { itemId: string },
): void {
  const row = getRow(context.transaction, shoppingItems, itemId);
  const { name, category } = row.automaticReason ? getProduct(context.transaction, row.productId) : row;
  const isRenamed = normalizeSearchText(values.name) !== normalizeSearchText(name);
  if (!isRenamed && !row.automaticReason) {
    updateRow(context, shoppingItems, itemId, values);
    return;
  }

  removeShoppingItems(context, { itemIds: [itemId] });
  const draft = isRenamed ? createRenamedDraft(values, category) : { ...values, productId: row.productId };
  const [addedItem] = addShoppingItems(context, { homeId: row.homeId, drafts: [draft] });
  if (row.isChecked && addedItem?.wasListed === false) {
    checkShoppingItem(context, { itemId: addedItem.itemId, isChecked: true });
  }
}
