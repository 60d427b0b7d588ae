import { getProduct } from '../storage/queries/products';
import { findStockStatus } from '../storage/queries/recent-stock';
import { listAutomaticItems } from '../storage/queries/shopping-items';
import { shoppingItems } from '../storage/schema/shopping-items';
import type { StockKey } from '../storage/stock-key';
import { deleteRow, upsertRow } from '../storage/write-rows';
import type { CommandContext } from './command';

/** Keeps one automatic list item for a product that is used up, and none for a product in stock. */
export function reconcileAutomaticItem(context: CommandContext, key: StockKey): void {
  const { transaction } = context;
  const automaticItems = listAutomaticItems(transaction, key);

  if (findStockStatus(transaction, key) !== 'usedUp') {
    for (const item of automaticItems) deleteRow(context, shoppingItems, item.id);
  } else if (automaticItems.length === 0) {
    const { homeId, productId } = key;
    const { name, category } = getProduct(transaction, productId);
    // The id is derived, so that two phones that finish the same product write the same row.
    upsertRow(context, shoppingItems, `automatic:${homeId}:${productId}`, {
      homeId,
      productId,
      name,
      category,
      automaticReason: 'usedUp',
      isChecked: false,
    });
  }
}
