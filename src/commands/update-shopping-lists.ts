import { groupBy } from '../domain/collections/group-by';
import { createItemMatcher } from '../domain/shopping/create-item-matcher';
import { listStockChanges, type StockChange } from '../storage/projection/list-stock-changes';
import { getProduct } from '../storage/queries/products';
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

function removePurchasedItems(context: CommandContext, homeId: string, purchases: StockChange[]): void {
  const rows = listShoppingItemRows(context.transaction, homeId);
  if (rows.length === 0) return;
  const matchers = purchases.map(({ productId }) =>
    createItemMatcher(getProduct(context.transaction, productId)),
  );
  const purchasedRows = rows.filter((row) => matchers.some((matchesProduct) => matchesProduct(row)));

  // With the first package's timestamp, the dismissal applies to other brands and not to what was stocked.
  const firstTimestamp = purchases
    .map((purchase) => purchase.sinceTimestamp)
    .reduce((left, right) => (left < right ? left : right));
  dismissNeededProducts(context, purchasedRows, firstTimestamp);
  for (const row of purchasedRows) deleteShoppingItemRow(context, row);
}

/** Applies what follows for the shopping lists from a command's `changes`. The stock projection must be current. */
export function updateShoppingLists(context: CommandContext, changes: RowChange[]): void {
  const editedHomeIds = new Set(
    changes.filter(({ table }) => table === shoppingItems).map(({ row }) => (row as ShoppingItemRow).homeId),
  );
  const purchases = listStockChanges(changes.filter(isPackageInsert));

  for (const [homeId, homePurchases] of groupBy(purchases, (purchase) => purchase.homeId)) {
    removePurchasedItems(context, homeId, homePurchases);
  }
  for (const stockChange of listStockChanges(changes)) reconcileAutomaticItems(context, stockChange);
  for (const homeId of editedHomeIds) reconcileAutomaticItems(context, { homeId });
  if (changes.some(affectsAllHomes)) reconcileAllHomes(context);
}
