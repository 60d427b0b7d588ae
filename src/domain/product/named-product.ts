import { classifyProductName } from '../catalogue/classify-product-name';
import { findGenericFoodByName } from '../catalogue/generic-foods';
import { matchGenericFood } from '../catalogue/match-generic-food';
import { capitalizeText } from '../text/capitalize-text';
import { normalizeSearchText } from '../text/normalize-search-text';
import { getGenericProductId, type Product } from './product';

/** What can be guessed from any product's name. A guess never supplies nutrients or allergens. */
export function guessProductFields(name: string): Pick<Product, 'category' | 'genericFoodId'> {
  return { category: classifyProductName(name), genericFoodId: matchGenericFood(name)?.id ?? null };
}

/**
 * Describes the product without a barcode that is called `name`. A catalogue name brings the catalogue's figures.
 * A synonym is a product of its own, because it can be a variety such as `yeşil elma`.
 */
export function describeNamedProduct(
  name: string,
): Pick<Product, 'id' | 'name' | 'category' | 'genericFoodId'> &
  Partial<Pick<Product, 'packageSize' | 'gramsPerPiece' | 'per100' | 'allergens'>> {
  const normalizedName = normalizeSearchText(name);
  const typedIdentity = { id: `name:${normalizedName}`, name: capitalizeText(name.trim()) };
  const food = findGenericFoodByName(name);
  if (!food) return { ...typedIdentity, ...guessProductFields(name) };

  const isMainName = normalizeSearchText(food.name) === normalizedName;
  return {
    ...(isMainName ? { id: getGenericProductId(food.id), name: food.name } : typedIdentity),
    genericFoodId: food.id,
    category: food.category,
    packageSize: food.purchaseSize,
    gramsPerPiece: food.gramsPerPiece,
    per100: food.per100,
    allergens: [...food.allergens],
  };
}
