import type { Dish } from '../catalogue/dishes/dish';
import { listDishes } from '../catalogue/dishes/dishes';
import type { GenericFood } from '../catalogue/generic-food';
import { findGenericFood, listGenericFoods } from '../catalogue/generic-foods';
import { convertKitchenMeasure, KITCHEN_MEASURES } from '../catalogue/kitchen-measure';
import type { Nutrients } from '../product/nutrients';
import { getNutritionUnit } from '../product/nutrition-unit';
import { getGenericProductId, type Product } from '../product/product';
import { createUnstoredProduct } from '../product/unstored-product';
import { MILLI_PER_UNIT } from '../quantity/quantity';
import { capitalizeText } from '../text/capitalize-text';
import { normalizeSearchText } from '../text/normalize-search-text';
import type { Food } from './food';

type FoodWeights = Pick<GenericFood, 'unit' | 'gramsPerPiece' | 'gramsPerSlice' | 'gramsPerMl'>;

function createUnitSizes(weights: FoodWeights): Food['unitSizes'] {
  const unitSizes: Food['unitSizes'] = weights.unit === 'ml' ? { ml: 1 } : { g: 1 };
  if (weights.gramsPerPiece !== null) unitSizes.pcs = weights.gramsPerPiece;
  for (const measure of KITCHEN_MEASURES) {
    const size = convertKitchenMeasure(measure, 1, weights);
    if (size) unitSizes[measure] = size.amountMilli / MILLI_PER_UNIT;
  }
  return unitSizes;
}

export function createProductFood(product: Product): Food {
  const genericFood = product.genericFoodId === null ? null : findGenericFood(product.genericFoodId);
  return {
    foodKey: product.id,
    productId: product.id,
    name: product.name,
    nutrientSource: product.barcode === null ? 'estimate' : 'product',
    per100: product.per100,
    unitSizes: createUnitSizes({
      unit: product.unit === 'pcs' ? getNutritionUnit(product) : product.unit,
      gramsPerPiece: product.gramsPerPiece,
      gramsPerSlice: genericFood?.gramsPerSlice ?? null,
      gramsPerMl: genericFood?.gramsPerMl ?? null,
    }),
    nutriScore: product.nutriScore,
    novaGroup: product.novaGroup,
  };
}

function createCatalogueFood(food: GenericFood): Food {
  return {
    foodKey: getGenericProductId(food.id),
    productId: null,
    name: food.name,
    nutrientSource: 'estimate',
    per100: food.per100,
    unitSizes: createUnitSizes(food),
    nutriScore: null,
    novaGroup: null,
  };
}

function getDishKey(dish: Dish): string {
  return `dish:${dish.id}`;
}

export function createDishFood(dish: Dish): Food {
  return {
    foodKey: getDishKey(dish),
    productId: null,
    name: dish.name,
    nutrientSource: 'estimate',
    per100: dish.per100,
    unitSizes: { ...createUnitSizes(dish), portion: dish.portionGrams },
    nutriScore: null,
    novaGroup: null,
  };
}

function findDish(foodKey: string): Dish | undefined {
  return listDishes().find((dish) => getDishKey(dish) === foodKey);
}

function findCatalogueFood(foodKey: string): GenericFood | undefined {
  return listGenericFoods().find(({ id }) => getGenericProductId(id) === foodKey);
}

/** Returns the dish or the catalogue food with `foodKey`. */
export function findBundledFood(foodKey: string): Food | null {
  const dish = findDish(foodKey);
  if (dish) return createDishFood(dish);
  const genericFood = findCatalogueFood(foodKey);
  return genericFood ? createCatalogueFood(genericFood) : null;
}

/** Describes the dish or the catalogue food with `foodKey` as a product that is not stored, for the allergen rules. */
export function findBundledProduct(foodKey: string): Product | null {
  const dish = findDish(foodKey);
  const food = dish ?? findCatalogueFood(foodKey);
  if (!food) return null;
  // A recipe is not the ingredient list of what was eaten, so `ingredientsText` stays empty.
  return createUnstoredProduct({
    id: foodKey,
    name: food.name,
    unit: food.unit,
    per100: food.per100,
    gramsPerPiece: food.gramsPerPiece,
    allergens: [...food.allergens],
    traces: dish?.variantAllergens ?? [],
  });
}

/** A custom food has no weight. Its only unit is the portion, which has the size 100 so that `per100` describes it. */
export function createCustomFood(name: string, portionNutrients: Nutrients): Food {
  return {
    foodKey: `custom:${normalizeSearchText(name)}`,
    productId: null,
    name: capitalizeText(name),
    nutrientSource: 'custom',
    per100: portionNutrients,
    unitSizes: { portion: 100 },
    nutriScore: null,
    novaGroup: null,
  };
}
