import { createPhraseMatcher } from '../ingredients/create-phrase-matcher';
import { tokenizeIngredients } from '../ingredients/tokenize-ingredients';
import { type Category, isFoodCategory } from '../product/category';
import { getNutritionUnit, type ProductWithUnit } from '../product/nutrition-unit';
import type { ProductRecord } from '../product/product-record';
import { NAME_RULES, type ProductClass, TAG_RULES } from './classification-rules';

export type ClassifiableProduct = ProductWithUnit & Pick<ProductRecord, 'name' | 'categoryTags' | 'per100'>;

/** No drink has more energy than this, so a "beverage" that does is a powder, a syrup or dry tea. */
const MAX_DRINK_KCAL = 150;
/** In the other categories, millilitres measure sauces, jars and ice cream. */
const DRINK_CATEGORIES: readonly Category[] = ['dairy', 'produce', 'other'];
const MIN_PURE_FAT_GRAMS = 81;
const FLAVOR_WORD = /aroma|flavo|meyve/i;
/** "Peynirli" names a flavour or a filling, not the food. */
const ADJECTIVE_SUFFIX = /l[iu]$/;

const matchNameRule = createPhraseMatcher(NAME_RULES);

function classifyByTags({ categoryTags }: ClassifiableProduct): ProductClass | undefined {
  return TAG_RULES.find(([, tags]) => tags.some((tag) => categoryTags.includes(`en:${tag}`)))?.[0];
}

/** The last noun of a name says what the product is. */
function classifyByName({ name, category, per100 }: ClassifiableProduct): ProductClass | undefined {
  const tokens = tokenizeIngredients(name ?? '');
  const rules = tokens.flatMap((token, index) => {
    const match = matchNameRule(tokens, index);
    return match && (match.tokenCount > 1 || !ADJECTIVE_SUFFIX.test(token.text)) ? [match.entry] : [];
  });
  return rules
    .filter(({ categories }) => categories?.includes(category ?? 'other') ?? true)
    .filter(({ minFatGrams = 0 }) => (per100.fat ?? 0) >= minFatGrams)
    .at(-1)?.productClass;
}

function classifyWithoutTags(product: ClassifiableProduct): ProductClass {
  const { category, name, per100 } = product;
  const nameClass = classifyByName(product);
  // "Suyu" is also juice, so the name alone does not show that a drink is plain water.
  if (nameClass === 'water' && (per100.kcal !== 0 || FLAVOR_WORD.test(name ?? ''))) return 'beverage';
  if (nameClass) return nameClass;
  if ((per100.fat ?? 0) >= MIN_PURE_FAT_GRAMS) return 'fatOilNutsSeeds';
  const isThinLiquid = getNutritionUnit(product) === 'ml' && (per100.kcal ?? 0) <= MAX_DRINK_KCAL;
  const isDrink =
    category === 'beverages' || (isThinLiquid && DRINK_CATEGORIES.includes(category ?? 'other'));
  return isDrink ? 'beverage' : 'general';
}

/** Selects the Nutri-Score formula by the category tags, or else by the name, the category and the unit. */
export function classifyForNutriScore(product: ClassifiableProduct): ProductClass {
  const category = product.category ?? 'other';
  if (!isFoodCategory(category) || category === 'baby') return 'exempt';
  const productClass = classifyByTags(product) ?? classifyWithoutTags(product);
  const kcal = product.per100.kcal ?? 0;
  if (productClass === 'water' && kcal > 0) return 'beverage';
  return productClass === 'beverage' && kcal > MAX_DRINK_KCAL ? 'unprepared' : productClass;
}
