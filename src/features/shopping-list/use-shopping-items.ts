import { type ShoppingItem, shoppingItemsQuery } from '../../storage/queries/shopping-items';
import { useActiveHome, useStorageQuery, useToday } from '../data-access';

export function useShoppingItems(): ShoppingItem[] {
  return useStorageQuery(shoppingItemsQuery, { homeId: useActiveHome().id, today: useToday() });
}
