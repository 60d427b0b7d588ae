import { getGenericProductId, type Product } from '../product/product';
import { normalizeSearchText } from '../text/normalize-search-text';

type MatchedProduct = Pick<Product, 'id' | 'name' | 'brand' | 'genericFoodId'>;

type MatchedItem = { productId: string; name: string; genericFoodId: string | null };

/** Catalogue foods that have figures of their own, and that a shopper buys for an item with the plain name. */
const PLAIN_FOOD_IDS_BY_VARIETY = new Map([
  ['yarim-yagli-sut', 'sut'],
  ['yagsiz-sut', 'sut'],
  ['uzun-omurlu-sut', 'sut'],
  ['yarim-yagli-yogurt', 'yogurt'],
  ['yagsiz-kiyma', 'kiyma'],
  ['tam-bugday-ekmegi', 'ekmek'],
  ['kepekli-ekmek', 'ekmek'],
  ['cavdar-ekmegi', 'ekmek'],
  ['tahilli-ekmek', 'ekmek'],
  ['eksi-mayali-ekmek', 'ekmek'],
]);

function listFulfilledFoodIds(genericFoodId: string | null): string[] {
  if (genericFoodId === null) return [];
  const plainFoodId = PLAIN_FOOD_IDS_BY_VARIETY.get(genericFoodId);
  return plainFoodId ? [genericFoodId, plainFoodId] : [genericFoodId];
}

/**
 * Returns a predicate for the list items that buying `product` fulfils. Any plain milk fulfils `Süt`,
 * but `Yeşil elma` needs an apple whose name or brand has both words.
 */
export function createItemMatcher(product: MatchedProduct): (item: MatchedItem) => boolean {
  const { id, brand, genericFoodId } = product;
  const normalizedName = normalizeSearchText(product.name);
  const productIds = [
    id,
    `name:${normalizedName}`,
    ...listFulfilledFoodIds(genericFoodId).map(getGenericProductId),
  ];

  return (item) => {
    if (productIds.includes(item.productId)) return true;
    if (genericFoodId === null || item.genericFoodId !== genericFoodId) return false;
    const productWords = `${normalizeSearchText(brand ?? '')} ${normalizedName}`.split(' ');
    return normalizeSearchText(item.name)
      .split(' ')
      .every((word) => productWords.includes(word));
  };
}
