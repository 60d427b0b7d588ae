import { createItemMatcher } from '../domain/shopping/create-item-matcher';
import { type HomeStockChange, listStockChanges } from '../storage/projection/list-stock-changes';
import { getProductSummaries } from '../storage/queries/product-summaries';
import { listShoppingItemRows } from '../storage/queries/shopping-items';
import { products } from '../storage/schema/products';
import { settings } from '../storage/schema/settings';
import { type ShoppingItemRow, shoppingItems } from '../storage/schema/shopping-items';
import { packages } from '../storage/schema/stock';
import { type RowChange } from '../storage/write-rows';
import type { CommandContext } from './command';
import { deleteShoppingItemRow } from './delete-shopping-item-row';
import { dismissNeededProducts } from './dismiss-needed-products';
import { reconcileAllHomes, reconcileAutomaticItems } from './reconcile-automatic-items';

/** A package that undo restores is not a purchase: it has field timestamps. */
function isPackageInsert({ table, row }: RowChange): boolean {
  return table === packages && Object.keys(row.fieldTimestamps).length === 0;
}

/** A manual item stands in for the automatic item of a product through the product's generic food. */
function affectsAllHomes({ table, previousValues }: RowChange): boolean {
  return (
    (table === settings && 'reminderDays' in previousValues) ||
    (table === products && 'genericFoodId' in previousValues)
  );
}

function removePurchasedItems(context: CommandContext, purchase: HomeStockChange): void {
  const rows = listShoppingItemRows(context.transaction, purchase.homeId);
  if (rows.length === 0) return;
  const purchasedProducts = getProductSummaries(context.transaction, purchase.productIds);
  const matchers = [...purchasedProducts.values()].map(createItemMatcher);
  const purchasedRows = rows.filter((row) => matchers.some((matchesProduct) => matchesProduct(row)));

  // With the first package's timestamp, the dismissal applies to other brands and not to what was stocked.
  dismissNeededProducts(context, purchasedRows, purchase.sinceTimestamp);
  for (const row of purchasedRows) deleteShoppingItemRow(context, row);
}

/** Applies what follows for the shopping lists from a command's `changes`. The stock projection must be current. */
export function updateShoppingLists(context: CommandContext, changes: RowChange[]): void {
  const editedHomeIds = new Set(
    changes.filter(({ table }) => table === shoppingItems).map(({ row }) => (row as ShoppingItemRow).homeId),
  );

  for (const purchase of listStockChanges(changes.filter(isPackageInsert)))
    removePurchasedItems(context, purchase);
  for (const stockChange of listStockChanges(changes)) reconcileAutomaticItems(context, stockChange);
  for (const homeId of editedHomeIds) reconcileAutomaticItems(context, { homeId });
  if (changes.some(affectsAllHomes)) reconcileAllHomes(context);
}
