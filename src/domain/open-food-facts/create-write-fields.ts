import type { Allergen } from '../product/allergen';
import { NUTRIENT_NAMES } from '../product/nutrients';
import type { ProductRecord } from '../product/product-record';
import { MILLI_PER_UNIT, type Quantity } from '../quantity/quantity';
import { ALLERGEN_TAGS } from './allergen-tags';
import { parseProductFields, type ProductFields } from './product-fields';
import { NUTRIENT_IDS } from './record-nutrients';

/** Everything that a contribution can disclose. */
export type ProductContribution = Pick<
  ProductRecord,
  'barcode' | 'name' | 'brand' | 'packageSize' | 'per100' | 'allergens' | 'traces' | 'ingredientsText'
>;

function formatSize({ amountMilli, unit }: Quantity): string {
  return `${amountMilli / MILLI_PER_UNIT} ${unit === 'pcs' ? 'adet' : unit}`;
}

function formatMissingTags(allergens: Allergen[], storedTags: string[]): string {
  return allergens
    .map((allergen) => ALLERGEN_TAGS[allergen])
    .filter((tag) => !storedTags.includes(tag))
    .join(',');
}

/** Values per serving and for the prepared product count too. */
function hasNutritionTable({ nutriments }: ProductFields): boolean {
  const nutrientIds = [...Object.values(NUTRIENT_IDS), 'energy', 'energy-kj', 'sodium'];
  return Object.keys(nutriments).some((key) => nutrientIds.includes(key.replace(/_.*/, '')));
}

function createNutritionFields({ per100, packageSize }: ProductContribution): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const name of NUTRIENT_NAMES) {
    if (per100[name] === null) continue;
    fields.nutrition_data_per = packageSize?.unit === 'ml' ? '100ml' : '100g';
    fields[`nutriment_${NUTRIENT_IDS[name]}`] = String(per100[name]);
    fields[`nutriment_${NUTRIENT_IDS[name]}_unit`] = name === 'kcal' ? 'kcal' : 'g';
  }
  return fields;
}

/**
 * Returns the write API's parameters for the values that `storedProduct` lacks; `{}` when there are none.
 * The API replaces a stored value with a supplied one and clears it for an empty one, so neither is sent.
 */
export function createWriteFields(
  contribution: ProductContribution,
  storedProduct: unknown,
): Record<string, string> {
  const { name, brand, packageSize, ingredientsText, allergens, traces } = contribution;
  const stored = parseProductFields(storedProduct);
  const textFields = {
    product_name_tr: stored.product_name_tr || stored.product_name ? null : name,
    add_brands: stored.brands ? null : brand,
    quantity: stored.quantity || packageSize === null ? null : formatSize(packageSize),
    ingredients_text_tr: stored.ingredients_text_tr || stored.ingredients_text ? null : ingredientsText,
    add_allergens: formatMissingTags(allergens, stored.allergens_tags),
    add_traces: formatMissingTags(traces, stored.traces_tags),
  };

  // `nutrition_data_per` applies to the whole table, so adding to a stored table could change its basis.
  const fields = hasNutritionTable(stored) ? {} : createNutritionFields(contribution);
  for (const [parameterName, value] of Object.entries(textFields)) {
    if (value?.trim()) fields[parameterName] = value.trim();
  }
  return fields;
}
