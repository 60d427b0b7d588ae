import { addShoppingItems } from '../../src/commands/add-shopping-items';
import { parseShoppingItems } from '../../src/domain/shopping/parse-shopping-items';
import { createTextDraft } from '../../src/domain/shopping/shopping-item';
import { listShoppingItems, type ShoppingItem } from '../../src/storage/queries/shopping-items';
import type { TestHome } from './test-database';

/** Adds the items of `text` as if it were typed. `itemId` is the first item's. */
export function addTypedItems(home: TestHome, text: string) {
  const drafts = parseShoppingItems(text).map(createTextDraft);
  const { result, changes } = home.run(addShoppingItems, { homeId: home.homeId, drafts });
  return { itemId: result[0]!.itemId, changes };
}

export function listItems(home: TestHome): ShoppingItem[] {
  return listShoppingItems(home.connection, home);
}
