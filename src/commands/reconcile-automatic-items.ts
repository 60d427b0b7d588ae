import { createItemMatcher } from '../domain/shopping/create-item-matcher';
import { createProductDraft, getShoppingItemId } from '../domain/shopping/shopping-item';
import { listHomes } from '../storage/queries/homes';
import { listNeededProducts, type NeededProduct } from '../storage/queries/needed-products';
import { listShoppingItemRows } from '../storage/queries/shopping-items';
import { shoppingItems } from '../storage/schema/shopping-items';
import { updateRow, upsertRow } from '../storage/write-rows';
import type { CommandContext } from './command';
import { deleteShoppingItemRow } from './delete-shopping-item-row';

/** Returns the item's id. */
export function addAutomaticItem(context: CommandContext, homeId: string, product: NeededProduct): string {
  const itemId = getShoppingItemId('automatic', homeId, product.id);
  upsertRow(context, shoppingItems, itemId, {
    ...createProductDraft(product),
    homeId,
    genericFoodId: product.genericFoodId,
    automaticReason: product.reason,
    isChecked: null,
  });
  return itemId;
}

/**
 * Keeps one automatic item for each needed product that no open manual item asks for, and no other.
 * The result depends only on the rows and the date, so phones agree after a merge and a second run writes nothing.
 */
export function reconcileAutomaticItems(
  context: CommandContext,
  { homeId, productIds }: { homeId: string; productIds?: string[] },
): void {
  const { transaction, today } = context;
  const rows = listShoppingItemRows(transaction, homeId);
  const openManualRows = rows.filter((row) => !row.automaticReason && !row.isChecked);
  const automaticRows = rows.filter(
    (row) => row.automaticReason && (!productIds || productIds.includes(row.productId)),
  );
  const missingProducts = new Map(
    listNeededProducts(transaction, { homeId, productIds, today })
      .filter((product) => !openManualRows.some(createItemMatcher(product)))
      .map((product) => [product.id, product]),
  );

  for (const row of automaticRows) {
    const product = missingProducts.get(row.productId);
    missingProducts.delete(row.productId);
    if (!product) {
      deleteShoppingItemRow(context, row);
    } else if (product.reason !== row.automaticReason || product.genericFoodId !== row.genericFoodId) {
      updateRow(context, shoppingItems, row.id, {
        automaticReason: product.reason,
        genericFoodId: product.genericFoodId,
      });
    }
  }
  for (const product of missingProducts.values()) addAutomaticItem(context, homeId, product);
}

/** Run it when the date may have changed, and after a merge or a restore. */
export function reconcileAllHomes(context: CommandContext): void {
  for (const home of listHomes(context.transaction)) reconcileAutomaticItems(context, { homeId: home.id });
}
