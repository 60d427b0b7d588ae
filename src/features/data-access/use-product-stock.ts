import { type ProductStock, productStockQuery } from '../../storage/queries/product-stock';
import { useActiveHome } from './use-active-home';
import { useStorageQuery } from './use-storage-query';
import { useToday } from './use-today';

/** Returns a product with its stock in the active home, or `null` for an unknown `productId`. */
export function useProductStock(productId: string): ProductStock | null {
  return useStorageQuery(productStockQuery, { homeId: useActiveHome().id, productId, today: useToday() });
}
