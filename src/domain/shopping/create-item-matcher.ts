import { getGenericProductId, type Product } from '../product/product';
import { normalizeSearchText } from '../text/normalize-search-text';

type MatchedProduct = Pick<Product, 'id' | 'name' | 'brand' | 'genericFoodId'>;

type MatchedItem = { productId: string; name: string; genericFoodId: string | null };

/**
 * Returns a predicate for the list items that buying `product` fulfils. Any milk fulfils `Süt`,
 * but `Yeşil elma` needs an apple whose name or brand has both words.
 */
export function createItemMatcher(product: MatchedProduct): (item: MatchedItem) => boolean {
  const { id, brand, genericFoodId } = product;
  const normalizedName = normalizeSearchText(product.name);
  const productIds = [id, `name:${normalizedName}`, genericFoodId && getGenericProductId(genericFoodId)];

  return (item) => {
    if (productIds.includes(item.productId)) return true;
    if (genericFoodId === null || item.genericFoodId !== genericFoodId) return false;
    const productWords = `${normalizeSearchText(brand ?? '')} ${normalizedName}`.split(' ');
    return normalizeSearchText(item.name)
      .split(' ')
      .every((word) => productWords.includes(word));
  };
}
