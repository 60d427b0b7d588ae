import { classifyProductName } from '../catalogue/classify-product-name';
import { findGenericFoodByName } from '../catalogue/generic-foods';
import { matchGenericFood } from '../catalogue/match-generic-food';
import { capitalizeText } from '../text/capitalize-text';
import { normalizeSearchText } from '../text/normalize-search-text';
import type { Category } from './category';
import type { Nutrients } from './nutrients';
import { getGenericProductId, type Product } from './product';

export const NAMED_ID_PREFIX = 'name:';

/** What can be guessed from any product's name. A guess never supplies nutrients or allergens. */
function inferProductFields(name: string): Pick<Product, 'category' | 'genericFoodId'> {
  return { category: classifyProductName(name), genericFoodId: matchGenericFood(name)?.id ?? null };
}

/**
 * Returns the product without a barcode that is called `name`. A catalogue name brings the catalogue's figures.
 * A synonym is a product of its own, because it can be a variety such as `yeşil elma`.
 */
export function deriveNamedProduct(
  name: string,
): Pick<Product, 'id' | 'name' | 'category' | 'genericFoodId'> &
  Partial<Pick<Product, 'packageSize' | 'gramsPerPiece' | 'per100' | 'allergens'>> {
  const normalizedName = normalizeSearchText(name);
  const typedIdentity = { id: NAMED_ID_PREFIX + normalizedName, name: capitalizeText(name.trim()) };
  const food = findGenericFoodByName(name);
  if (!food) return { ...typedIdentity, ...inferProductFields(name) };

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

type StoredIdentity = Pick<Product, 'barcode' | 'genericFoodId'> & { category: Category | null };

/** Returns the stored values that change when a product is renamed to `name`. An `undefined` field stays. */
export function deriveRenamedProduct(
  stored: StoredIdentity,
  name: string,
): Partial<
  Pick<Product, 'category' | 'genericFoodId' | 'packageSize' | 'gramsPerPiece' | 'allergens'> & {
    per100: Nutrients | null;
  }
> {
  const hasCategory = (stored.category ?? 'other') !== 'other';
  if (stored.barcode !== null) {
    const { category, genericFoodId } = inferProductFields(name);
    return { genericFoodId, category: hasCategory ? undefined : category };
  }

  const { genericFoodId, category, packageSize, gramsPerPiece, per100, allergens } = deriveNamedProduct(name);
  // A variety such as `kakaolu süt` keeps the sizes of its food, and has other nutrients.
  const isVariety = per100 === undefined && genericFoodId !== null && genericFoodId === stored.genericFoodId;
  if (isVariety) return { per100: null };

  return {
    genericFoodId,
    category: category === 'other' ? undefined : category,
    packageSize: packageSize ?? null,
    gramsPerPiece: gramsPerPiece ?? null,
    per100: per100 ?? null,
    // Only a catalogue name replaces the allergens.
    allergens,
  };
}
