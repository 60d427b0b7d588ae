import { CATEGORIES } from '../../domain/product/category';
import { compareExpiries, type Expiry } from '../../domain/stock/expiry';
import { createSearchMatcher } from '../../domain/text/create-search-matcher';
import { categoryNames } from '../../i18n/vocabulary';
import type { ProductSummary } from '../../storage/queries/products';
import type { ListGroup } from '../../ui/grouped-list';

/**
 * Groups the `items` that match `searchText` by category. `items` are sorted by expiry, and so are the groups;
 * groups without a date follow in aisle order.
 */
export function groupPantryItems<Item extends { product: ProductSummary; expiry?: Expiry | null }>(
  items: Item[],
  searchText: string,
): ListGroup<Item>[] {
  const isMatch = createSearchMatcher(searchText);
  const matchingItems =
    searchText === ''
      ? items
      : items.filter(({ product }) => isMatch(`${product.name} ${product.brand ?? ''}`));
  return CATEGORIES.map((category) => ({
    title: categoryNames[category],
    items: matchingItems.filter(({ product }) => product.category === category),
  })).sort((left, right) => compareExpiries(left.items[0]?.expiry ?? null, right.items[0]?.expiry ?? null));
}
