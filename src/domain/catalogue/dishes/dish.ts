import { ALLERGENS, type Allergen } from '../../product/allergen';
import { createNutrients, type Nutrients } from '../../product/nutrients';
import type { GenericFood } from '../generic-food';
import { findGenericFood } from '../generic-foods';

/** One entry of a file in `recipes/`. */
export type Recipe = {
  id: string;
  name: string;
  synonyms?: string[];
  /** Raw edible amounts by generic food id, in the unit of the food's `per100`. Water and spices are omitted. */
  ingredients: Partial<Record<string, number>>;
  /** Allergen codes that a common variant or garnish adds, such as tahini in piyaz. */
  variantAllergens?: string[];
  /** The weight of the whole recipe after cooking. */
  cookedGrams: number;
  portionGrams: number;
  gramsPerPiece?: number;
  gramsPerSlice?: number;
  gramsPerMl?: number;
};

/** A home-cooked dish. Every figure is an estimate. */
export type Dish = Pick<
  GenericFood,
  'id' | 'name' | 'synonyms' | 'gramsPerPiece' | 'gramsPerSlice' | 'gramsPerMl'
> & {
  unit: 'g';
  portionGrams: number;
  /** Per 100 g as served. */
  per100: Nutrients;
  /** The allergens inherent to the ingredients. Another recipe can contain others. */
  allergens: Allergen[];
  variantAllergens: Allergen[];
};

type Ingredient = { food: GenericFood; amount: number };

function listIngredients(recipe: Recipe): Ingredient[] {
  return Object.entries(recipe.ingredients).map(([foodId, amount = 0]) => {
    const food = findGenericFood(foodId);
    if (!food) throw new Error(`Recipe "${recipe.id}" has an unknown ingredient id "${foodId}"`);
    return { food, amount };
  });
}

function listVariantAllergens({ id, variantAllergens = [] }: Recipe): Allergen[] {
  return variantAllergens.map((code) => {
    const allergen = ALLERGENS.find((candidate) => candidate === code);
    if (!allergen) throw new Error(`Recipe "${id}" has an unknown allergen code "${code}"`);
    return allergen;
  });
}

/** A nutrient that is unknown for one ingredient is unknown for the dish. */
function calculatePer100(ingredients: Ingredient[], cookedGrams: number): Nutrients {
  return createNutrients((name) => {
    let valuePer100 = 0;
    for (const { food, amount } of ingredients) {
      const ingredientValue = food.per100[name];
      if (ingredientValue === null) return null;
      valuePer100 += (ingredientValue * amount) / cookedGrams;
    }
    return Math.round(valuePer100 * 10) / 10;
  });
}

export function createDish(recipe: Recipe): Dish {
  const ingredients = listIngredients(recipe);
  return {
    id: recipe.id,
    name: recipe.name,
    synonyms: recipe.synonyms ?? [],
    unit: 'g',
    portionGrams: recipe.portionGrams,
    gramsPerPiece: recipe.gramsPerPiece ?? null,
    gramsPerSlice: recipe.gramsPerSlice ?? null,
    gramsPerMl: recipe.gramsPerMl ?? null,
    per100: calculatePer100(ingredients, recipe.cookedGrams),
    allergens: ALLERGENS.filter((allergen) =>
      ingredients.some(({ food }) => food.allergens.includes(allergen)),
    ),
    variantAllergens: listVariantAllergens(recipe),
  };
}
